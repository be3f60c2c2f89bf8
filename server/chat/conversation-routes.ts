import {
  conversationSchema,
  messageSchema,
  newConversationSchema,
  readMarkSchema,
  unreadSchema,
} from '@core/api/chat';
import { idParamsSchema, pagedSchema, pageQuerySchema } from '@core/api/common';

import type { ServerContext } from '../context';
import { route, type Route } from '../platform/route';
import {
  countUnread,
  listConversations,
  markRead,
  openConversation,
  readConversation,
  requireSide,
} from './conversations';
import { readHistory } from './history';
import { NEW_CONVERSATION_RATE } from './limits';

export function conversationRoutes(ctx: ServerContext): Route[] {
  const aboutConversation = { access: 'member', params: idParamsSchema } as const;
  return [
    route(
      {
        method: 'get',
        path: '/conversations',
        summary: 'List your conversations, latest message first',
        access: 'member',
        query: pageQuerySchema,
        response: pagedSchema(conversationSchema),
      },
      ({ user, query }) => listConversations(ctx.db, user.id, query),
    ),
    route(
      {
        method: 'post',
        path: '/conversations',
        summary: 'Open your conversation with someone, or find it again',
        access: 'member',
        body: newConversationSchema,
        response: conversationSchema,
        rate: NEW_CONVERSATION_RATE,
      },
      ({ user, body }) => openConversation(ctx, user.id, body.userId),
    ),
    route(
      {
        method: 'get',
        path: '/me/unread',
        summary: 'Count your conversations with unread messages',
        access: 'member',
        response: unreadSchema,
      },
      ({ user }) => countUnread(ctx.db, user.id),
    ),
    route(
      {
        method: 'get',
        path: '/conversations/:id',
        summary: 'Read a conversation',
        ...aboutConversation,
        response: conversationSchema,
      },
      ({ user, params }) => readConversation(ctx.db, user.id, params.id),
    ),
    route(
      {
        method: 'get',
        path: '/conversations/:id/messages',
        summary: "Read a conversation's messages, newest first",
        ...aboutConversation,
        query: pageQuerySchema,
        response: pagedSchema(messageSchema),
      },
      async ({ user, params, query }) => {
        await requireSide(ctx.db, user.id, params.id);
        return readHistory(ctx.db, user.id, { kind: 'dm', conversationId: params.id }, query);
      },
    ),
    route(
      {
        method: 'put',
        path: '/conversations/:id/read',
        summary: 'Mark a conversation read up to a message',
        ...aboutConversation,
        body: readMarkSchema,
      },
      ({ user, params, body }) => markRead(ctx, user.id, params.id, body.messageId),
    ),
  ];
}
