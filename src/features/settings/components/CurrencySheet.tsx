import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, LoadFailure, LoadingRows, Notice, Sheet, Text, TouchRow } from '@/components';
import { useChangeMe } from '@/features/account';
import { useRates } from '@/features/wallet';
import { messageOf } from '@/integrations/api-failure';
import { sizes, space } from '@/theme';

const NAMES: Readonly<Record<string, string>> = {
  USD: 'US dollar',
  EUR: 'Euro',
  GBP: 'British pound',
  JPY: 'Japanese yen',
  AUD: 'Australian dollar',
  BRL: 'Brazilian real',
  CAD: 'Canadian dollar',
  CHF: 'Swiss franc',
  INR: 'Indian rupee',
  KRW: 'South Korean won',
};

interface Props {
  readonly open: boolean;
  readonly chosen: string;
  readonly onClose: () => void;
}

export function CurrencySheet({ open, chosen, onClose }: Props): ReactNode {
  const rates = useRates();
  const save = useChangeMe();
  return (
    <Sheet title="Currency" open={open} onClose={onClose}>
      {!rates.data &&
        (rates.error ? <LoadFailure error={rates.error} onRetry={rates.refetch} /> : <LoadingRows />)}
      <View role="radiogroup" aria-label="Currency">
        {rates.data?.items.map(({ currency, perUsd }) => (
          <TouchRow
            key={currency}
            role="radio"
            aria-checked={currency === chosen}
            disabled={save.isPending}
            testID={`currency-${currency}`}
            onPress={() => save.mutate({ fiatCurrency: currency }, { onSuccess: onClose })}
            style={styles.row}
          >
            <Text variant="label">{currency}</Text>
            <Text variant="detail" color="secondary" style={styles.name}>
              {perUsd === null ? 'No fresh rate, so USD is shown' : NAMES[currency]}
            </Text>
            {currency === chosen && <Icon name="checkmark" size={20} color="lavender" />}
          </TouchRow>
        ))}
      </View>
      {save.error && <Notice tone="error" message={messageOf(save.error)} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: sizes.touch },
  name: { flex: 1 },
});
