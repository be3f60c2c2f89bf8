import { formatTokens } from '@core/format';
import { NETWORKS } from '@core/networks';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, DetailRow, Icon, Notice, Sheet, Text } from '@/components';
import { TokenLogo } from '@/features/tokens';
import { messageOf } from '@/integrations/api-failure';
import { colors, radius, space } from '@/theme';

import { decodedLines } from '../decoded-lines';
import { useSecondsLeft, type Deadline } from '../hooks/deadline';
import type { Checked, Signing } from '../hooks/signing';

function TimeLeft({ deadline }: { readonly deadline: Deadline }): ReactNode {
  const seconds = useSecondsLeft(deadline);
  return (
    <Text role="timer" variant="caption" color={seconds <= 10 ? 'caution' : 'muted'} align="center">
      Nothing is sent until you sign. {seconds} s left.
    </Text>
  );
}

function Outline({ checked: { quote, decoded } }: { readonly checked: Checked }): ReactNode {
  const { fromToken, toToken } = quote;
  const isSwap = quote.purpose === 'swap' || quote.purpose === 'gas';
  const sides = [
    { token: fromToken, label: 'You pay', amount: quote.amountIn },
    { token: toToken, label: 'You receive about', amount: quote.expectedOut },
  ];
  return (
    <>
      {isSwap &&
        sides.map(({ token, label, amount }) => (
          <View key={label} style={styles.side}>
            <TokenLogo token={token} size={36} />
            <View style={styles.grow}>
              <Text variant="caption" color="muted">
                {label}
              </Text>
              <Text variant="heading">{formatTokens(amount, token.symbol)}</Text>
            </View>
          </View>
        ))}
      <View testID="decoded" style={styles.decoded}>
        <View style={styles.verdict}>
          <Icon name="shield-checkmark" size={16} color="lavender" />
          <Text variant="caption" color="lavender" style={styles.grow}>
            Checked on this device. On {NETWORKS[quote.networkId].name}, it will:
          </Text>
        </View>
        {decodedLines(decoded, quote).map(({ label, value, note }, index) => (
          <View key={index}>
            <DetailRow label={label} value={value} />
            {note ? (
              <Text variant="caption" color="secondary" align="right" style={styles.note}>
                {note}
              </Text>
            ) : null}
          </View>
        ))}
      </View>
    </>
  );
}

/** Shows what the transactions were decoded to do, and asks for the signature. Dismissing it rejects. */
export function SignatureSheet({
  signing: { state, sign, reject },
}: {
  readonly signing: Signing;
}): ReactNode {
  const asked = 'checked' in state ? state : null;
  return (
    <Sheet open={asked !== null} onClose={reject} title="Sign this transaction" testID="signature-sheet">
      {asked && (
        <>
          <Outline checked={asked.checked} />
          {asked.error ? (
            <Notice
              tone="error"
              testID="sign-error"
              message={`${messageOf(asked.error)} Signing again cannot send it twice.`}
            />
          ) : null}
          <TimeLeft deadline={asked.checked.deadline} />
          <View style={styles.answers}>
            <Button
              label="Reject"
              variant="outline"
              testID="reject"
              busy={asked.step === 'rejecting'}
              disabled={asked.step === 'signing'}
              onPress={reject}
              style={styles.grow}
            />
            <Button
              label="Sign"
              testID="sign"
              busy={asked.step === 'signing'}
              disabled={asked.step === 'rejecting'}
              onPress={sign}
              style={styles.grow}
            />
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  side: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  decoded: { padding: space.sm, borderRadius: radius.md, backgroundColor: colors.raised },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingBottom: space.xxs },
  note: { marginTop: -space.xxs, marginBottom: space.xxs },
  answers: { flexDirection: 'row', gap: space.sm },
});
