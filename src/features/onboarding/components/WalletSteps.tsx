import type { Me, Wallets } from '@core/api/account';
import { CHAIN_FAMILIES, type ChainFamily } from '@core/networks';
import { type ReactNode, useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Address, Button, Text } from '@/components';
import { useMeMutation } from '@/features/account';
import { api } from '@/integrations/api';
import { deviceKey } from '@/integrations/device-key';
import { resumePendingLink } from '@/navigation/pending-link';
import { colors, radius, space } from '@/theme';

import { Step, StepButton, StepFailure } from './Step';

const WALLET_NAMES: Record<ChainFamily, string> = { solana: 'Solana', evm: 'Ethereum, Base and BNB Chain' };

/** Starts by itself. The server call is safe to repeat, so a retry or a restart finds the same wallets. */
export function WalletSetupStep(): ReactNode {
  const { mutate: create, error } = useMeMutation(() =>
    api.post<Me>('/me/wallets', { devicePublicKey: deviceKey().publicKey }),
  );
  useEffect(() => create(), [create]);
  if (error) {
    return (
      <Step title="No wallets yet" lead="Everything that you have entered is saved.">
        <StepFailure error={error} />
        <StepButton label="Try again" onPress={() => create()} />
      </Step>
    );
  }
  return (
    <Step title="Making your wallets" lead="The wallet provider creates the keys. This app never sees them.">
      <ActivityIndicator
        aria-label="Making your wallets"
        size="large"
        color={colors.violetFill}
        style={styles.wait}
      />
    </Step>
  );
}

export function WalletsReadyStep({
  wallets,
  regionAllowed,
}: Pick<Me, 'regionAllowed'> & { wallets: Wallets }): ReactNode {
  return (
    <Step
      title="Your wallets are ready"
      lead="Nothing leaves them without your approval. Export their keys any time."
    >
      {CHAIN_FAMILIES.map((family) => (
        <View key={family} style={styles.wallet}>
          <Text variant="overline" color="inkMuted">
            {WALLET_NAMES[family]}
          </Text>
          <Address
            whole
            on="card"
            address={wallets[family]}
            label={`${WALLET_NAMES[family]} address`}
            testID={`address-${family}`}
          />
        </View>
      ))}
      {!regionAllowed && (
        <Text variant="detail" color="inkError">
          Trading and deposits are not available in your region. You can still post, chat, withdraw and export
          your keys.
        </Text>
      )}
      <Button label="Continue" testID="continue" onPress={resumePendingLink} />
    </Step>
  );
}

const styles = StyleSheet.create({
  wait: { paddingVertical: space.giant },
  wallet: {
    paddingTop: space.sm,
    paddingBottom: space.xxs,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.lavender,
    borderRadius: radius.md,
    backgroundColor: colors.cardField,
  },
});
