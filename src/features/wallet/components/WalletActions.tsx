import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, type IconName } from '@/components';
import { useMe } from '@/features/account';
import { useOnline } from '@/integrations/connection';
import { space } from '@/theme';

import { BLOCK_REASONS, useTradingBlock } from '../hooks/trading-block';
import { Tile, TileRow } from './Tile';

interface Action {
  readonly label: string;
  readonly icon: IconName;
  readonly href: Href;
}

const ACTIONS = {
  swap: { label: 'Swap', icon: 'swap-horizontal', href: '/swap' },
  receive: { label: 'Receive', icon: 'arrow-down', href: '/receive' },
  withdraw: { label: 'Withdraw', icon: 'arrow-up', href: '/withdraw' },
  export: { label: 'Export keys', icon: 'key-outline', href: '/export-keys' },
} as const satisfies Record<string, Action>;

type ActionName = keyof typeof ACTIONS;

/** Region and suspension never close Withdraw or Export, so that funds can always be reached. */
export function WalletActions({ names }: { readonly names: readonly ActionName[] }): ReactNode {
  const block = useTradingBlock();
  const isOnline = useOnline();
  const isOpen: Record<ActionName, boolean> = {
    swap: block === null,
    receive: useMe().data?.regionAllowed !== false,
    withdraw: isOnline,
    export: isOnline,
  };

  return (
    <View style={styles.group}>
      <TileRow>
        {names.map((name) => (
          <Tile
            key={name}
            label={ACTIONS[name].label}
            look={name === 'swap' ? 'main' : 'plain'}
            testID={`wallet-${name}`}
            disabled={!isOpen[name]}
            onPress={() => router.push(ACTIONS[name].href)}
          >
            <Icon name={ACTIONS[name].icon} color={name === 'swap' ? 'text' : 'lavender'} />
          </Tile>
        ))}
      </TileRow>
      {block && (
        <Text variant="caption" color="secondary" aria-live="polite" testID="trading-block">
          {BLOCK_REASONS[block]}
          {block === 'region' && '. You can still withdraw USDC, or export your keys to reach other tokens.'}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: space.xs } });
