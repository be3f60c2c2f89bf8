import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space, textStyles } from '@/theme';

import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { IconTouch } from './Button';
import { Input, type InputProps } from './Input';

const SURFACES = {
  page: { fill: 'raised', rim: 'line', text: 'text', label: 'secondary', hint: 'muted', error: 'loss' },
  card: {
    fill: 'cardField',
    rim: 'cardLine',
    text: 'ink',
    label: 'ink',
    hint: 'inkMuted',
    error: 'inkError',
  },
} as const;

interface Props extends InputProps {
  readonly label: string;
  /** Keeps the label for screen readers only. */
  readonly hideLabel?: boolean;
  /** Shown opposite the label, such as a counter or a balance. */
  readonly aside?: ReactNode;
  readonly hint?: string | null | undefined;
  /** Shown under the box, with the testID `<testID>-error`. */
  readonly error?: string | null | undefined;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
  /** `card` is the near-white card of sign-in. */
  readonly on?: keyof typeof SURFACES;
  readonly compact?: boolean;
}

export function Field({
  label,
  hideLabel,
  aside,
  hint,
  error,
  leading,
  trailing,
  on = 'page',
  compact,
  style,
  ...input
}: Props): ReactNode {
  const [isFocused, setFocused] = useState(false);
  const surface = SURFACES[on];
  const rim = error ? surface.error : isFocused ? 'violet' : surface.rim;
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <View style={styles.heading}>
          <Text variant="label" color={surface.label}>
            {label}
          </Text>
          {aside}
        </View>
      )}
      <View style={[styles.box, { backgroundColor: colors[surface.fill], borderColor: colors[rim] }]}>
        {leading}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors[surface.hint]}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            styles.input,
            compact && styles.compact,
            input.multiline && styles.multiline,
            { color: colors[surface.text] },
            style,
          ]}
        />
        {trailing}
      </View>
      {error ? (
        <Text
          role="alert"
          variant="caption"
          color={surface.error}
          testID={input.testID && `${input.testID}-error`}
        >
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" color={surface.hint}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface SearchProps extends InputProps {
  readonly label: string;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
}

export function SearchBox(props: SearchProps): ReactNode {
  return (
    <Field
      hideLabel
      compact
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      placeholder={props.label}
      leading={<Icon name="search" size={18} color="muted" />}
      trailing={
        props.value ? (
          <IconTouch
            icon="close-circle"
            label="Clear search"
            color="muted"
            size={18}
            onPress={() => props.onChangeText('')}
            style={styles.clear}
          />
        ) : null
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderWidth: 1,
    borderRadius: radius.md,
    paddingHorizontal: space.md,
  },
  // Under 16 points, a phone's browser zooms in on focus.
  input: { flex: 1, minWidth: 0, minHeight: 56, fontFamily: textStyles.body.fontFamily, fontSize: 16 },
  compact: { minHeight: 48 },
  multiline: { minHeight: 104, paddingVertical: space.sm, textAlignVertical: 'top' },
  clear: { marginRight: -space.md },
});
