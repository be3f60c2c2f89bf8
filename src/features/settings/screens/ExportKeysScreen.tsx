import { type ReactNode, useState } from 'react';

import { Button, Notice, Page, Spinner, Text, useNow } from '@/components';
import { EnrolDevicePrompt, useDeviceEnrolment, useWallets } from '@/features/account';
import { openLink } from '@/integrations/open-link';

import { FreshCode } from '../components/FreshCode';
import { type ExportPass, prepareExport } from '../key-export';

export function ExportKeysScreen(): ReactNode {
  const wallets = useWallets();
  const { status, pageOrigin } = useDeviceEnrolment();
  const [pass, setPass] = useState<ExportPass | null>(null);

  async function submit(code: string): Promise<void> {
    if (wallets && pageOrigin) setPass(await prepareExport(code, wallets.evm, pageOrigin));
  }

  return (
    <Page title="Export keys" back="/wallet">
      <Text color="secondary">
        With your private keys you can open these wallets in any other wallet app. The wallet provider shows
        them on its own page, so this app never sees them.
      </Text>
      <Notice
        tone="warning"
        message="Anyone who has your keys can take everything in your wallets. We will never ask you for them."
      />
      <EnrolDevicePrompt />
      {status === 'checking' && <Spinner />}
      {pass ? (
        <OpenExport pass={pass} onRestart={() => setPass(null)} />
      ) : (
        <FreshCode purpose="export" disabled={status !== 'enrolled'} onSubmit={submit} />
      )}
    </Page>
  );
}

/** The page opens on a tap of its own, since a browser blocks a tab that follows a network call. */
function OpenExport({ pass, onRestart }: { pass: ExportPass; onRestart: () => void }): ReactNode {
  const isLive = Date.parse(pass.expiresAt) > useNow(1_000);
  return (
    <>
      {isLive ? (
        <>
          <Notice
            tone="success"
            message="Your link is ready. It shows your keys once, and expires in a few minutes."
          />
          <Button
            label="Open the export page"
            icon="open-outline"
            testID="open-export"
            onPress={() => openLink(pass.link)}
          />
        </>
      ) : (
        <Notice message="The link has expired." />
      )}
      <Button label="Get a new link" variant="link" size="compact" onPress={onRestart} />
    </>
  );
}
