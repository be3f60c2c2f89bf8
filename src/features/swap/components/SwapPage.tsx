import { NETWORKS } from '@core/networks';
import { usdcIdOf } from '@core/token-id';
import type { ReactNode } from 'react';

import { Button, Notice, Page, Text } from '@/components';
import {
  ApprovalFooter,
  keepDraft,
  NetworkChoice,
  QuoteClock,
  QuoteFigure,
  useApproval,
} from '@/features/approval';
import { useFiat } from '@/features/wallet';
import { messageOf } from '@/integrations/api-failure';
import { useSandbox } from '@/integrations/server-config';

import type { Draft } from '../draft';
import { useSwapForm, type SwapForm } from '../hooks/swap-form';
import { PairPanels } from './PairPanels';
import { QuoteDetails } from './QuoteDetails';

function promptOf({ from, to, tokenError, amountError }: SwapForm): string {
  if (!from || !to) return tokenError ? 'Choose a token' : 'Loading tokens…';
  return amountError ? 'Check the amount' : 'Enter an amount';
}

/** The swap form. A gas top-up takes it over for one trade, and the wanted swap waits behind it. */
export function SwapPage({ initial }: { readonly initial: Draft }): ReactNode {
  const form = useSwapForm(initial);
  const { draft, topUp } = form;
  const { networkId } = draft;
  const approval = useApproval({
    kind: 'swap',
    networkId,
    fromTokenId: form.from?.id ?? draft.fromId,
    order: form.order,
    prompt: promptOf(form),
    onCreated: (tradeId) => keepDraft(tradeId, form.wanted),
  });
  const { live } = approval;
  const fiat = useFiat();
  const sandbox = useSandbox();
  const { name, nativeSymbol } = NETWORKS[networkId];
  const traded = [form.to, form.from].find((token) => token && token.id !== usdcIdOf(networkId));

  return (
    <Page
      title={topUp ? `Get ${nativeSymbol} for gas` : 'Swap'}
      back={topUp ? () => form.setTopUp(null) : '/trade'}
      isLocked={approval.signing.state.step !== 'idle'}
      actions={
        <>
          <QuoteClock live={live} />
          {!topUp && <NetworkChoice value={networkId} onChange={form.setNetwork} />}
        </>
      }
      footer={
        <>
          <ApprovalFooter
            approval={approval}
            onMax={topUp ? undefined : () => form.fill(100)}
            onGetGas={topUp ? undefined : form.setTopUp}
            total={
              <QuoteFigure
                strong
                label="Total cost"
                testID="quote-total"
                live={live}
                read={({ totalCostUsd, appFeeUsd, networkCostUsd }) => ({
                  value: fiat.value(totalCostUsd, [appFeeUsd, networkCostUsd]),
                })}
              />
            }
          />
          <Text variant="caption" color="muted" align="center">
            Not investment advice
          </Text>
        </>
      }
    >
      {topUp && (
        <Text variant="detail" color="secondary">
          {name} charges for each trade in {nativeSymbol}. Get a little first, then go straight back to your
          swap.
        </Text>
      )}
      <PairPanels form={form} live={live} />
      {form.tokenError && (
        <Notice tone="error" message={messageOf(form.tokenError)}>
          <Button label="Try again" size="compact" testID="reload-tokens" onPress={form.reloadTokens} />
        </Notice>
      )}
      <QuoteDetails form={form} live={live} />
      {fiat.fallbackNotice && <Notice message={fiat.fallbackNotice} />}
      {sandbox && traded && !topUp && (
        <Button
          variant="link"
          size="compact"
          icon="flask-outline"
          label={`Add test funds or move ${traded.symbol}'s price`}
          onPress={() => sandbox.open({ address: approval.owner, tokenId: traded.id })}
        />
      )}
    </Page>
  );
}
