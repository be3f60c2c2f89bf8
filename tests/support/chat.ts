import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import type { SocketClient } from './socket-client';

/** Gives a user an open socket, and short ways to send on it and to see what it has received. */
export async function online<User extends { connect(): Promise<SocketClient> }>(user: User) {
  const socket = await user.connect();
  const send = (thread: object, text: string, more: object = {}) =>
    socket.emit('message.send', { ...thread, text, clientId: randomUUID(), ...more });
  return {
    ...user,
    socket,
    /** Resolves with the acknowledgement, whether it is a refusal or not. */
    send,
    async say(thread: object, text: string, more?: object) {
      const ack = await send(thread, text, more);
      expect(ack.error).toBeUndefined();
      return ack.data;
    },
    /** The text of every message that has been pushed to this socket. */
    async heard() {
      await socket.flush();
      return socket.frames.filter(({ type }) => type === 'message.new').map(({ message }) => message.text);
    },
  };
}

export async function channelOf(owner, members = [], name = 'Morning charts') {
  const { body } = await owner.api.post('/channels', { name, description: 'What moved overnight' });
  for (const member of members) await member.api.put(`/channels/${body.id}/membership`);
  const { id } = body;
  return {
    id,
    path: `/channels/${id}`,
    chat: { kind: 'chat', channelId: id },
    updates: { kind: 'update', channelId: id },
  };
}

export async function conversationOf(one, other) {
  const { id } = (await one.api.post('/conversations', { userId: other.id })).body;
  return { id, path: `/conversations/${id}`, dm: { kind: 'dm', conversationId: id } };
}

export const textsOf = ({ body }) => body.items.map((item) => item.text);
export const idsOf = ({ body }) => body.items.map((item) => item.id);
