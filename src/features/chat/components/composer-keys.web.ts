import type { TextInputProps, TextStyle } from 'react-native';

/** In a browser the box has to be told to grow. Enter sends, and Shift with Enter starts a new line. */
export function composerBehaviour(send: () => void): TextInputProps {
  return {
    numberOfLines: 1,
    style: { fieldSizing: 'content' } as TextStyle,
    onKeyPress: (event) => {
      const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
      if (key !== 'Enter' || shiftKey || isComposing) return;
      event.preventDefault();
      send();
    },
  };
}
