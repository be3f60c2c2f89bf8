import { formatBps } from '@core/format';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Chips, DetailRow, Field, Icon, Sheet, Text, Touch } from '@/components';
import { decimalFieldText } from '@/features/approval';
import { space } from '@/theme';

import { readSlippage } from '../draft';

const PRESETS = [10, 50, 100, 300].map((bps) => ({
  value: bps,
  label: formatBps(bps),
  testID: `slippage-${bps}`,
}));
const HINT = 'From 0.1% to 5%. A higher limit fails less often, and can get you a worse price.';

interface Props {
  readonly bps: number;
  readonly onChange: (bps: number) => void;
}

function SlippageForm({ bps, onChange }: Props): ReactNode {
  const [text, setText] = useState(decimalFieldText(String(bps / 100)));
  const [error, setError] = useState<string | null>(null);
  function save(): void {
    const reading = readSlippage(text);
    if (reading.ok) onChange(reading.bps);
    else setError(reading.message);
  }
  return (
    <>
      <Text variant="detail" color="secondary">
        If the price moves against you by more than this, the network undoes the swap and you pay no app fee.
      </Text>
      <Chips label="Slippage presets" options={PRESETS} value={bps} onChange={onChange} />
      <Field
        label="Your own limit"
        testID="slippage-custom"
        inputMode="decimal"
        value={text}
        hint={HINT}
        error={error}
        trailing={<Text color="muted">%</Text>}
        onChangeText={(typed) => {
          setText(typed);
          setError(null);
        }}
        onSubmitEditing={save}
      />
      <Button label="Set slippage" testID="slippage-save" onPress={save} />
    </>
  );
}

export function SlippageRow({ bps, onChange }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const choose = (chosen: number): void => {
    onChange(chosen);
    setOpen(false);
  };
  return (
    <>
      <DetailRow
        label="Slippage"
        value={
          <Touch
            aria-label={`Slippage ${formatBps(bps)}. Change`}
            testID="slippage"
            onPress={() => setOpen(true)}
            style={styles.control}
          >
            <Text variant="detail" color="lavender">
              {formatBps(bps)}
            </Text>
            <Icon name="options-outline" size={16} color="lavender" />
          </Touch>
        }
      />
      <Sheet open={isOpen} onClose={() => setOpen(false)} title="Slippage limit">
        <SlippageForm bps={bps} onChange={choose} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 44,
    marginVertical: -space.xs,
    paddingLeft: space.huge,
  },
});
