import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { isAdult, readBirthDate, readCode, readEmail, readHandle } from '@core/account-rules';

const NOW = new Date('2027-02-28T23:59:00Z');
const readDate = (text: string) => readBirthDate(text, NOW);

describe('input as people type and paste it', () => {
  it.each([
    [readEmail, '  Ada.Lovelace+x@Example.COM\n', 'ada.lovelace+x@example.com'],
    [readEmail, "mailto:o'hara@example.co.uk", "o'hara@example.co.uk"],
    [readEmail, '\u200bada＠example.com\u00a0', 'ada@example.com'],
    [readCode, ' 654 321\n', '654321'],
    [readCode, '０１２-３４５', '012345'],
    [readHandle, ' @Ada_99 ', 'ada_99'],
    [readHandle, 'badminton', 'badminton'],
    [readDate, '1990-04-23', '1990-04-23'],
    [readDate, ' 1990/4/3 ', '1990-04-03'],
    [readDate, '19900423', '1990-04-23'],
    [readDate, '2000.02.29', '2000-02-29'],
    [readDate, '1990\u201304\u201323', '1990-04-23'],
  ])('reads case %#', (read, typed, value) => {
    expect(read(typed)).toEqual({ ok: true, value });
  });

  it.each([
    [readEmail, '', 'Enter your'],
    [readEmail, 'ada@example', 'name@example.com'],
    [readEmail, 'ada@example.com, bob@example.com', 'name@example.com'],
    [readEmail, 'ada@example.com\r\nBcc: bob@example.com', 'name@example.com'],
    [readEmail, `${'a'.repeat(250)}@example.com`, 'name@example.com'],
    [readCode, '12345', '6 digits'],
    [readHandle, 'ab', '3 to 20'],
    [readHandle, 'a'.repeat(21), '3 to 20'],
    [readHandle, 'adа', 'only a to z'],
    [readHandle, 'ada lovelace', 'only a to z'],
    [readHandle, 'Support_2', 'reserved'],
    [readHandle, 'the_admin', 'reserved'],
    [readHandle, 'crypto_social', 'reserved'],
    [readDate, '03/04/1990', 'year first'],
    [readDate, '1990-23-04', 'no such date'],
    [readDate, '1999-02-29', 'no such date'],
    [readDate, '0090-01-01', 'Check the year'],
    [readDate, '2027-03-01', 'future'],
  ])('names what is wrong with case %#', (read, typed, cause) => {
    expect(read(typed)).toEqual({ ok: false, message: expect.stringContaining(cause) });
  });

  it('never throws, and reads its own result unchanged', () => {
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.emailAddress(),
      fc.stringMatching(/^[\d\-/ ]{6,10}$/),
    );
    const property = fc.property(
      text,
      fc.constantFrom(readEmail, readCode, readHandle, readDate),
      (typed, read) => {
        const reading = read(typed);
        if (reading.ok) expect(read(reading.value)).toEqual(reading);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 2_000 });
  });
});

describe('age', () => {
  it('turns adult on the 18th birthday and not a day sooner', () => {
    expect(isAdult('2009-02-28', NOW)).toBe(true);
    expect(isAdult('2009-03-01', NOW)).toBe(false);
  });

  it('turns a 29 February birthday adult on 1 March', () => {
    expect(isAdult('2008-02-29', new Date('2026-02-28T12:00:00Z'))).toBe(false);
    expect(isAdult('2008-02-29', new Date('2026-03-01T00:00:00Z'))).toBe(true);
  });
});
