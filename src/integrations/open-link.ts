import { openBrowserAsync } from 'expo-web-browser';

/** Opens a page in the system's browser, where the app cannot read it. */
export function openLink(url: string): void {
  void openBrowserAsync(url);
}
