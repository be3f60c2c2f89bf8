import type { WebSocket } from 'ws';
import { z } from 'zod';

import type { ServerFrame } from '@core/api/socket';
import type { Area } from '@server/area';
import type { ServerContext } from '@server/context';

import { findCaller, requireAccess } from '../access';
import { toApiError } from '../failure';
import { invalidInput, parseInput, parseJson } from '../input';
import type { Throttle } from '../rate-limits';
import { CLOSE_CODES, sendFrame, type Connections } from './connections';

const AUTH_TIMEOUT_MS = 10_000;
/** Frames that may wait their turn. Each socket's are handled in order. */
export const MAX_PENDING_FRAMES = 200;

const refSchema = z.object({ ref: z.string().min(1).max(100) });
const frameSchema = z.object({ type: z.string().max(100), data: z.unknown().optional() });
const authSchema = z.object({ type: z.literal('auth'), token: z.string().max(200) });

export interface SocketSetting {
  readonly ctx: ServerContext;
  readonly areas: readonly Area[];
  readonly connections: Connections;
  readonly throttle: Throttle;
}

/** Serves one socket: the first frame signs in, and each later one is an event to acknowledge. */
export function converse({ ctx, areas, connections, throttle }: SocketSetting, socket: WebSocket): void {
  const send = (frame: ServerFrame): void => sendFrame(socket, JSON.stringify(frame));
  const deadline = setTimeout(() => socket.close(CLOSE_CODES.policy, 'Send an auth frame.'), AUTH_TIMEOUT_MS);
  let session: { token: string; userId: string } | null = null;
  let pending = 0;
  let queue = Promise.resolve();

  async function signIn(bytes: Buffer): Promise<void> {
    clearTimeout(deadline);
    try {
      const { token } = parseInput(authSchema, parseJson(bytes, 'frame'), 'frame');
      const caller = await findCaller(ctx, token);
      if (!caller) return socket.close(CLOSE_CODES.signedOut, 'Sign in to continue.');
      await throttle(caller.user.id);
      if (socket.readyState !== socket.OPEN) return;
      session = { token, userId: caller.user.id };
      connections.add(socket, caller.user.id, caller.sessionId);
      send({ type: 'ready' });
      for (const area of areas) await area.onConnect?.(caller, send);
    } catch (error) {
      if (toApiError(error, ctx.log).status === 400) socket.close(CLOSE_CODES.policy, 'Send an auth frame.');
      else socket.close(CLOSE_CODES.tryAgain, 'Try again.');
    }
  }

  async function answer(bytes: Buffer, { token, userId }: NonNullable<typeof session>): Promise<void> {
    let ref: string | null = null;
    try {
      const raw = parseJson(bytes, 'frame');
      ref = refSchema.safeParse(raw).data?.ref ?? null;
      await throttle(userId);
      const { type, data } = parseInput(frameSchema, raw, 'frame');
      if (type === 'ping') return send({ type: 'pong' });
      const event = areas.flatMap((area) => area.socketEvents ?? []).find((known) => known.type === type);
      if (!event) throw invalidInput('type', 'is not an event that this server takes');
      parseInput(refSchema, raw, 'frame');
      const caller = await findCaller(ctx, token);
      if (!caller) return socket.close(CLOSE_CODES.signedOut, 'Sign in to continue.');
      requireAccess(ctx, event.access, caller);
      const input = { ...caller, data: parseInput(event.data, data, 'data') };
      if (event.rate) await ctx.limits.consume(event.rate, userId);
      send({ type: 'ack', ref, data: event.response.parse(await event.handle(input)) });
    } catch (error) {
      const { code, message } = toApiError(error, ctx.log);
      send({ type: 'ack', ref, error: { code, message } });
    }
  }

  socket.on('message', (bytes: Buffer) => {
    if (pending >= MAX_PENDING_FRAMES) return socket.close(CLOSE_CODES.policy, 'Too many frames at once.');
    pending += 1;
    queue = queue.then(async () => {
      if (socket.readyState === socket.OPEN) await (session ? answer(bytes, session) : signIn(bytes));
      pending -= 1;
    });
  });
  socket.once('close', () => clearTimeout(deadline));
}
