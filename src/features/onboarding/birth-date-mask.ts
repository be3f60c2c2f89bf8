/**
 * Puts in the dashes for someone on a number pad, who has none. Anything typed or pasted with separators
 * of its own is left alone, and the reading decides what it means.
 */
export function withDateDashes(text: string): string {
  if (!/^\d{4}(\d{1,4}|-\d{3,4})$/.test(text)) return text;
  const digits = text.replace('-', '');
  return [digits.slice(0, 4), digits.slice(4, 6), digits.slice(6)].filter(Boolean).join('-');
}
