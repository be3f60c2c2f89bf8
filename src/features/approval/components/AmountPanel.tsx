import type { Token } from '@core/api/token';
import { formatTokens } from '@core/format';
import { toDecimal } from '@core/money';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextStyle } from 'react-native';

import { Input, Skeleton, Text, Touch } from '@/components';
import { useBalances, useHolding } from '@/features/wallet';
import { haptics } from '@/integrations/haptics';
import { colors, fonts, radius, ramps, sizes, space } from '@/theme';

/** The figure is as large as its room allows, up to twice the body text, so it takes no further scaling. */
export function useFigureStyle(text: string): TextStyle {
  const room = Math.min(useWindowDimensions().width, sizes.content) - 200;
  const fontSize = Math.min(Math.max(Math.floor(room / (text.length * 0.62)), 14), 30);
  return { fontFamily: fonts.semibold, fontSize, lineHeight: Math.round(fontSize * 1.45) };
}

function Balance({ token }: { readonly token: Token }): ReactNode {
  const { amount } = useHolding(token.id);
  const { isPending } = useBalances();
  if (amount === null && isPending) return <Skeleton variant="caption" width={96} />;
  return (
    <Text variant="caption" color="secondary">
      Balance{' '}
      {amount === null ? 'unavailable' : formatTokens(toDecimal(amount, token.decimals), token.symbol)}
    </Text>
  );
}

interface PanelProps {
  readonly label: string;
  readonly token: Token | undefined;
  /** The figure and the token, side by side. */
  readonly children: ReactNode;
  /** What the figure is worth. */
  readonly worth: string | null;
  readonly shortcuts?: ReactNode;
  readonly error?: string | null;
  readonly isActive?: boolean;
}

export function AmountPanel({
  label,
  token,
  children,
  worth,
  shortcuts,
  error,
  isActive,
}: PanelProps): ReactNode {
  const borderColor = error ? colors.loss : isActive ? colors.violet : colors.hairline;
  return (
    <LinearGradient colors={ramps.neutral} style={[styles.panel, { borderColor }]}>
      <View style={styles.line}>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        {token && <Balance token={token} />}
      </View>
      <View style={styles.figure}>{children}</View>
      <View style={[styles.line, styles.foot, shortcuts ? styles.roomy : null]}>
        <Text variant="detail" color="muted">
          {worth}
        </Text>
        {shortcuts}
      </View>
      {error ? (
        <Text role="alert" variant="caption" color="loss" testID="amount-error" style={styles.error}>
          {error}
        </Text>
      ) : null}
    </LinearGradient>
  );
}

interface InputProps {
  readonly label: string;
  readonly value: string;
  readonly isInvalid: boolean;
  readonly onChangeText: (text: string) => void;
  readonly onFocusChange: (isFocused: boolean) => void;
}

export function AmountInput({ label, value, isInvalid, onChangeText, onFocusChange }: InputProps): ReactNode {
  const { lineHeight: _, ...figure } = useFigureStyle(value);
  return (
    <Input
      aria-label={label}
      aria-invalid={isInvalid}
      testID="amount"
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      allowFontScaling={false}
      placeholder="0"
      value={value}
      onChangeText={onChangeText}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      style={[styles.input, figure]}
    />
  );
}

const SHARES = [25, 50, 100] as const;

interface SharesProps {
  readonly disabled: boolean;
  readonly onPick: (percent: (typeof SHARES)[number]) => void;
}

/** 25%, 50% and Max. */
export function Shares({ disabled, onPick }: SharesProps): ReactNode {
  return (
    <View style={[styles.shares, disabled && styles.disabled]}>
      {SHARES.map((percent) => (
        <Touch
          key={percent}
          testID={percent === 100 ? 'max' : `share-${percent}`}
          disabled={disabled}
          onPress={() => {
            haptics.tick();
            onPick(percent);
          }}
          style={styles.share}
        >
          <View style={styles.pill}>
            <Text variant="caption" color="lavender">
              {percent === 100 ? 'Max' : `${percent}%`}
            </Text>
          </View>
        </Touch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
  figure: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: 58 },
  foot: { minHeight: 24 },
  // Keeps the shortcuts clear of the flip button, which straddles the panel's lower edge.
  roomy: { marginBottom: space.xs },
  error: { paddingVertical: space.xxs },
  input: { flex: 1, minWidth: 0, height: 54, padding: 0, color: colors.text },
  shares: { flexDirection: 'row', gap: 6, marginVertical: -space.xxs },
  share: { minWidth: 46, minHeight: 44, justifyContent: 'center' },
  pill: {
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.violetTint,
  },
  disabled: { opacity: 0.4 },
});
