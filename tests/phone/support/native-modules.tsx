// Stand-ins for the native code that Jest cannot load. The app's own phone modules run on top of them.
process.env.EXPO_PUBLIC_SERVER_URL = 'https://server.test';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
  clamp: (value, min, max) => Math.min(Math.max(value, min), max),
}));
jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-safe-area-context', () => {
  const mock = jest.requireActual('react-native-safe-area-context/jest/mock');
  return mock.default ?? mock;
});
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ decimalSeparator: '.', regionCode: 'US', languageTag: 'en-US' }]),
}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(async () => 0),
  authenticateAsync: jest.fn(),
}));

jest.mock('expo-secure-store', () => {
  const kept = new Map();
  return {
    getItem: (key) => kept.get(key) ?? null,
    getItemAsync: async (key) => kept.get(key) ?? null,
    setItem: (key, value) => void kept.set(key, value),
    deleteItemAsync: async (key) => void kept.delete(key),
  };
});

jest.mock('@gorhom/bottom-sheet', () => {
  const { useId, useImperativeHandle, useState } = jest.requireActual('react');
  const { FlatList, ScrollView, TextInput } = jest.requireActual('react-native');
  const { Portal, PortalProvider } = jest.requireActual('@gorhom/portal');
  function BottomSheetModal({ ref, children, onChange, onDismiss }) {
    const [isShown, setShown] = useState(false);
    const name = useId();
    useImperativeHandle(ref, () => ({
      present: () => [setShown(true), onChange(0)],
      dismiss: () => [setShown(false), onDismiss()],
    }));
    return isShown ? <Portal name={name}>{children}</Portal> : null;
  }
  return {
    BottomSheetModal,
    BottomSheetModalProvider: PortalProvider,
    BottomSheetFlatList: FlatList,
    BottomSheetScrollView: ScrollView,
    BottomSheetTextInput: TextInput,
    useBottomSheetInternal: () => null,
  };
});

jest.mock('expo-router', () => ({
  router: {
    push: jest.fn(),
    replace: jest.fn(),
    back: jest.fn(),
    canGoBack: () => true,
    canDismiss: () => false,
  },
  useLocalSearchParams: jest.fn(() => ({})),
  useIsFocused: () => true,
  useFocusEffect: () => undefined,
}));
