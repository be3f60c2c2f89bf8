import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardProvider, useKeyboardState } from 'react-native-keyboard-controller';

export const KeyboardRoot = KeyboardProvider;

/** Ends where the keyboard begins, so that a pinned footer stays above it. */
export function KeyboardFrame({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={style}>
      {children}
    </KeyboardAvoidingView>
  );
}

export function useKeyboardOpen(): boolean {
  return useKeyboardState((keyboard) => keyboard.isVisible);
}
