/** Opens a page in a new tab that has no handle on this one. */
export function openLink(url: string): void {
  window.open(url, '_blank', 'noopener,noreferrer');
}
