import { formatTokens } from '@core/format';
import { fromDecimal, toDecimal, USD_DECIMALS, usdValue } from '@core/money';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Skeleton, Text, Touch } from '@/components';
import {
  AmountInput,
  AmountPanel,
  Shares,
  TokenPill,
  useFigureStyle,
  type LiveQuote,
} from '@/features/approval';
import { TokenPicker } from '@/features/tokens';
import { useFiat } from '@/features/wallet';
import { haptics } from '@/integrations/haptics';
import { colors, radius, sizes } from '@/theme';

import type { Side } from '../draft';
import type { SwapForm } from '../hooks/swap-form';

interface Props {
  readonly form: SwapForm;
  readonly live: LiveQuote;
}

/** The typed amount's worth at the last known price, so that it follows the keys before a quote does. */
function typedUsd({ from, amount }: SwapForm): string | null {
  if (!from?.priceUsd) return null;
  return toDecimal(
    usdValue(amount ?? 0n, from.decimals, fromDecimal(from.priceUsd, USD_DECIMALS)),
    USD_DECIMALS,
  );
}

function Expected({ live: { quote, phase } }: Pick<Props, 'live'>): ReactNode {
  const text = formatTokens(quote?.expectedOut ?? '0');
  const figure = useFigureStyle(text);
  return (
    <View style={styles.grow}>
      {!quote && phase === 'loading' ? (
        <Skeleton variant="title" width="70%" />
      ) : (
        <Text
          color={phase === 'fresh' ? 'text' : 'muted'}
          allowFontScaling={false}
          testID={quote ? 'quote-expected' : undefined}
          style={figure}
        >
          {text}
        </Text>
      )}
    </View>
  );
}

/** What is paid and what is received, with the flip on the seam between them. */
export function PairPanels({ form, live }: Props): ReactNode {
  const fiat = useFiat();
  const [picking, setPicking] = useState<Side | null>(null);
  const { from, to, draft } = form;
  const { quote } = live;
  const pick = (side: Side): (() => void) | undefined => (form.topUp ? undefined : () => setPicking(side));

  return (
    <View>
      <AmountPanel
        label="You pay"
        token={from}
        worth={fiat.value(quote?.amountInUsd ?? (form.amount ? typedUsd(form) : '0'))}
        shortcuts={!form.topUp && <Shares disabled={!form.canFill} onPick={form.fill} />}
        error={form.amountError}
        isActive={form.isEditing}
      >
        <AmountInput
          label={`Amount of ${from?.symbol ?? 'the token'} to pay`}
          value={draft.text}
          isInvalid={form.amountError !== null}
          onChangeText={form.type}
          onFocusChange={form.setEditing}
        />
        <TokenPill token={from} onPress={pick('fromId')} testID="from-token" />
      </AmountPanel>
      <View style={styles.seam}>
        {!form.topUp && (
          <Touch
            aria-label="Flip the tokens"
            testID="flip"
            onPress={() => {
              haptics.tick();
              form.flip(quote ? formatTokens(quote.expectedOut).replace(/,/g, '') : undefined);
            }}
            style={styles.flip}
          >
            <Icon name="swap-vertical" size={18} color="lavender" />
          </Touch>
        )}
      </View>
      <AmountPanel
        label="You receive"
        token={to}
        worth={quote ? fiat.value(quote.expectedOutUsd) : live.phase === 'idle' ? fiat.value('0') : null}
      >
        <Expected live={live} />
        <TokenPill token={to} onPress={pick('toId')} testID="to-token" />
      </AmountPanel>
      <TokenPicker
        visible={picking !== null}
        title={picking === 'fromId' ? 'Pay with' : 'Receive'}
        networkId={picking === 'toId' ? draft.networkId : null}
        onSelect={(token) => picking && form.choose(picking, token)}
        onClose={() => setPicking(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  seam: {
    zIndex: 1,
    alignItems: 'center',
    height: sizes.touch - 4,
    marginVertical: -17,
    pointerEvents: 'box-none',
  },
  flip: {
    width: sizes.touch - 4,
    height: sizes.touch - 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: colors.page,
    borderRadius: radius.pill,
    backgroundColor: '#261B56',
  },
});
