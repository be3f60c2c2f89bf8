import type { ReactNode } from 'react';

import { Button } from '@/components';
import { useSandbox } from '@/integrations/server-config';

/** The sandbox sends no real e-mail, so a screen that waits for a code leads to its mailbox. */
export function MailboxLink({
  email,
  on,
}: {
  readonly email: string;
  readonly on?: 'page' | 'card';
}): ReactNode {
  const sandbox = useSandbox();
  if (!sandbox) return null;
  return (
    <Button
      label="Open the sandbox mailbox"
      icon="mail-open-outline"
      variant={on === 'card' ? 'linkOnCard' : 'link'}
      size="compact"
      testID="open-mailbox"
      onPress={() => sandbox.open({ to: email })}
    />
  );
}
