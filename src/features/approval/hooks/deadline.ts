import { useSyncExternalStore } from 'react';

/** Answers with the milliseconds that are left, whenever it is asked. */
export type Deadline = () => number;

const TICK_MS = 100;

function onTick(notify: () => void): () => void {
  const timer = setInterval(notify, TICK_MS);
  return () => clearInterval(timer);
}
const never = (): (() => void) => () => undefined;

/** Reads the deadline afresh on every tick, so time spent in the background counts. */
export function useSecondsLeft(deadline: Deadline): number {
  return useSyncExternalStore(onTick, () => Math.max(0, Math.ceil(deadline() / 1_000)));
}

export function useHasPassed(deadline: Deadline | null): boolean {
  return useSyncExternalStore(deadline ? onTick : never, () => deadline !== null && deadline() <= 0);
}
