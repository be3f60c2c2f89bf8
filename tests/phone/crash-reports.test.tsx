import { init } from '@sentry/react-native';

import { startCrashReports } from '@/integrations/crash-reports';
import { start } from '@/integrations/sentry';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.example/1';

afterEach(() => delete process.env.EXPO_PUBLIC_SENTRY_DSN);

it('stays off without a DSN, and in tests even with one', async () => {
  startCrashReports();
  process.env.EXPO_PUBLIC_SENTRY_DSN = DSN;
  startCrashReports();
  await Promise.resolve();
  expect(init).not.toHaveBeenCalled();
});

it('scrubs e-mail and wallet addresses from a report', () => {
  start(DSN);
  const [[{ dsn, beforeSend }]] = jest.mocked(init).mock.calls;
  const value = 'Failed for ada@example.com at 0xaB29CD686aD1cF85EEB6478dD49DF85eba901D98';
  const sent = JSON.stringify(beforeSend({ exception: { values: [{ type: 'Error', value }] } }));
  expect([dsn, sent]).toEqual([DSN, expect.stringContaining('Failed for')]);
  expect(sent).not.toMatch(/ada@|0xaB29/);
});
