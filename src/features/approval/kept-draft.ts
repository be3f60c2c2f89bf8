import { userStore } from '@/storage/device-store';

const KEY = 'last-draft';

/** Keeps the form that led to a trade, so that the user can return to it after a top-up, a failure or a reload. */
export function keepDraft(tradeId: string, draft: object): void {
  userStore.set(KEY, JSON.stringify({ tradeId, draft }));
}

/** The form that led to this trade, if it was the last one made on this device. */
export function keptDraft<Draft>(tradeId: string | undefined): Draft | null {
  const kept = JSON.parse(userStore.getString(KEY) ?? 'null') as { tradeId: string; draft: Draft } | null;
  return kept && kept.tradeId === tradeId ? kept.draft : null;
}
