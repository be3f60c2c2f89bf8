import { expect, it } from 'vitest';

import { scrubReport, scrubText } from '@core/scrub';

it.each([
  ['No mailbox <ada+x@example.com>', 'No mailbox <[e-mail]>'],
  ['POST https://node.example/v2/key?x=1 failed', 'POST https://node.example failed'],
  ['postgres://app:p@ss@db.example:5432/app', 'postgres://db.example:5432'],
  ['from 0x833589fCD6eDb6E08f4c7C32D4f71b54bdA02913', 'from [hex]'],
  ['owner EPjFWdd5AufqSSqeM2qN1xzybapC8G4wEGGkZwyTDt1v', 'owner [opaque]'],
  ['Authorization: Bearer abc', 'Authorization: Bearer [token]'],
  ['code 654 321, born 1990-01-15', 'code [code], born [date]'],
  ['timed out after 10000 ms', 'timed out after 10000 ms'],
])('scrubs %s', (text, scrubbed) => {
  expect(scrubText(text)).toBe(scrubbed);
});

it('keeps what failed in a report, and drops who and with what', () => {
  const report = {
    user: { id: 'a' },
    request: { url: '/u/a' },
    breadcrumbs: [{ message: 'typed' }],
    exception: { values: [{ type: 'Error', value: 'No ada@example.com' }] },
  };
  expect(scrubReport(report)).toEqual({ exception: { values: [{ type: 'Error', value: 'No [e-mail]' }] } });
});
