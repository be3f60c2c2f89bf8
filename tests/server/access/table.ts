import { randomUUID } from 'node:crypto';

import { nativeIdOf, usdcIdOf } from '@core/token-id';

import type { Scene } from './scene';

type Body = (scene: Scene) => unknown;

const OK = 'ok';
/** Past every guard, as far as a node or the provider, which are down in this test. */
const FAR = 503;

/** Columns: signed out, part-way through sign-up, outsider, blocked, suspended, blocked region, owner. */
const anyone = (then: unknown = OK) => [then, then, then, then, then, then, then];
const signedIn = (then: unknown = OK) => [401, then, then, then, then, then, then];
const account = (then: unknown = OK) => [401, 403, then, then, then, then, then];
const member = (then: unknown = OK) => [401, 403, then, then, 403, then, then];
const ownTrade = (then: unknown = OK) => [401, 403, 404, 404, 404, 404, then];
const acrossNoBlock = (self: unknown = OK) => [401, 403, OK, 404, 403, OK, self];
/** The block closes the conversation for both of its members. */
const closedConversation = [401, 403, 404, 404, 403, 404, 404];

const unique = () => ({ email: `${randomUUID()}@example.com` });
const code = '000000';
const swap = { fromTokenId: usdcIdOf('base'), toTokenId: nativeIdOf('base'), amountIn: '1' };

export const ROUTES: Record<string, [expected: unknown[], body?: Body]> = {
  'GET /config': [anyone()],
  'POST /auth/codes': [anyone(), unique],
  'POST /auth/sessions': [anyone(400), () => ({ ...unique(), code })],
  'DELETE /auth/session': [signedIn()],
  'GET /me': [signedIn()],
  'PATCH /me': [[401, OK, OK, OK, 403, OK, OK], () => ({ bio: 'Changed' })],
  'PUT /me/birth-date': [signedIn(409), () => ({ birthDate: '1980-01-01' })],
  'PUT /me/country': [signedIn(409), () => ({ countryCode: 'GB' })],
  'PUT /me/risk-notice': [signedIn()],
  'POST /me/codes': [signedIn(), () => ({ purpose: 'delete' })],
  'POST /me/deletion': [signedIn(400), () => ({ code })],
  'POST /me/wallets': [account(FAR), ({ ids }) => ({ devicePublicKey: ids.devices })],
  'GET /me/devices/:publicKey': [account(FAR)],
  'POST /me/exports': [account(FAR), ({ stamp }) => ({ stamp, code, secretHash: '0'.repeat(64) })],

  'GET /tokens': [anyone()],
  'GET /tokens/:id': [anyone()],
  'GET /tokens/:id/candles': [anyone()],
  'GET /rates': [anyone()],
  'GET /balances': [account()],
  'GET /tokens/:id/position': [account()],

  'POST /quotes': [[401, 403, FAR, FAR, 403, 403, FAR], () => swap],
  'POST /withdrawals/quotes': [
    account(FAR),
    () => ({ networkId: 'base', to: `0x${'12'.repeat(20)}`, amount: '1' }),
  ],
  'POST /trades': [ownTrade(409), ({ quote }) => ({ quoteId: quote })],
  'GET /trades': [account()],
  'GET /trades/:id': [ownTrade()],
  'POST /trades/:id/replacement-quotes': [ownTrade(409), () => ({ action: 'retry' })],
  'POST /trades/:id/refresh': [ownTrade()],
  'POST /trades/:id/sign': [ownTrade(), ({ stamp }) => ({ stamp })],
  'POST /trades/:id/cancel': [ownTrade()],
  'POST /deposits/notices/seen': [account(), ({ ids }) => ({ tradeIds: [ids.trades] })],

  'POST /posts': [member(), () => ({ text: 'Another take' })],
  'GET /posts/:id': [acrossNoBlock()],
  'DELETE /posts/:id': [[401, 403, 404, 404, 403, 404, OK]],
  'GET /feed': [member()],
  'GET /tokens/:id/posts': [member()],
  'GET /tokens/:id/stances': [member()],
  'GET /users': [member()],
  'GET /users/:id': [acrossNoBlock()],
  'GET /users/:id/posts': [acrossNoBlock()],
  'GET /users/:id/buys': [acrossNoBlock()],
  'GET /users/:id/followers': [acrossNoBlock()],
  'GET /users/:id/following': [acrossNoBlock()],
  'PUT /users/:id/follow': [acrossNoBlock(400)],
  'DELETE /users/:id/follow': [[401, 403, OK, OK, 403, OK, 400]],
  'PUT /users/:id/block': [[401, 403, OK, OK, 403, OK, 400]],
  'DELETE /users/:id/block': [member()],
  'GET /me/blocked': [member()],
  'PUT /me/avatar': [member(415)],
  'DELETE /me/avatar': [member()],

  'GET /channels': [member()],
  'POST /channels': [member(), () => ({ name: 'Another channel' })],
  'GET /channels/:id': [acrossNoBlock()],
  'PUT /channels/:id/membership': [acrossNoBlock()],
  'DELETE /channels/:id/membership': [[401, 403, OK, OK, 403, OK, 409]],
  'GET /channels/:id/messages': [[401, 403, 403, 404, 403, OK, OK]],
  'DELETE /channels/:id/messages/:messageId': [[401, 403, 403, 404, 403, 403, OK]],
  'GET /conversations': [member()],
  'POST /conversations': [acrossNoBlock(400), ({ ids }) => ({ userId: ids.users })],
  'GET /me/unread': [member()],
  'GET /conversations/:id': [closedConversation],
  'GET /conversations/:id/messages': [closedConversation],
  'PUT /conversations/:id/read': [closedConversation, ({ dm }) => ({ messageId: dm })],
  'POST /reports': [
    [401, 403, OK, OK, 403, OK, 400],
    ({ ids }) => ({ targetType: 'post', targetId: ids.posts, reason: 'spam' }),
  ],
};

const refusedEarly = (outsider, blocked, abroad, owner) => [
  4401,
  'onboarding_unfinished',
  outsider,
  blocked,
  'account_suspended',
  abroad,
  owner,
];
const message = (to) => ({ ...to, clientId: randomUUID(), text: 'Hello' });
const GONE = 'conversation_not_available';

/** An error's code, or the socket's close code. */
export const SOCKET_EVENTS: [type: string, where: string, expected: unknown[], data: Body][] = [
  [
    'message.send',
    'chat',
    refusedEarly('not_a_member', 'channel_not_available', OK, OK),
    ({ ids }) => message({ kind: 'chat', channelId: ids.channels }),
  ],
  [
    'message.send',
    'updates',
    refusedEarly('not_a_member', 'channel_not_available', 'not_the_owner', OK),
    ({ ids }) => message({ kind: 'update', channelId: ids.channels }),
  ],
  [
    'message.send',
    'a conversation',
    refusedEarly(GONE, GONE, GONE, GONE),
    ({ ids }) => message({ kind: 'dm', conversationId: ids.conversations }),
  ],
];

/** Pages that anyone may open. Every other page must turn away whoever has no staff session. */
export const OPEN_PAGES = [
  ...['GET /logos/:file', 'GET /avatars/:id', 'GET /p/:id', 'GET /p/:id/', 'GET /p/:id/preview.png'],
  ...['GET /p/fonts/regular', 'GET /p/fonts/semibold'],
  ...['GET /.well-known/apple-app-site-association', 'GET /.well-known/assetlinks.json'],
  ...['GET /staff/sign-in', 'POST /staff/code', 'POST /staff/session'],
];
