import { scrubReport } from '@core/scrub';
import { captureException, init } from '@sentry/react-native';

export function start(dsn: string): void {
  init({
    dsn,
    sendDefaultPii: false,
    // Native crash reports skip `beforeSend`, so breadcrumbs, which hold URLs and taps, are never recorded.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    beforeSend: scrubReport,
  });
}

export const capture = captureException;
