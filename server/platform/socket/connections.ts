import type { WebSocket } from 'ws';

export const CLOSE_CODES = { goingAway: 1001, policy: 1008, tryAgain: 1013, signedOut: 4401 } as const;

/** A socket with this much unsent is dropped. Its app reconnects and refetches. */
export const MAX_BUFFERED_BYTES = 1024 * 1024;
export const MAX_SOCKETS_PER_USER = 20;

export function sendFrame(socket: WebSocket, frame: string | Buffer): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else if (socket.readyState === socket.OPEN) socket.send(frame, { binary: false });
}

/** This process's signed-in sockets. */
export class Connections {
  /** Each user's sockets, oldest first, with their session ids. */
  private readonly byUser = new Map<string, Map<WebSocket, string>>();

  add(socket: WebSocket, userId: string, sessionId: string): void {
    const own = this.byUser.get(userId) ?? new Map<WebSocket, string>();
    this.byUser.set(userId, own.set(socket, sessionId));
    for (const old of [...own.keys()].slice(0, -MAX_SOCKETS_PER_USER)) {
      own.delete(old);
      old.close(CLOSE_CODES.policy, `At most ${MAX_SOCKETS_PER_USER} sockets for one user.`);
    }
    socket.once('close', () => {
      if (own.delete(socket) && own.size === 0) this.byUser.delete(userId);
    });
  }

  send(userIds: readonly string[], frame: string): void {
    const bytes = Buffer.from(frame);
    for (const userId of new Set(userIds)) {
      this.byUser.get(userId)?.forEach((_, socket) => sendFrame(socket, bytes));
    }
  }

  /** The app connects again, and learns then whether its session still stands. */
  disconnect(userId: string, sessionId?: string): void {
    this.byUser.get(userId)?.forEach((own, socket) => {
      if (sessionId === undefined) socket.close(CLOSE_CODES.tryAgain, 'The account changed.');
      else if (own === sessionId) socket.close(CLOSE_CODES.signedOut, 'Signed out.');
    });
  }

  /** Makes every app reconnect, and so refetch whatever it may have missed. */
  restartAll(): void {
    for (const own of this.byUser.values()) {
      own.forEach((_, socket) => socket.close(CLOSE_CODES.tryAgain, 'Events may have been missed.'));
    }
  }
}
