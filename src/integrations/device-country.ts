import { isCountryCode } from '@core/countries';
import { getLocales } from 'expo-localization';

/** The country in the device's settings. A locale such as `es-419` or plain `fr` names none. */
export function deviceCountry(): string | undefined {
  const region = getLocales()[0]?.regionCode;
  return region && isCountryCode(region) ? region : undefined;
}
