import { NETWORKS } from '@core/networks';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Touch } from '@/components';
import { colors, radius, space } from '@/theme';

import { openToken } from '../hooks/token';
import { TokenLogo, type TokenIdentity } from './TokenLogo';

interface Props {
  readonly token: TokenIdentity;
  /** In place of opening Token detail. */
  readonly onPress?: () => void;
  /** Figures after the network, such as a price. */
  readonly children?: ReactNode;
  readonly testID?: string;
}

/** A symbol is never shown without its network. Drawn 36 high inside a 44-point target. */
export function TokenChip({ token, onPress, children, testID = 'token-chip' }: Props): ReactNode {
  return (
    <Touch testID={testID} onPress={onPress ?? (() => openToken(token.id))} style={styles.target}>
      <View style={styles.chip}>
        <TokenLogo token={token} size={22} />
        <Text variant="label">{token.symbol}</Text>
        <Text variant="caption" color="secondary">
          {NETWORKS[token.networkId].name}
        </Text>
        {children}
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'flex-start', flexShrink: 1, maxWidth: '100%', paddingVertical: space.xxs },
  chip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 6,
    minHeight: 36,
    paddingLeft: 6,
    paddingRight: space.sm,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.md + 2,
    backgroundColor: colors.raised,
  },
});
