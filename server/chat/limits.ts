import type { RateRule } from '../context';

export const MAX_CHANNELS_OWNED = 20;
export const MAX_CHANNELS_JOINED = 500;
export const MAX_CHANNEL_MEMBERS = 10_000;

export const SEND_RATE: RateRule = { name: 'messages', points: 120, seconds: 60 };
export const MEMBERSHIP_RATE: RateRule = { name: 'channel-membership', points: 60, seconds: 60 };
export const NEW_CONVERSATION_RATE: RateRule = { name: 'conversations', points: 60, seconds: 60 };
