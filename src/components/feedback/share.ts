import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { toast } from './toast';

/** Copies the text, and says so if it could not. */
export async function copyText(text: string): Promise<boolean> {
  const isCopied = await setStringAsync(text).catch(() => false);
  if (!isCopied) toast.error('That could not be copied. Allow clipboard access and try again.');
  return isCopied;
}

/** Opens the system's share sheet. Where there is none, copies the text and shows `copiedNotice`. */
export async function shareText(text: string, copiedNotice: string): Promise<void> {
  try {
    await Share.share({ message: text });
  } catch (error) {
    const wasDismissed = error instanceof Error && error.name === 'AbortError';
    if (!wasDismissed && (await copyText(text))) toast.success(copiedNotice);
  }
}

/** Hands over what is on the clipboard, or says why there is nothing to paste. */
export async function pasteText(onText: (text: string) => void): Promise<void> {
  const text = await getStringAsync().catch(() => '');
  if (text) onText(text);
  else toast.info('The clipboard is empty, or the app may not read it.');
}
