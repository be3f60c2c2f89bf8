import type { Quote } from '@core/api/quotes';
import { formatTokens } from '@core/format';
import { NETWORKS } from '@core/networks';
import type { ReactNode } from 'react';

import { Notice } from '@/components';

/** Explains a network cost that is paid in USDC. */
export function SponsorNotice({ quote: { sponsorship, networkId } }: { readonly quote: Quote }): ReactNode {
  if (!sponsorship) return null;
  const { repayment, debt } = sponsorship;
  const owed =
    Number(debt) > 0 ? ` That includes ${formatTokens(debt, 'USDC')} owed from an earlier advance.` : '';
  return (
    <Notice
      message={`We advance the ${NETWORKS[networkId].nativeSymbol} for this transaction, and it repays us ${formatTokens(repayment, 'USDC')} on top of the amount.${owed}`}
    />
  );
}
