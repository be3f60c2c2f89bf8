import type { Trade } from '@core/api/trades';
import { NETWORKS } from '@core/networks';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';

import { Empty, goBack, LoadFailure, Notice, Page, Spinner } from '@/components';
import { ApiFailure } from '@/integrations/api-failure';
import { useOnline } from '@/integrations/connection';
import { haptics } from '@/integrations/haptics';

import { NextActions } from '../components/NextActions';
import { Receipt } from '../components/Receipt';
import { StatusHero } from '../components/StatusHero';
import { Steps } from '../components/Steps';
import { useTrade } from '../hooks/trades';
import { shownStatusOf, type ShownStatus } from '../progress';
import { costOfFailure } from '../receipt';
import { describeTrade } from '../wording';

function Explanation({ trade, status }: { readonly trade: Trade; readonly status: ShownStatus }): ReactNode {
  const reason = trade.error ?? '';
  switch (status) {
    case 'checking':
      return (
        <Notice message="The server cannot be reached. The trade carries on without this screen, which updates when the connection is back." />
      );
    case 'pending_signature':
      return (
        <Notice message="Nothing has been sent. A trade that is not signed within 60 seconds ends by itself." />
      );
    case 'submitted':
      return (
        <Notice
          message={`Waiting for ${NETWORKS[trade.networkId].name}. You can leave: it shows on Trade and Wallet until it ends.`}
        />
      );
    case 'cancelled':
      return <Notice testID="trade-reason" message={reason} />;
    case 'failed':
      return trade.mayStillComplete ? (
        <Notice
          tone="warning"
          testID="trade-reason"
          message={`${reason} Do not send it again from another wallet app.`}
        />
      ) : (
        <Notice tone="error" testID="trade-reason" message={`${reason} ${costOfFailure(trade)}`} />
      );
    case 'confirmed':
      return null;
  }
}

/** Marks the moment that a trade ends while the user watches, and not a visit to an old one. */
function useEndingHaptic(status: Trade['status'] | undefined): void {
  const previous = useRef(status);
  useEffect(() => {
    if (previous.current === 'submitted' && status === 'confirmed') haptics.success();
    if (previous.current === 'submitted' && status === 'failed') haptics.failure();
    previous.current = status;
  }, [status]);
}

export function TradeStatusScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: trade, error, refetch } = useTrade(id);
  const isOnline = useOnline();
  useEndingHaptic(trade?.status);

  if (!trade) {
    const leave = { label: 'Go back', onPress: () => goBack('/wallet') };
    return (
      <Page title="Trade" back="/trade">
        {!error ? (
          <Spinner fill />
        ) : error instanceof ApiFailure && error.isRefusal && error.status !== 429 ? (
          <Empty
            icon="receipt-outline"
            title="No such trade"
            message="It is not in this account's history."
            action={leave}
          />
        ) : (
          <LoadFailure title="Checking" error={error} onRetry={refetch} />
        )}
      </Page>
    );
  }

  const status = shownStatusOf(trade, isOnline && !error);
  return (
    <Page
      title={describeTrade(trade).title}
      back="/trade"
      onRefresh={refetch}
      footer={<NextActions trade={trade} />}
    >
      <StatusHero trade={trade} status={status} />
      {trade.purpose !== 'deposit' && <Steps trade={trade} />}
      <Explanation trade={trade} status={status} />
      <Receipt trade={trade} />
    </Page>
  );
}
