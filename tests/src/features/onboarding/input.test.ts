import { expect, it } from 'vitest';

import { withDateDashes } from '@/features/onboarding/birth-date-mask';
import { searchCountries } from '@/features/onboarding/country-search';

const typeKeys = (keys: string) => [...keys].reduce((shown, key) => withDateDashes(shown + key), '');

it.each(['19900423', '1990-04-23', '1990-0423', '199004-23'])('shows the keys %s as a date', (keys) => {
  expect(typeKeys(keys)).toBe('1990-04-23');
});

it('leaves a date with separators of its own alone, and lets a dash be deleted', () => {
  expect(typeKeys('1990-4-3')).toBe('1990-4-3');
  expect(typeKeys('03/04/1990')).toBe('03/04/1990');
  expect(withDateDashes('1990-04')).toBe('1990-04');
  expect(withDateDashes('1990')).toBe('1990');
});

it.each([
  ['cote d’ivoire', 'CI'],
  [' Turkey', 'TR'],
  ['u.s.a.', 'US'],
  ['south korea', 'KR'],
  ['UK', 'GB'],
  ['bissau', 'GW'],
])('finds the country "%s"', (query, code) => {
  expect(searchCountries(query)).toContain(code);
});

it('lists every country by name until something is typed', () => {
  expect(searchCountries('').slice(0, 3)).toEqual(['AF', 'AX', 'AL']);
  expect(searchCountries('atlantis')).toEqual([]);
});
