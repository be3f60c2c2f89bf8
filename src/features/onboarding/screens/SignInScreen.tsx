import { CODE_LENGTH } from '@core/account-rules';
import { type ReactNode, useState } from 'react';

import { goBack, Text } from '@/components';
import { CodeForm } from '@/features/account';

import { EmailStep } from '../components/EmailStep';
import { Step } from '../components/Step';
import { StepFrame } from '../components/StepFrame';
import { requestSignInCode, signInWithCode } from '../sign-in';

export function SignInScreen(): ReactNode {
  const [{ email, isSent }, setProgress] = useState({ email: '', isSent: false });
  if (!isSent) {
    return (
      <StepFrame exit={{ label: 'Back', onPress: () => goBack('/welcome') }}>
        <EmailStep initial={email} onSent={(to) => setProgress({ email: to, isSent: true })} />
      </StepFrame>
    );
  }
  const lead = (
    <>
      Enter the {CODE_LENGTH}-digit code that we sent to <Text color="ink">{email}</Text>.
    </>
  );
  return (
    <StepFrame
      exit={{ label: 'Change e-mail address', onPress: () => setProgress({ email, isSent: false }) }}
    >
      <Step title="Check your e-mail" lead={lead}>
        <CodeForm
          on="card"
          email={email}
          onSubmit={(code) => signInWithCode(email, code)}
          onResend={() => requestSignInCode(email)}
        />
      </Step>
    </StepFrame>
  );
}
