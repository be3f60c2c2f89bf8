import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `dismiss` on Android's back button or a keyboard's Escape, while `isActive`. */
export function useDismissKey(isActive: boolean, dismiss: () => void): void {
  const onDismiss = useEffectEvent(dismiss);
  useEffect(() => {
    if (!isActive) return undefined;
    if (Platform.OS === 'web') {
      const onKey = (event: KeyboardEvent): void => (event.key === 'Escape' ? onDismiss() : undefined);
      document.addEventListener('keydown', onKey, true);
      return () => document.removeEventListener('keydown', onKey, true);
    }
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => listener.remove();
  }, [isActive]);
}
