import { COUNTRY_NAMES } from '@core/countries';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet, MenuGroup, MenuRow, Notice, Page, Text, toast } from '@/components';
import { ActivitySwitch, EnrolDevicePrompt, signOut, useChangeMe, useMe } from '@/features/account';
import { useFiat } from '@/features/wallet';
import { useOnline } from '@/integrations/connection';

import { CurrencySheet } from '../components/CurrencySheet';

export function SettingsScreen(): ReactNode {
  const me = useMe().data;
  const { fallbackNotice } = useFiat();
  const save = useChangeMe();
  const isOnline = useOnline();
  const [sheet, setSheet] = useState<'currency' | 'sign-out' | null>(null);
  const closeSheet = (): void => setSheet(null);
  if (!me) return null;

  return (
    <Page title="Settings" back="/profile">
      <MenuGroup title="Display">
        <MenuRow
          icon="cash-outline"
          label="Currency"
          value={me.fiatCurrency}
          disabled={!isOnline}
          testID="settings-currency"
          onPress={() => setSheet('currency')}
        />
      </MenuGroup>
      {fallbackNotice ? <Notice message={fallbackNotice} /> : null}

      <MenuGroup title="Privacy">
        <MenuRow icon="eye-outline" label="Activity">
          <ActivitySwitch
            value={save.isPending ? !me.activityPublic : me.activityPublic}
            disabled={!isOnline}
            onChange={(activityPublic) =>
              save.isPending || save.mutate({ activityPublic }, { onError: (error) => toast.error(error) })
            }
          />
        </MenuRow>
        {me.status === 'active' && (
          <MenuRow icon="ban-outline" label="Blocked people" onPress={() => router.push('/blocked')} />
        )}
      </MenuGroup>

      <MenuGroup title="Wallets">
        <MenuRow icon="wallet-outline" label="Wallet" onPress={() => router.push('/wallet')} />
        <MenuRow icon="key-outline" label="Export keys" onPress={() => router.push('/export-keys')} />
      </MenuGroup>
      <EnrolDevicePrompt />

      <MenuGroup title="Account">
        <MenuRow icon="mail-outline" label="E-mail">
          <Text>{me.email}</Text>
        </MenuRow>
        <MenuRow icon="earth" label="Region" value={COUNTRY_NAMES[me.countryCode ?? '']} />
        <MenuRow
          icon="log-out-outline"
          label="Sign out"
          testID="sign-out"
          onPress={() => setSheet('sign-out')}
        />
        <MenuRow
          destructive
          icon="trash-outline"
          label="Delete account"
          onPress={() => router.push('/delete-account')}
        />
      </MenuGroup>
      <Text variant="caption" color="muted" align="center">
        Crypto is highly volatile and can lose all its value. Nothing in this app is investment advice.
      </Text>

      <CurrencySheet open={sheet === 'currency'} chosen={me.fiatCurrency} onClose={closeSheet} />
      <ConfirmSheet
        open={sheet === 'sign-out'}
        title="Sign out?"
        message={`Your wallets are not affected. Sign in with ${me.email} to come back.`}
        confirmLabel="Sign out"
        onConfirm={signOut}
        onClose={closeSheet}
      />
    </Page>
  );
}
