import { COUNTRY_NAMES } from '@core/countries';

/** What people type that the listed name lacks. */
const OTHER_NAMES: Readonly<Record<string, string>> = {
  AE: 'UAE',
  CI: 'Ivory Coast',
  CZ: 'Czech Republic',
  GB: 'UK Great Britain England Scotland Wales Northern Ireland',
  NL: 'Holland',
  TR: 'Turkey',
  US: 'USA United States of America',
};

function fold(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/-/g, ' ')
    .replace(/[^a-z ]/g, '');
}

/** The codes of the countries with a word starting as each typed word does, in alphabetical order of name. */
export function searchCountries(query: string): string[] {
  const typed = fold(query).split(' ');
  return Object.entries(COUNTRY_NAMES)
    .map(([code, name]) => ({ code, words: ` ${fold(`${name} ${code} ${OTHER_NAMES[code] ?? ''}`)}` }))
    .filter(({ words }) => typed.every((word) => words.includes(` ${word}`)))
    .sort((a, b) => (a.words < b.words ? -1 : 1))
    .map(({ code }) => code);
}
