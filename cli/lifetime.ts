/** Past this, whatever has not finished is left to recovery at the next start. */
const STOP_DEADLINE_MS = 20_000;
const PARENT_POLL_MS = 200;

/**
 * Starts something, and stops it in order on SIGINT, SIGTERM or SIGHUP. npm passes on a signal that the
 * terminal has also sent, so a second one changes nothing.
 */
export async function runUntilSignal(start: () => Promise<{ stop(): Promise<void> }>): Promise<void> {
  const signalled = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
  void signalled.then(() => setTimeout(() => process.exit(1), STOP_DEADLINE_MS));
  const running = await start();
  await signalled;
  await running.stop();
}

/** A killed npm cannot pass a signal on, so a process that npm started watches for its end. */
export function onNpmGone(listener: () => void): void {
  if (!process.env.npm_lifecycle_event) return;
  // `npm start` names itself, since it may already have been killed while this process was loading.
  const parent = Number(process.env.NPM_PID ?? process.ppid);
  setInterval(() => process.ppid !== parent && listener(), PARENT_POLL_MS).unref();
}
