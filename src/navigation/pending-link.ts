import { router } from 'expo-router';

import { deviceStore } from '@/storage/device-store';

export const HOME = '/feed';

const KEY = 'pending-link';
const LIFETIME_MS = 24 * 60 * 60_000;

/** Keeps the link that led to sign-in on the device, so that it outlasts a restart during sign-up. */
export function rememberLink(href: string): void {
  if (href !== '/' && href !== HOME) deviceStore.set(KEY, JSON.stringify({ href, savedAt: Date.now() }));
}

function takeLink(): string | null {
  const stored = deviceStore.getString(KEY);
  deviceStore.remove(KEY);
  const link = stored ? (JSON.parse(stored) as { href: string; savedAt: number }) : null;
  return link && Date.now() - link.savedAt < LIFETIME_MS ? link.href : null;
}

/** Shows a screen with no history behind it. */
export function startOverAt(href: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}

/** Enters the app at the link that the user first opened, or at the feed. */
export function resumePendingLink(): void {
  startOverAt(takeLink() ?? HOME);
}
