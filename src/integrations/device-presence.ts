import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export type Presence = 'confirmed' | 'declined' | 'unavailable';

/** Raises the biometric or passcode prompt. A browser, or a phone with no lock, has none to raise. */
export async function confirmPresence(promptMessage: string): Promise<Presence> {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
  const { success } = await authenticateAsync({ promptMessage });
  return success ? 'confirmed' : 'declined';
}
