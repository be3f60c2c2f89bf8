import { deviceLabel } from '@core/stamp';
import { type ReactNode, useMemo } from 'react';

import { Button, Notice } from '@/components';
import { useOnline } from '@/integrations/connection';
import { deviceKey } from '@/integrations/device-key';

import { useDeviceEnrolment } from '../hooks/device-enrolment';
import { MailboxLink } from './MailboxLink';
import { useMe } from '../hooks/me';

/** Says why this device cannot sign yet, and offers the way out. Draws nothing once it can. */
export function EnrolDevicePrompt(): ReactNode {
  const { status, enrol, retry } = useDeviceEnrolment();
  const isOnline = useOnline();
  if (!isOnline) return null;
  if (status === 'needed') return <EnrolmentNeeded onEnrol={enrol} />;
  if (status !== 'unavailable') return null;
  return (
    <Notice tone="error" message="The wallet provider is not answering, so nothing can be signed for now.">
      <Button label="Try again" variant="neutral" size="compact" onPress={retry} />
    </Notice>
  );
}

function EnrolmentNeeded({ onEnrol }: { readonly onEnrol: () => void }): ReactNode {
  const label = useMemo(() => deviceLabel(deviceKey().publicKey), []);
  const email = useMe().data?.email;
  return (
    <Notice
      tone="warning"
      message={`This device, ${label}, is new to your wallets. Enrol it once, with a code that the wallet provider e-mails you.`}
    >
      <Button label="Enrol this device" size="compact" testID="enrol-device" onPress={onEnrol} />
      {email ? <MailboxLink email={email} /> : null}
    </Notice>
  );
}
