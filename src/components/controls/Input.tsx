import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ReactNode, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { colors } from '@/theme';

export type InputProps = TextInputProps & { readonly ref?: Ref<TextInput> | undefined };

/** The bare text input. In a sheet on a phone it is the sheet's own, which lifts the sheet over the keyboard. */
export function Input(props: InputProps): ReactNode {
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Control = (isInSheet && Platform.OS !== 'web' ? BottomSheetTextInput : TextInput) as typeof TextInput;
  return (
    <Control
      keyboardAppearance="dark"
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.muted}
      selectionColor={colors.violet}
      {...props}
    />
  );
}
