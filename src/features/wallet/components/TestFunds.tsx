import { NETWORKS, type NetworkId } from '@core/networks';
import { usdcIdOf } from '@core/token-id';
import type { ReactNode } from 'react';

import { Button } from '@/components';
import { useWallets } from '@/features/account';
import { useSandbox } from '@/integrations/server-config';

interface Props {
  readonly networkId?: NetworkId | undefined;
  readonly tokenId?: string;
}

/** Opens the sandbox's faucet with the user's address filled in. Draws nothing outside the sandbox. */
export function TestFunds({ networkId = 'base', tokenId = usdcIdOf(networkId) }: Props): ReactNode {
  const sandbox = useSandbox();
  const address = useWallets()?.[NETWORKS[networkId].chainFamily];
  if (!sandbox || !address) return null;
  return (
    <Button
      variant="outline"
      size="compact"
      icon="flask-outline"
      label="Add test funds"
      testID="add-test-funds"
      onPress={() => sandbox.open({ address, tokenId })}
    />
  );
}
