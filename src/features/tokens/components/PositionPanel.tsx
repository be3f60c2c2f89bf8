import type { Position } from '@core/api/portfolio';
import type { Token } from '@core/api/token';
import { formatTokens, formatPercent } from '@core/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, Text } from '@/components';
import { changeColor, useFiat, usePrivacy } from '@/features/wallet';
import { colors, radius, space } from '@/theme';

import { usePosition } from '../hooks/token';
import { Figures, type Figure } from './Figures';

export function PositionPanel({ token }: { readonly token: Token }): ReactNode {
  const { data, isPending } = usePosition(token.id);
  return (
    <View style={styles.panel} testID="position">
      <Text role="heading" aria-level={2} variant="overline" color="muted">
        Your position
      </Text>
      {isPending ? (
        <Skeleton variant="detail" width="60%" />
      ) : data?.amount && data.amount !== '0' ? (
        <Held symbol={token.symbol} amount={data.amount} position={data} />
      ) : (
        <Text variant="detail" color="secondary">
          {data?.amount ? `You hold no ${token.symbol}.` : 'Your balance is unavailable at the moment.'}
        </Text>
      )}
    </View>
  );
}

interface HeldProps {
  readonly symbol: string;
  readonly amount: string;
  readonly position: Position;
}

function Held({ symbol, amount, position }: HeldProps): ReactNode {
  const { valueUsd, boughtAmount, averageCostUsd, gainUsd, gainPercent } = position;
  const fiat = useFiat();
  const { veil } = usePrivacy();
  const figures: Figure[] = [
    { label: 'Amount', value: veil(formatTokens(amount, symbol)), testID: 'position-amount' },
    { label: 'Value', value: veil(fiat.value(valueUsd)), testID: 'position-value' },
  ];
  if (averageCostUsd === null) return <Figures layout="grid" figures={figures} />;

  const color = changeColor(gainPercent);
  const gain = veil(`${color === 'gain' ? '+' : ''}${fiat.value(gainUsd)}`);
  figures.push(
    { label: 'Average cost', value: fiat.price(averageCostUsd), testID: 'position-cost' },
    {
      label: color === 'loss' ? 'Loss' : 'Gain',
      value: gainPercent === null ? gain : `${gain} (${formatPercent(gainPercent)})`,
      color,
      testID: 'position-gain',
    },
  );
  return (
    <>
      <Figures layout="grid" figures={figures} />
      <Text variant="caption" color="muted">
        {boughtAmount === amount
          ? 'From your swaps here, with the 1% fee.'
          : `Cost and gain cover the ${veil(formatTokens(boughtAmount, symbol))} that you bought here, with the 1% fee.`}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.xs, padding: space.md, borderRadius: radius.md, backgroundColor: colors.surface },
});
