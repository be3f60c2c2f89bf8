import type { FreshCodePurpose } from '@core/api/account';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button, Notice, Text } from '@/components';
import { CodeForm, useMe } from '@/features/account';
import { api } from '@/integrations/api';
import { messageOf } from '@/integrations/api-failure';
import { useOnline } from '@/integrations/connection';

interface Props {
  readonly purpose: FreshCodePurpose;
  readonly onSubmit: (code: string) => Promise<unknown>;
  readonly destructiveLabel?: string;
  readonly disabled?: boolean;
}

/** Asks for a code by e-mail, then takes it. A session alone is not enough for an export or a deletion. */
export function FreshCode({ purpose, disabled = false, ...form }: Props): ReactNode {
  const email = useMe().data?.email ?? '';
  const isOnline = useOnline();
  const requestCode = (): Promise<void> => api.post('/me/codes', { purpose });
  const send = useMutation({ mutationFn: requestCode });
  if (send.isSuccess) {
    return (
      <>
        <Text color="secondary">
          Enter the code that we sent to <Text>{email}</Text>.
        </Text>
        <CodeForm {...form} email={email} onResend={requestCode} />
      </>
    );
  }
  return (
    <>
      {send.error && <Notice tone="error" message={messageOf(send.error)} />}
      <Button
        label="E-mail me a code"
        variant={form.destructiveLabel ? 'outline' : 'primary'}
        busy={send.isPending}
        disabled={disabled || !isOnline}
        testID="send-code"
        onPress={() => send.mutate()}
      />
    </>
  );
}
