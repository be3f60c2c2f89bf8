import type { ReactNode } from 'react';

import { Button, toast } from '@/components';
import { useOnline } from '@/integrations/connection';

import { useBlockChange } from '../hooks/relations';

export function UnblockButton({ userId }: { readonly userId: string }): ReactNode {
  const unblock = useBlockChange('unblock');
  const isOnline = useOnline();
  return (
    <Button
      size="compact"
      variant="neutral"
      label="Unblock"
      testID="unblock"
      busy={unblock.isPending}
      disabled={!isOnline}
      onPress={() => unblock.mutate(userId, { onError: (error) => toast.error(error) })}
    />
  );
}
