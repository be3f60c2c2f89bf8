import type { Profile } from '@core/api/profiles';
import { router } from 'expo-router';
import { useState, type ComponentProps, type ReactNode } from 'react';

import { Empty, TabStrip, useGutter } from '@/components';
import { ItemList, useAuthorItems } from '@/features/posts';

import { useIsMe } from '../hooks/people';
import { refreshSocial } from '../social-cache';

const TABS = [
  { value: 'posts', label: 'Posts', testID: 'profile-posts' },
  { value: 'buys', label: 'Recent buys', testID: 'profile-buys' },
] as const;
type Tab = (typeof TABS)[number]['value'];

function emptyState(tab: Tab, profile: Profile, isMe: boolean): ComponentProps<typeof Empty> {
  const ownAction = (label: string, href: string) =>
    isMe ? { label, onPress: () => router.push(href) } : undefined;
  if (tab === 'posts') {
    return {
      icon: 'chatbubble-ellipses-outline',
      title: 'No posts yet',
      message: isMe ? 'Say what you think of a token, and see how it ages.' : 'Their takes will show here.',
      action: ownAction('New post', '/compose'),
    };
  }
  if (!profile.activityPublic) {
    return {
      icon: 'eye-off-outline',
      title: 'Buys are not shared',
      message: isMe ? 'Nobody can see what you buy.' : `@${profile.handle} keeps their activity private.`,
      action: ownAction('Change in Settings', '/settings'),
    };
  }
  return {
    icon: 'swap-horizontal-outline',
    title: 'No buys yet',
    message: 'A buy shows its token here, and never its amount.',
    action: ownAction('Browse tokens', '/trade'),
  };
}

/** A person's posts and buys, scrolling together with the card that is given as children. */
export function ProfileTimeline({
  profile,
  children,
}: {
  readonly profile: Profile;
  readonly children: ReactNode;
}): ReactNode {
  const [tab, setTab] = useState<Tab>('posts');
  const items = useAuthorItems(profile.id, tab);
  const isMe = useIsMe(profile.id);
  const gutter = useGutter();
  return (
    <ItemList
      query={items}
      onRefresh={() => refreshSocial()}
      header={
        <>
          {children}
          <TabStrip
            label="Activity"
            options={TABS}
            value={tab}
            onChange={setTab}
            style={{ paddingHorizontal: gutter }}
          />
        </>
      }
      empty={<Empty {...emptyState(tab, profile, isMe)} />}
    />
  );
}
