import fc from 'fast-check';
import { expect, it } from 'vitest';

import { cleanName, cleanText, countCharacters, TEXT_LIMITS, textProblem } from '@core/text';

const FAMILY = '👨‍👩‍👧‍👦';

it('counts a family emoji as one character', () => {
  expect(countCharacters(cleanText(FAMILY.repeat(500)))).toBe(500);
  expect(textProblem(FAMILY.repeat(500), TEXT_LIMITS.post)).toBeNull();
  expect(textProblem(FAMILY.repeat(501), TEXT_LIMITS.post)).toContain('this has 501');
});

it('refuses one character piled with accents past the size cap', () => {
  expect(textProblem(`a${'\u0301'.repeat(9000)}`, TEXT_LIMITS.post)).toContain('far longer');
});

it('treats text that shows nothing as empty', () => {
  expect(textProblem(cleanText(' \n\u200b\u3164\u2800\t'), TEXT_LIMITS.post)).toContain('cannot be empty');
});

it('removes controls and direction overrides from a name, and keeps it on one line', () => {
  expect(cleanName(' Sam\u202e\u0000\r\n \u2066ple ')).toBe('Sam ple');
});

it('leaves clean text as it is, and always gives text that a database can store', () => {
  const unit = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const cleaned = cleanText(text);
      expect(cleanText(cleaned)).toBe(cleaned);
      expect(cleaned.isWellFormed() && !cleaned.includes('\0')).toBe(true);
    }),
    { seed: 6, numRuns: 1000 },
  );
});
