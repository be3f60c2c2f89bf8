let offsetMs = 0;

/** Learns how far the phone's clock is from the server's, from a time that has just arrived. */
export function noteServerTime(iso: string | null): void {
  if (iso) offsetMs = Date.parse(iso) - Date.now();
}

/** The present in milliseconds by the server's clock, which decides every deadline. */
export function serverNow(): number {
  return Date.now() + offsetMs;
}
