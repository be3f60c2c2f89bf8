import { useMMKVBoolean } from 'react-native-mmkv';

import { deviceStore } from '@/storage/device-store';

interface Privacy {
  readonly isHidden: boolean;
  readonly toggle: () => void;
  /** A figure that tells how much the user has, or dots in its place. */
  readonly veil: (figure: string) => string;
}

/** The hide toggle, for using the app where others can see the screen. */
export function usePrivacy(): Privacy {
  const [isHidden = false, setHidden] = useMMKVBoolean('balances-hidden', deviceStore);
  return { isHidden, toggle: () => setHidden(!isHidden), veil: (figure) => (isHidden ? '••••' : figure) };
}
