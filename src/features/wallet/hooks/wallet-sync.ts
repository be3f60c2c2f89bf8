import type { Trade } from '@core/api/trades';
import { formatTokens } from '@core/format';
import { NETWORKS } from '@core/networks';
import { isInFlight } from '@core/trade-states';
import { useEffect, useRef } from 'react';

import { toast } from '@/components';
import { api } from '@/integrations/api';
import { queryClient } from '@/integrations/query-client';
import { useServerEvent } from '@/integrations/socket';

import { notify } from '../notifications';
import { BALANCES_KEY } from './balances';

export const HISTORY_KEY = ['trades', 'history'] as const;

/** Deposits made while the app was away arrive in a burst, and share one notice. */
const GATHER_MS = 150;

/** Keeps balances and history in step with the server, and announces deposits. Mount it once. */
export function useWalletSync(): void {
  const announce = useDepositNotices();
  useServerEvent('trade.updated', ({ trade }) => {
    void queryClient.invalidateQueries({ queryKey: HISTORY_KEY });
    if (!isInFlight(trade.status)) refreshHoldings();
  });
  useServerEvent('deposit.confirmed', ({ trade }) => announce(trade));
}

function refreshHoldings(): void {
  for (const queryKey of [BALANCES_KEY, ['position']]) void queryClient.invalidateQueries({ queryKey });
}

function useDepositNotices(): (deposit: Trade) => void {
  const gathered = useRef(new Map<string, Trade>());
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function flush(): void {
    const deposits = [...gathered.current.values()];
    gathered.current.clear();
    refreshHoldings();
    void queryClient.invalidateQueries({ queryKey: HISTORY_KEY });
    const message = describeDeposits(deposits);
    toast.success(message);
    void notify('Deposit confirmed', message);
    // If this is lost, the server sends the notices again on the next connection.
    api.post('/deposits/notices/seen', { tradeIds: deposits.map(({ id }) => id) }).catch(() => undefined);
  }

  return (deposit) => {
    gathered.current.set(deposit.id, deposit);
    clearTimeout(timer.current);
    timer.current = setTimeout(flush, GATHER_MS);
  };
}

function describeDeposits([first, ...others]: readonly Trade[]): string {
  if (!first || others.length > 0) return `Received ${others.length + 1} USDC deposits. See them in Wallet.`;
  const amount = formatTokens(first.amountOut ?? first.amountIn, first.toToken.symbol);
  return `Received ${amount} on ${NETWORKS[first.networkId].name}`;
}
