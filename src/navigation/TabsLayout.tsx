import { router } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { Button, Empty, InTabs, Page } from '@/components';
import { useMe } from '@/features/account';
import { useUnreadCount } from '@/features/chat';

import { Gate, useStanding } from './guard';
import { TabCapsule } from './TabCapsule';

function Bar({ state, navigation }: BottomTabBarProps): ReactNode {
  const unread = useUnreadCount();
  return (
    <TabCapsule
      current={state.routes[state.index]?.name}
      unread={{ messages: unread }}
      onSelect={(name) => {
        const target = state.routes.find((route) => route.name === name)?.key;
        if (target) navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
        navigation.navigate(name);
      }}
    />
  );
}

function Suspended(): ReactNode {
  return (
    <Page contentStyle={{ justifyContent: 'center' }}>
      <Empty
        icon="pause-circle-outline"
        title="Your account is suspended"
        message="You cannot swap, post or send messages. Your funds are still yours: you can withdraw them or export your keys."
      />
      <Button label="Open Wallet" onPress={() => router.push('/wallet')} />
      <Button label="Settings" variant="outline" onPress={() => router.push('/settings')} />
    </Page>
  );
}

export function TabsLayout(): ReactNode {
  const isSuspended = useMe().data?.status === 'suspended';
  const isMember = useStanding() === 'member';
  if (isSuspended) return <Suspended />;
  return (
    <InTabs value>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => <Gate route={route.name}>{children}</Gate>}
        tabBar={(props) => isMember && <Bar {...props} />}
      />
    </InTabs>
  );
}
