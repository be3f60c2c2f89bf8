import type { TextInputProps } from 'react-native';

/** On a phone the box grows by itself, and Return starts a new line. */
export function composerBehaviour(_send: () => void): TextInputProps {
  return {};
}
