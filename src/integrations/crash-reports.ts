let sentry: Promise<typeof import('./sentry')> | null = null;

/** Starts Sentry if a DSN was given at build time. It is loaded only then, and never in tests. */
export function startCrashReports(): void {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (dsn && process.env.NODE_ENV !== 'test') {
    sentry = import('./sentry').then((client) => {
      client.start(dsn);
      return client;
    });
    // A report that cannot be sent must not become an error of its own.
    sentry.catch(() => undefined);
  }
}

/** For an error that the app caught itself, which Sentry's global handlers never see. */
export function reportCrash(error: unknown): void {
  sentry?.then((client) => client.capture(error)).catch(() => undefined);
}
