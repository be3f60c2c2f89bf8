import type { ReplacementQuoteRequest } from '@core/api/quotes';
import type { Trade } from '@core/api/trades';
import type { Entered } from '@core/checks/quote-intent';
import { formatTokens } from '@core/format';
import { fromDecimal } from '@core/money';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DetailRow, LoadFailure, Page, Spinner, Text } from '@/components';
import { ApprovalFooter, NetworkCostRow, QuoteClock, SponsorNotice, useApproval } from '@/features/approval';
import { useTrade } from '@/features/trade-status';

import { UsdcTotal, WholeDestination } from '../components/withdrawal-rows';

const WORDS = {
  retry: {
    title: 'Retry the withdrawal',
    about:
      'This sends the same withdrawal at a higher network fee. It takes the place of the first, so only one of them can ever complete.',
  },
  cancel: {
    title: 'Cancel the withdrawal',
    about:
      'This sends an empty transaction in its place, at a higher network fee. If the network includes the withdrawal first, the withdrawal stands.',
  },
} as const;

function Replacement({ trade, action }: { readonly trade: Trade } & ReplacementQuoteRequest): ReactNode {
  const { id, networkId, fromToken, amountIn, destination } = trade;
  const entered: Entered =
    action === 'retry'
      ? {
          kind: 'withdraw',
          networkId,
          destination: destination ?? '',
          amount: fromDecimal(amountIn, fromToken.decimals),
        }
      : { kind: 'cancel', networkId };
  const order = { path: `/trades/${id}/replacement-quotes`, body: { action }, entered: () => entered };
  const approval = useApproval({ kind: 'withdraw', networkId, fromTokenId: fromToken.id, order, prompt: '' });
  const { live } = approval;
  return (
    <Page
      title={WORDS[action].title}
      back={() => router.replace(`/trades/${id}`)}
      isLocked={approval.signing.state.step !== 'idle'}
      actions={<QuoteClock live={live} />}
      footer={<ApprovalFooter approval={approval} total={action === 'retry' && <UsdcTotal live={live} />} />}
    >
      <Text color="secondary">{WORDS[action].about}</Text>
      {action === 'retry' && destination && <WholeDestination networkId={networkId} address={destination} />}
      <View>
        {action === 'retry' && (
          <DetailRow label="They receive" value={formatTokens(amountIn, 'USDC', { exact: true })} />
        )}
        <NetworkCostRow live={live} />
      </View>
      {live.quote && <SponsorNotice quote={live.quote} />}
    </Page>
  );
}

/** Retries or cancels a withdrawal that timed out, at its own nonce. */
export function StuckWithdrawalScreen(): ReactNode {
  const { id = '', action } = useLocalSearchParams<{ id?: string; action?: string }>();
  const { data: trade, error, refetch } = useTrade(id);
  if (trade) return <Replacement trade={trade} action={action === 'cancel' ? 'cancel' : 'retry'} />;
  return (
    <Page title="Withdrawal" back="/wallet">
      {error ? <LoadFailure error={error} onRetry={refetch} /> : <Spinner fill />}
    </Page>
  );
}
