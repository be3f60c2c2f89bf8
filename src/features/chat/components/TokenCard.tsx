import type { ReactNode } from 'react';

import { Text } from '@/components';
import { TokenChip, useToken } from '@/features/tokens';
import { Change, useFiat } from '@/features/wallet';

/** A token with its network and present price. It opens Token detail. */
export function TokenCard({ tokenId }: { readonly tokenId: string }): ReactNode {
  const { data: token, isPending } = useToken(tokenId);
  const fiat = useFiat();
  if (!token) {
    return (
      <Text variant="detail" color="secondary">
        {isPending ? 'Loading token…' : 'This token is not available'}
      </Text>
    );
  }
  return (
    <TokenChip token={token} testID="token-card">
      <Text variant="caption">{fiat.price(token.priceUsd)}</Text>
      {token.change24h !== null && <Change percent={token.change24h} />}
    </TokenChip>
  );
}
