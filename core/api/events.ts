import type { AccountEvent } from './account-events';
import type { ChatEvent } from './chat-events';
import type { SocialEvent } from './social-events';
import type { Trade } from './trades';

/** A frame that the server pushes over the socket. */
export type ServerEvent =
  | { type: 'trade.updated'; trade: Trade }
  | { type: 'deposit.confirmed'; trade: Trade }
  | AccountEvent
  | SocialEvent
  | ChatEvent;
