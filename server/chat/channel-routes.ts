import { z } from 'zod';

import {
  channelMessagesQuerySchema,
  channelSchema,
  channelsQuerySchema,
  messageSchema,
  newChannelSchema,
} from '@core/api/chat';
import { idParamsSchema, pagedSchema } from '@core/api/common';

import type { ServerContext } from '../context';
import { route, type Route } from '../platform/route';
import {
  createChannel,
  joinChannel,
  leaveChannel,
  listChannels,
  requireChannel,
  requireMember,
} from './channels';
import { readHistory } from './history';
import { MEMBERSHIP_RATE } from './limits';
import { deleteAsOwner } from './removal';

export function channelRoutes(ctx: ServerContext): Route[] {
  const aboutChannel = { access: 'member', params: idParamsSchema } as const;
  return [
    route(
      {
        method: 'get',
        path: '/channels',
        summary: 'List the channels you have joined, or those you could join',
        access: 'member',
        query: channelsQuerySchema,
        response: pagedSchema(channelSchema),
      },
      ({ user, query }) => listChannels(ctx.db, user.id, query),
    ),
    route(
      {
        method: 'post',
        path: '/channels',
        summary: 'Create a channel',
        access: 'member',
        body: newChannelSchema,
        response: channelSchema,
        status: 201,
        rate: MEMBERSHIP_RATE,
      },
      ({ user, body, idempotencyKey }) => createChannel(ctx, user.id, body, idempotencyKey),
    ),
    route(
      {
        method: 'get',
        path: '/channels/:id',
        summary: 'Read a channel',
        ...aboutChannel,
        response: channelSchema,
      },
      ({ user, params }) => requireChannel(ctx.db, user.id, params.id),
    ),
    route(
      {
        method: 'put',
        path: '/channels/:id/membership',
        summary: 'Join a channel',
        ...aboutChannel,
        response: channelSchema,
        rate: MEMBERSHIP_RATE,
      },
      ({ user, params }) => joinChannel(ctx, user.id, params.id),
    ),
    route(
      {
        method: 'delete',
        path: '/channels/:id/membership',
        summary: 'Leave a channel',
        ...aboutChannel,
        rate: MEMBERSHIP_RATE,
      },
      ({ user, params }) => leaveChannel(ctx, user.id, params.id),
    ),
    route(
      {
        method: 'get',
        path: '/channels/:id/messages',
        summary: "Read a channel's chat or updates, newest first, as one of its members",
        ...aboutChannel,
        query: channelMessagesQuerySchema,
        response: pagedSchema(messageSchema),
      },
      async ({ user, params, query }) => {
        requireMember(await requireChannel(ctx.db, user.id, params.id));
        return readHistory(ctx.db, user.id, { kind: query.kind, channelId: params.id }, query);
      },
    ),
    route(
      {
        method: 'delete',
        path: '/channels/:id/messages/:messageId',
        summary: "Delete a message, as the channel's owner",
        access: 'member',
        params: idParamsSchema.extend({ messageId: z.uuid() }),
      },
      ({ user, params }) => deleteAsOwner(ctx, user.id, params.id, params.messageId),
    ),
  ];
}
