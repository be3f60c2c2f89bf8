import type { z } from 'zod';

import type { RateRule } from '@server/context';

import type { Access, Caller } from './access';

/** An event that the client sends over the socket. The session is checked again for each one. */
interface SocketEventSpec<Data extends z.ZodType, Response extends z.ZodType> {
  readonly type: string;
  readonly summary: string;
  readonly access: Exclude<Access, 'public'>;
  readonly data: Data;
  /** What the acknowledgement carries. */
  readonly response: Response;
  /** Counted for each user. */
  readonly rate?: RateRule;
}

export interface SocketEvent extends SocketEventSpec<z.ZodType, z.ZodType> {
  handle(input: Caller & { readonly data: unknown }): Promise<unknown>;
}

export function socketEvent<Data extends z.ZodType, Response extends z.ZodType>(
  spec: SocketEventSpec<Data, Response>,
  handle: (input: Caller & { readonly data: z.output<Data> }) => Promise<NoInfer<z.input<Response>>>,
): SocketEvent {
  return { ...spec, handle };
}
