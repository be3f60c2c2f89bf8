import type { Token } from '@core/api/token';
import { NETWORKS, type NetworkId } from '@core/networks';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { serverUrl } from '@/integrations/api';
import { colors, radius } from '@/theme';

export type TokenIdentity = Pick<Token, 'id' | 'networkId' | 'symbol'> & Partial<Pick<Token, 'logoUrl'>>;

interface Props {
  readonly token: TokenIdentity;
  readonly size?: number;
  /** Adds the network's mark at the corner. */
  readonly badge?: boolean;
}

/** Decoration: the symbol and network are always written beside it. */
export function TokenLogo({ token, size = 32, badge }: Props): ReactNode {
  return (
    <View aria-hidden>
      <Disc path={token.logoUrl ?? null} name={token.symbol} seed={token.id} size={size} />
      {badge && (
        <View style={styles.corner}>
          <NetworkLogo networkId={token.networkId} size={Math.round(size * 0.42)} />
        </View>
      )}
    </View>
  );
}

export function NetworkLogo({
  networkId,
  size = 16,
}: {
  readonly networkId: NetworkId;
  readonly size?: number;
}): ReactNode {
  return (
    <Disc path={`/logos/${networkId}.svg`} name={NETWORKS[networkId].name} seed={networkId} size={size} />
  );
}

interface DiscProps {
  readonly path: string | null;
  readonly name: string;
  /** Picks the monogram's colour, so that two tokens with one symbol differ. */
  readonly seed: string;
  readonly size: number;
}

function Disc({ path, name, seed, size }: DiscProps): ReactNode {
  const [failedPath, setFailedPath] = useState<string | null>(null);
  const frame = [styles.disc, { width: size, height: size }];
  if (path && path !== failedPath) {
    return (
      <View aria-hidden style={frame}>
        <Image
          source={serverUrl(path)}
          recyclingKey={path}
          accessibilityLabel=""
          onError={() => setFailedPath(path)}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.rim} />
      </View>
    );
  }
  const hue = [...seed].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 360, 0);
  const letters = [...name].slice(0, size < 24 ? 1 : 2).join('');
  return (
    <View aria-hidden style={[frame, { backgroundColor: `hsl(${hue}, 52%, 28%)` }]}>
      <Text
        variant="label"
        allowFontScaling={false}
        style={{ fontSize: size * (size < 24 ? 0.55 : 0.38), lineHeight: size }}
      >
        {letters.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  // Keeps a logo with a black ground from melting into the page.
  rim: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.glassRim,
    borderRadius: radius.pill,
  },
  corner: {
    position: 'absolute',
    right: -4,
    bottom: -3,
    borderWidth: 2,
    borderColor: colors.page,
    borderRadius: radius.pill,
  },
});
