import { CODE_LENGTH } from '@core/account-rules';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { colors, radius, space, textStyles } from '@/theme';

/** Room for a pasted "654 321", or a whole line of the e-mail, which the input would otherwise cut short. */
const PASTE_LENGTH = 200;

const SURFACES = {
  page: { fill: colors.raised, rim: colors.line, text: colors.text, error: colors.loss },
  card: { fill: colors.cardField, rim: colors.cardLine, text: colors.ink, error: colors.inkError },
} as const;

interface Props {
  readonly value: string;
  readonly onChange: (digits: string) => void;
  readonly hasError: boolean;
  readonly on: keyof typeof SURFACES;
}

export function CodeCells({ value, onChange, hasError, on }: Props): ReactNode {
  const cells = useRef<OtpInputRef>(null);
  useEffect(() => cells.current?.setValue(value), [value]);
  const surface = SURFACES[on];
  return (
    <OtpInput
      ref={cells}
      numberOfDigits={CODE_LENGTH}
      focusColor={hasError ? surface.error : colors.violet}
      textProps={{ maxFontSizeMultiplier: 1.4, 'aria-hidden': true }}
      textInputProps={{
        testID: 'code',
        'aria-label': `${CODE_LENGTH}-digit code`,
        value,
        maxLength: PASTE_LENGTH,
        onChangeText: (text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH)),
        style: styles.input,
      }}
      theme={{
        containerStyle: styles.row,
        pinCodeContainerStyle: {
          ...styles.cell,
          backgroundColor: surface.fill,
          borderColor: hasError ? surface.error : surface.rim,
        },
        pinCodeTextStyle: { ...textStyles.title, color: surface.text },
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs },
  cell: { flex: 1, width: 'auto', borderRadius: radius.sm },
  // Under 16 points, a phone's browser zooms in on focus.
  input: { fontSize: 16 },
});
