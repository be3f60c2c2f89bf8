import type { Quote } from '@core/api/quotes';
import { formatBps, formatTokens } from '@core/format';
import { IMPACT_BPS } from '@core/money';
import { NETWORKS } from '@core/networks';
import { usdcIdOf } from '@core/token-id';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DetailRow, Notice } from '@/components';
import { NetworkCostRow, QuoteFigure, SponsorNotice, type LiveQuote } from '@/features/approval';
import { useFiat } from '@/features/wallet';
import type { ColorName } from '@/theme';

import type { SwapForm } from '../hooks/swap-form';
import { SlippageRow } from './SlippageRow';

function impactOf({ priceImpactBps: bps }: Quote): { value: string; color: ColorName } {
  const color = bps >= IMPACT_BPS.confirm ? 'loss' : bps >= IMPACT_BPS.warn ? 'caution' : 'text';
  return { value: bps === 0 ? '< 0.01%' : formatBps(bps), color };
}

function routeOf({ route, fromToken }: Quote): { value: string; note: string } {
  const value = [fromToken.symbol, ...route.map((hop) => hop.toSymbol)].join(' › ');
  return { value, note: [...new Set(route.map((hop) => hop.venue))].join(', ') };
}

function sellBackOf({ sellBack, fromToken }: Quote): { value: string; color: ColorName } {
  return sellBack?.amount
    ? { value: formatTokens(sellBack.amount, fromToken.symbol), color: 'text' }
    : { value: 'No sale could be quoted', color: 'caution' };
}

/** What deserves more than a row. Nothing here ever calls a token safe. */
function Warnings({ quote }: { readonly quote: Quote }): ReactNode {
  return (
    <>
      {quote.priceImpactBps >= IMPACT_BPS.warn && (
        <Notice
          tone="warning"
          testID="impact-warning"
          message={`High price impact: this trade moves the price ${formatBps(quote.priceImpactBps)} against you. A smaller one loses less.`}
        />
      )}
      {quote.sellBack?.amount === null && (
        <Notice tone="warning" message={`You may not be able to sell ${quote.toToken.symbol} again.`} />
      )}
    </>
  );
}

export function QuoteDetails({
  form,
  live,
}: {
  readonly form: SwapForm;
  readonly live: LiveQuote;
}): ReactNode {
  const fiat = useFiat();
  const { quote } = live;
  const { networkId, slippageBps } = form.draft;
  const isBuy = quote ? quote.sellBack !== null : !form.topUp && form.to?.id !== usdcIdOf(networkId);
  const isPegged = networkId === 'bnb' && [form.from?.id, form.to?.id].includes(usdcIdOf(networkId));
  return (
    <>
      {quote && <Warnings quote={quote} />}
      {quote && <SponsorNotice quote={quote} />}
      <View>
        <QuoteFigure
          label="Rate"
          live={live}
          read={({ rate, fromToken, toToken }) => ({
            value: `1 ${fromToken.symbol} = ${formatTokens(rate, toToken.symbol)}`,
          })}
        />
        <QuoteFigure
          label="App fee (1%)"
          testID="quote-fee"
          live={live}
          read={({ appFee, appFeeUsd, networkCostUsd, fromToken }) => ({
            value: formatTokens(appFee, fromToken.symbol),
            note: appFeeUsd && fiat.value(appFeeUsd, [networkCostUsd]),
          })}
        />
        <NetworkCostRow live={live} />
        <QuoteFigure
          label="Minimum received"
          testID="quote-minimum"
          live={live}
          read={({ minOut, toToken }) => ({ value: formatTokens(minOut, toToken.symbol) })}
        />
        {quote?.leftover && (
          <DetailRow
            label="Also yours, about"
            value={formatTokens(quote.leftover.amount, quote.leftover.symbol)}
          />
        )}
        <SlippageRow bps={slippageBps} onChange={form.setSlippage} />
        <QuoteFigure label="Price impact" testID="quote-impact" live={live} read={impactOf} />
        <QuoteFigure label="Route" testID="quote-route" live={live} read={routeOf} />
        {isBuy && (
          <QuoteFigure label="Selling straight back" testID="quote-sell-back" live={live} read={sellBackOf} />
        )}
        {isPegged && <DetailRow label={`USDC on ${NETWORKS[networkId].name}`} value="Binance-pegged" />}
      </View>
    </>
  );
}
