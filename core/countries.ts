import names from './country-names.json';

/** English names by ISO 3166 code, from Unicode CLDR. Hermes has no `Intl.DisplayNames`. */
export const COUNTRY_NAMES: Readonly<Record<string, string>> = names;

export function isCountryCode(code: string): boolean {
  return /^[A-Z]{2}$/.test(code) && code in COUNTRY_NAMES;
}
