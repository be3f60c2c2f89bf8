import type { Trade } from '@core/api/trades';
import { shortAddress } from '@core/format';
import { NETWORKS } from '@core/networks';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Address, DetailRow, Divider, Icon, momentOf, Text, Touch } from '@/components';
import { useFiat } from '@/features/wallet';
import { openLink } from '@/integrations/open-link';
import { colors, radius, space } from '@/theme';

import { receiptOf, type ReceiptLine } from '../receipt';

function Line({ line }: { readonly line: ReceiptLine }): ReactNode {
  const fiat = useFiat();
  const quoted = line.quoted && `Quoted ${line.quoted}`;
  return (
    <View style={styles.line}>
      <View>
        <Text variant="detail" color="muted">
          {line.label}
        </Text>
        {line.usd ? (
          <Text variant="caption" color="muted">
            {fiat.value(line.usd)}
          </Text>
        ) : null}
      </View>
      <View style={styles.figures}>
        {line.actual ? (
          <Text variant="detail" align="right" testID={`receipt-${line.id}`}>
            {line.actual}
          </Text>
        ) : null}
        {quoted ? (
          <Text
            variant={line.actual ? 'caption' : 'detail'}
            color={line.actual ? 'muted' : 'secondary'}
            align="right"
          >
            {quoted}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

export function Receipt({ trade }: { readonly trade: Trade }): ReactNode {
  const { txHash, explorerUrl, destination } = trade;
  return (
    <View style={styles.panel}>
      {trade.status !== 'cancelled' && (
        <>
          {receiptOf(trade).map((line) => (
            <Line key={line.id} line={line} />
          ))}
          <View style={styles.rule}>
            <Divider />
          </View>
        </>
      )}
      {destination && (
        <DetailRow label="To" value={<Address whole label="destination" address={destination} />} />
      )}
      <DetailRow label="Network" value={NETWORKS[trade.networkId].name} />
      <DetailRow label="Time" value={momentOf(trade.settledAt ?? trade.createdAt)} />
      {txHash && explorerUrl && (
        <DetailRow
          label="Transaction"
          value={
            <Touch
              role="link"
              aria-label={`Open transaction ${shortAddress(txHash)} in the explorer`}
              testID="trade-hash"
              onPress={() => openLink(explorerUrl)}
              style={styles.link}
            >
              <Text variant="detail" color="lavender">
                {shortAddress(txHash)}
              </Text>
              <Icon name="open-outline" size={15} color="lavender" />
            </Touch>
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, paddingVertical: 6 },
  figures: { flexGrow: 1, flexShrink: 1 },
  rule: { paddingVertical: space.xs },
  link: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 44, marginVertical: -space.xs },
});
