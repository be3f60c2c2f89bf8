import { useSegments, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { Boundary, LoadFailure, Page, Spinner } from '@/components';
import { useMe } from '@/features/account';
import { useSession } from '@/integrations/session';

import { verdictFor, type Standing, type Verdict } from './access';
import { rememberLink, resumePendingLink, startOverAt } from './pending-link';

export function useStanding(): Standing {
  const isSignedIn = useSession((session) => session.token !== null);
  const me = useMe().data;
  if (!isSignedIn) return 'signed-out';
  if (!me) return 'unknown';
  return me.onboardingStep === 'done' ? 'member' : 'onboarding';
}

/** Moves the user off a route that is not for them. It draws nothing. */
export function Usher(): null {
  const [segment = 'index'] = useSegments() as string[];
  const href = useUnstableGlobalHref();
  const verdict = verdictFor(segment, useStanding());

  const follow = useEffectEvent((to: Verdict) => {
    if (to === 'show' || to === 'wait') return;
    if (to === 'to-app') return resumePendingLink();
    const { ended } = useSession.getState();
    const isInsideApp = verdictFor(segment, 'member') === 'show' && segment !== 'onboarding';
    if (isInsideApp && ended !== 'signed-out') rememberLink(href);
    if (to === 'to-onboarding') startOverAt('/onboarding');
    else startOverAt(ended === 'refused' ? '/sign-in' : '/welcome');
  });
  useEffect(() => follow(verdict), [verdict]);
  return null;
}

/** Keeps a screen from drawing, and so from asking the server for anything, until it is the user's to see. */
export function Gate({
  route,
  children,
}: {
  readonly route: string;
  readonly children: ReactNode;
}): ReactNode {
  const me = useMe();
  const verdict = verdictFor(route.split('/')[0] ?? route, useStanding());
  if (verdict === 'show') return <Boundary>{children}</Boundary>;
  if (verdict !== 'wait') return <Page />;
  return (
    <Page contentStyle={{ justifyContent: 'center' }}>
      {me.error ? <LoadFailure error={me.error} onRetry={me.refetch} /> : <Spinner />}
    </Page>
  );
}
