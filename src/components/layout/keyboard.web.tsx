import { Fragment } from 'react';
import { View } from 'react-native';

// The browser resizes the page for its keyboard: see `interactive-widget` in public/index.html.
export const KeyboardRoot = Fragment;
export const KeyboardFrame = View;
export const useKeyboardOpen = (): boolean => false;
