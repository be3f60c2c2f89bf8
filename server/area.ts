import type { Hono } from 'hono';

import type { ServerEvent } from '@core/api/events';

import type { Caller } from './platform/access';
import type { Route } from './platform/route';
import type { SocketEvent } from './platform/socket-event';

/** What one part of the server offers. It registers its jobs and hooks on the context as it is built. */
export interface Area {
  /** Served under `/api`. */
  readonly routes?: readonly Route[];
  /** Pages and files outside `/api`. */
  readonly pages?: Hono;
  readonly socketEvents?: readonly SocketEvent[];
  /** Runs once a socket has signed in. `send` reaches that socket alone. */
  onConnect?(caller: Caller, send: (event: ServerEvent) => void): Promise<void>;
  /** Runs before the server takes requests. */
  start?(): Promise<void>;
  stop?(): Promise<void>;
}
