import type { ComponentProps, ReactNode } from 'react';

import { Switch } from '@/components';

export function ActivitySwitch(props: Omit<ComponentProps<typeof Switch>, 'label' | 'detail'>): ReactNode {
  return (
    <Switch
      label="Show what I buy"
      detail="Others see which tokens you bought, past buys included, but never how much. Blockchains are public, so they may still work out your wallet."
      testID="activity-public"
      {...props}
    />
  );
}
