import { TEXT_LIMITS, type TextLimit } from './text';

/** A token card can be sent with no words. */
export function messageLimit(tokenId: string | null): TextLimit {
  return tokenId ? { ...TEXT_LIMITS.message, min: 0 } : TEXT_LIMITS.message;
}
