import * as Haptics from 'expo-haptics';

/** A device with no vibrator rejects, and there is nothing to do about it. */
const feel = (effect: Promise<void>): void => void effect.catch(() => undefined);

export const haptics = {
  tick: (): void => feel(Haptics.selectionAsync()),
  thud: (): void => feel(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  success: (): void => feel(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  failure: (): void => feel(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
