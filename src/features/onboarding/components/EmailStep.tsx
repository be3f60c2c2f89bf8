import { readEmail } from '@core/account-rules';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button, Field } from '@/components';
import { hasCode } from '@/integrations/api-failure';
import { useSandbox } from '@/integrations/server-config';
import { useSession } from '@/integrations/session';

import { useCheckedField } from '../checked-field';
import { requestSignInCode } from '../sign-in';
import { Step, StepButton } from './Step';

interface Props {
  readonly initial: string;
  readonly onSent: (email: string) => void;
}

export function EmailStep({ initial, onSent }: Props): ReactNode {
  const send = useMutation({ mutationFn: requestSignInCode, onSuccess: (_, email) => onSent(email) });
  const field = useCheckedField(readEmail, send, initial);
  const wasRefused = useSession((session) => session.ended === 'refused');
  const isSandbox = useSandbox() !== null;
  const lead = wasRefused
    ? 'Your session has ended. We will e-mail you a code to sign in again.'
    : 'New or returning, we will e-mail you a code. There is no password.';
  return (
    <Step title="Sign in or sign up" lead={lead}>
      <Field
        {...field.props}
        label="E-mail address"
        placeholder="Your e-mail"
        hint={isSandbox ? 'Any address works in the sandbox. No real e-mail is sent.' : null}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        testID="email"
      />
      <StepButton busy={send.isPending} onPress={field.submit} />
      {hasCode(send.error, 'too_many_codes') && (
        <Button
          label="Enter the newest code"
          variant="linkOnCard"
          size="compact"
          onPress={() => onSent(send.variables ?? '')}
        />
      )}
    </Step>
  );
}
