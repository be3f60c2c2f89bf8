import type { Me } from '@core/api/account';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components';
import { signOut, useMe } from '@/features/account';

import { BirthDateStep } from '../components/BirthDateStep';
import { CountryStep } from '../components/CountryStep';
import { HandleStep } from '../components/HandleStep';
import { RiskStep } from '../components/RiskStep';
import { StepFrame } from '../components/StepFrame';
import { StepProgress } from '../components/StepProgress';
import { WalletSetupStep, WalletsReadyStep } from '../components/WalletSteps';

const STEPS: Record<Me['onboardingStep'], (me: Me) => ReactNode> = {
  'birth-date': () => <BirthDateStep />,
  country: () => <CountryStep />,
  handle: () => <HandleStep />,
  risk: () => <RiskStep />,
  wallets: () => <WalletSetupStep />,
  done: ({ wallets, regionAllowed }) =>
    wallets && <WalletsReadyStep wallets={wallets} regionAllowed={regionAllowed} />,
};

/** The server says which step is next, so an interrupted sign-up resumes where it stopped. */
export function OnboardingScreen(): ReactNode {
  const me = useMe().data;
  const [isLeaving, setLeaving] = useState(false);
  if (!me) return null;
  const exit = { label: 'Leave sign-up', onPress: () => setLeaving(true) };
  return (
    <StepFrame exit={me.onboardingStep === 'done' ? undefined : exit}>
      <StepProgress step={me.onboardingStep} />
      {STEPS[me.onboardingStep](me)}
      <ConfirmSheet
        open={isLeaving}
        title="Leave sign-up?"
        message={`Sign in with ${me.email} to pick up at this step, or start again with another address.`}
        confirmLabel="Sign out"
        cancelLabel="Stay"
        onConfirm={signOut}
        onClose={() => setLeaving(false)}
      />
    </StepFrame>
  );
}
