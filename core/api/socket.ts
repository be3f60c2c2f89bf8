import type { ErrorBody } from './common';
import type { ServerEvent } from './events';

/** The answer to the client event with the same `ref`, which is null when the frame could not be read. */
export type Ack<Data = unknown> = { type: 'ack'; ref: string | null } & ({ data: Data } | ErrorBody);

export type ServerFrame = { type: 'ready' } | { type: 'pong' } | Ack | ServerEvent;
