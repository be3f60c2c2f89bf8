import type { Token } from '@core/api/token';
import { NETWORKS } from '@core/networks';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touch } from '@/components';
import { TokenLogo } from '@/features/tokens';
import { colors, radius, sizes, space } from '@/theme';

interface Props {
  readonly token: Token | undefined;
  /** Shown until there is a token. */
  readonly placeholder?: string;
  /** Opens the picker. Without it, the token is fixed. */
  readonly onPress?: (() => void) | undefined;
  readonly testID?: string;
}

/** The token beside an amount, with its network. */
export function TokenPill({ token, placeholder = 'Choose', onPress, testID }: Props): ReactNode {
  const network = token && NETWORKS[token.networkId].name;
  const Frame = onPress ? Touch : View;
  const control = onPress && {
    onPress,
    'aria-label': token ? `${token.symbol} ${network}. Change token` : 'Choose a token',
  };
  return (
    <Frame {...control} testID={testID} style={styles.pill}>
      {token ? <TokenLogo token={token} size={32} /> : <View style={styles.blank} />}
      <View style={styles.words}>
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.symbol}>
          {token?.symbol ?? placeholder}
        </Text>
        {token && (
          <Text
            variant="caption"
            color="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.network}
          >
            {network}
          </Text>
        )}
      </View>
      {onPress && <Icon name="chevron-down" size={14} color="secondary" />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '58%',
    minHeight: sizes.touch,
    paddingLeft: space.xs,
    paddingRight: space.sm,
    borderRadius: radius.pill,
    backgroundColor: '#24252F',
  },
  blank: { width: 32, height: 32, borderRadius: radius.pill, backgroundColor: colors.line },
  words: { flexShrink: 1 },
  symbol: { lineHeight: 19 },
  network: { fontSize: 11, lineHeight: 15 },
});
