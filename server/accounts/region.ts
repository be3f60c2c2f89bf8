/** Whether swaps and deposits are offered. An unknown country is not allowed. */
export function isRegionAllowed(
  config: { readonly blockedCountries: readonly string[] },
  countryCode: string | null,
): boolean {
  return countryCode !== null && !config.blockedCountries.includes(countryCode);
}
