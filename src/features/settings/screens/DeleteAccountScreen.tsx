import type { ReactNode } from 'react';

import { Page, Text, toast } from '@/components';
import { api } from '@/integrations/api';
import { endSession } from '@/integrations/session';

import { FreshCode } from '../components/FreshCode';
import { FundsLeft } from '../components/FundsLeft';

async function deleteAccount(code: string): Promise<void> {
  await api.post('/me/deletion', { code });
  endSession();
  toast.success('Your account is deleted.');
}

export function DeleteAccountScreen(): ReactNode {
  return (
    <Page title="Delete account" back="/settings">
      <Text>
        This removes your profile, posts, messages and follows, and closes the channels that you own. It
        cannot be undone.
      </Text>
      <Text color="secondary">
        Your wallets stay with the wallet provider. Signing up again with the same e-mail address reaches
        them.
      </Text>
      <FundsLeft />
      <FreshCode purpose="delete" destructiveLabel="Delete my account" onSubmit={deleteAccount} />
    </Page>
  );
}
