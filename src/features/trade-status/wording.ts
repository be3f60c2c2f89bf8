import type { Trade } from '@core/api/trades';

import type { IconName } from '@/components';

import type { ShownStatus } from './progress';

export const STATUS_LABELS: Record<ShownStatus, string> = {
  pending_signature: 'Awaiting signature',
  submitted: 'Submitted',
  confirmed: 'Confirmed',
  failed: 'Failed',
  cancelled: 'Cancelled',
  checking: 'Checking',
};

export function describeTrade({ purpose, fromToken, toToken }: Trade): { title: string; icon: IconName } {
  switch (purpose) {
    case 'swap':
      return { title: `Swap ${fromToken.symbol} for ${toToken.symbol}`, icon: 'swap-horizontal-outline' };
    case 'gas':
      return { title: `Get ${toToken.symbol} for gas`, icon: 'flash-outline' };
    case 'withdraw':
      return { title: 'Withdraw USDC', icon: 'arrow-up-outline' };
    case 'cancel':
      return { title: 'Cancel a withdrawal', icon: 'close-circle-outline' };
    case 'deposit':
      return { title: 'Deposit USDC', icon: 'arrow-down-outline' };
  }
}
