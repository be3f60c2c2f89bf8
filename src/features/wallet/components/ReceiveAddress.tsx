import { formatTokens } from '@core/format';
import { toDecimal } from '@core/money';
import { NETWORKS, type NetworkId } from '@core/networks';
import { nativeIdOf, usdcIdOf } from '@core/token-id';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCodeStyled from 'react-native-qrcode-styled';

import { Button, copyText, DetailRow, Notice, shareText, Text, toast } from '@/components';
import { colors, radius, space } from '@/theme';

import { heldAmount, useBalances } from '../hooks/balances';
import { UNAVAILABLE } from '../hooks/fiat';
import { usePrivacy } from '../hooks/privacy';
import { TestFunds } from './TestFunds';

/** Gas that arrives raises no event, so this screen asks more often than the others. */
const WATCH_GAS_MS = 4_000;
const COPIED = 'Address copied';

interface Props {
  readonly networkId: NetworkId;
  readonly address: string;
  /** The network's native token, for network costs, in place of USDC. */
  readonly isGas: boolean;
}

export function ReceiveAddress({ networkId, address, isGas }: Props): ReactNode {
  const network = NETWORKS[networkId];
  const asset = isGas
    ? { id: nativeIdOf(networkId), symbol: network.nativeSymbol, decimals: network.nativeDecimals }
    : { id: usdcIdOf(networkId), symbol: 'USDC', decimals: network.usdc.decimals };
  const assetName = !isGas && networkId === 'bnb' ? 'Binance-pegged USDC' : asset.symbol;
  const { amount } = heldAmount(useBalances(isGas ? WATCH_GAS_MS : undefined).data, asset.id);
  const { veil } = usePrivacy();

  return (
    <>
      <Notice
        tone="warning"
        testID="receive-warning"
        message={`Send only ${assetName} on ${network.name} to this address. Other tokens, or another network, can lose your funds.`}
      />
      <View style={styles.panel}>
        <View
          role="img"
          aria-label={`QR code of your ${network.name} address`}
          testID="receive-qr"
          style={styles.code}
        >
          <QRCodeStyled data={address} size={168} padding={22} pieceScale={1.1} color={colors.ink} />
        </View>
        <Text variant="overline" color="muted">
          Your {network.name} address
        </Text>
        <Text selectable variant="label" align="center" testID="receive-address" style={styles.address}>
          {address}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button
          size="compact"
          variant="neutral"
          icon="copy-outline"
          label="Copy"
          testID="receive-copy"
          onPress={async () => (await copyText(address)) && toast.success(COPIED)}
          style={styles.action}
        />
        <Button
          size="compact"
          icon="share-outline"
          label="Share"
          testID="receive-share"
          onPress={() => shareText(address, COPIED)}
          style={styles.action}
        />
      </View>
      <DetailRow
        label={`Balance on ${network.name}`}
        testID="receive-balance"
        value={
          amount === null ? UNAVAILABLE : veil(formatTokens(toDecimal(amount, asset.decimals), asset.symbol))
        }
      />
      <TestFunds networkId={networkId} tokenId={asset.id} />
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    padding: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  code: {
    marginBottom: space.md,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.cardField,
  },
  // Narrow enough to break an address near its middle.
  address: { width: '100%', maxWidth: 230, marginTop: space.xxs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
