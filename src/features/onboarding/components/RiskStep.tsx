import type { Me } from '@core/api/account';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, Text } from '@/components';
import { useMeMutation } from '@/features/account';
import { api } from '@/integrations/api';
import { radius, ramps, space } from '@/theme';

import { Step, StepButton, StepFailure } from './Step';

const RISKS: readonly { icon: IconName; title: string; detail: string }[] = [
  {
    icon: 'trending-down',
    title: 'Crypto is highly volatile',
    detail: 'A token can lose all of its value, and fast. Trade only what you can afford to lose.',
  },
  {
    icon: 'chatbubbles-outline',
    title: 'Nothing here is investment advice',
    detail: 'Posts are opinions, and their authors may hold the token that they praise.',
  },
  {
    icon: 'lock-closed-outline',
    title: 'Transactions are final',
    detail: 'The wallets are your own. Nobody can undo a swap or a withdrawal, not even us.',
  },
];

export function RiskStep(): ReactNode {
  const accept = useMeMutation(() => api.put<Me>('/me/risk-notice'));
  return (
    <Step title="Know the risks">
      {RISKS.map(({ icon, title, detail }) => (
        <View key={title} style={styles.risk}>
          <View style={styles.tile}>
            <Icon name={icon} size={20} color="violetFill" />
          </View>
          <View style={styles.words}>
            <Text variant="label" color="ink">
              {title}
            </Text>
            <Text variant="detail" color="inkMuted">
              {detail}
            </Text>
          </View>
        </View>
      ))}
      <StepFailure error={accept.error} />
      <StepButton
        label="I understand"
        testID="risk-accept"
        busy={accept.isPending}
        onPress={() => accept.mutate()}
      />
    </Step>
  );
}

const styles = StyleSheet.create({
  risk: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  tile: { padding: 10, borderRadius: radius.sm, backgroundColor: ramps.welcome[3] },
  words: { flex: 1 },
});
