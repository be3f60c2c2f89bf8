import { messageSchema, newMessageSchema } from '@core/api/chat';

import type { ServerContext } from '../context';
import type { Area } from '../area';
import { socketEvent } from '../platform/socket-event';
import { channelRoutes } from './channel-routes';
import { conversationRoutes } from './conversation-routes';
import { eraseChat } from './departure';
import { SEND_RATE } from './limits';
import { sendMessage } from './send';

export function chatArea(ctx: ServerContext): Area {
  ctx.hooks.accountDeleted.push((tx, userId) => eraseChat(ctx, tx, userId));
  return {
    routes: [...channelRoutes(ctx), ...conversationRoutes(ctx)],
    socketEvents: [
      socketEvent(
        {
          type: 'message.send',
          summary: 'Send a chat message, an update or a direct message. It is acknowledged once stored',
          access: 'member',
          data: newMessageSchema,
          response: messageSchema,
          rate: SEND_RATE,
        },
        ({ user, data }) => sendMessage(ctx, user, data),
      ),
    ],
  };
}
