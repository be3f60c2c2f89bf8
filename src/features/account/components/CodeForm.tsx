import { CODE_LENGTH, CODE_RESEND_SECONDS } from '@core/account-rules';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '@/components';
import { hasCode, messageOf } from '@/integrations/api-failure';
import { useOnline } from '@/integrations/connection';
import { space } from '@/theme';

import { CodeCells } from './CodeCells';
import { MailboxLink } from './MailboxLink';

interface Props {
  readonly email: string;
  readonly onSubmit: (code: string) => Promise<unknown>;
  readonly onResend: () => Promise<unknown>;
  /** For what cannot be undone: a full code then waits for this button instead of submitting itself. */
  readonly destructiveLabel?: string;
  readonly on?: 'page' | 'card';
}

function useCountdown(seconds: number): [left: number, restart: () => void] {
  const [endsAt, setEndsAt] = useState(() => Date.now() + seconds * 1000);
  const [left, setLeft] = useState(seconds);
  useEffect(() => {
    // Read from the clock, since timers stop while the user is in their mail app.
    const timer = setInterval(() => setLeft(Math.max(0, Math.ceil((endsAt - Date.now()) / 1000))), 250);
    return () => clearInterval(timer);
  }, [endsAt]);
  function restart(): void {
    setEndsAt(Date.now() + seconds * 1000);
    setLeft(seconds);
  }
  return [left, restart];
}

/** Takes a code that has just been e-mailed. */
export function CodeForm({ email, onSubmit, onResend, destructiveLabel, on = 'page' }: Props): ReactNode {
  const [code, setCode] = useState('');
  const [secondsLeft, restartWait] = useCountdown(CODE_RESEND_SECONDS);
  const isOnline = useOnline();
  const submit = useMutation({
    mutationFn: (digits: string) => onSubmit(digits),
    // After any other failure the code may still be good, so it stays for another try.
    onError: (error) => (hasCode(error, 'code_wrong') || hasCode(error, 'code_expired')) && setCode(''),
  });
  const resend = useMutation({
    mutationFn: () => onResend(),
    onMutate: () => submit.reset(),
    onSuccess() {
      setCode('');
      restartWait();
    },
  });

  function type(digits: string): void {
    if (submit.isPending || digits === code) return;
    setCode(digits);
    submit.reset();
    if (!resend.isPending) resend.reset();
    if (digits.length === CODE_LENGTH && !destructiveLabel) submit.mutate(digits);
  }

  const error = submit.error ?? resend.error;
  const isFull = code.length === CODE_LENGTH;
  const note = resend.isSuccess ? 'A new code is on its way.' : 'It may take a minute, or land in spam.';
  return (
    <View style={styles.form}>
      <CodeCells value={code} onChange={type} hasError={submit.isError} on={on} />
      {error ? (
        <Text role="alert" variant="caption" color={on === 'card' ? 'inkError' : 'loss'} testID="code-error">
          {messageOf(error)}
        </Text>
      ) : (
        <Text aria-live="polite" variant="caption" color={on === 'card' ? 'inkMuted' : 'muted'}>
          {submit.isPending ? 'Checking the code…' : note}
        </Text>
      )}
      {(destructiveLabel !== undefined || (isFull && submit.isError)) && (
        <Button
          label={destructiveLabel ?? 'Try again'}
          variant={destructiveLabel ? 'danger' : 'primary'}
          busy={submit.isPending}
          disabled={!isFull || !isOnline}
          testID="code-submit"
          onPress={() => submit.mutate(code)}
        />
      )}
      <View>
        <Button
          label={secondsLeft > 0 ? `Send a new code in ${secondsLeft} s` : 'Send a new code'}
          variant={on === 'card' ? 'linkOnCard' : 'link'}
          size="compact"
          busy={resend.isPending}
          disabled={secondsLeft > 0 || !isOnline}
          testID="code-resend"
          onPress={() => resend.mutate()}
        />
        <MailboxLink email={email} on={on} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: space.sm } });
