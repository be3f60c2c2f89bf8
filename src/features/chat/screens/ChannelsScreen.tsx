import type { ChannelsQuery } from '@core/api/chat';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Empty, IconTouch, Page, PagedList, TabStrip, Text, useGutter, type Choice } from '@/components';

import { ChannelMark, membersOf } from '../components/channel-parts';
import { NewChannelSheet } from '../components/NewChannelSheet';
import { PlaceRow } from '../components/PlaceRow';
import { useChannels } from '../hooks/channels';

type Scope = ChannelsQuery['scope'];

const SCOPES: readonly Choice<Scope>[] = [
  { value: 'joined', label: 'Joined' },
  { value: 'discover', label: 'Discover' },
];

export function ChannelsScreen(): ReactNode {
  const [scope, setScope] = useState<Scope>('joined');
  const [isCreating, setCreating] = useState(false);
  const channels = useChannels(scope);
  const gutter = useGutter();
  const create = { label: 'Create channel', onPress: () => setCreating(true) };
  const empty = {
    joined: {
      title: 'No channels yet',
      message: "Join one to read its owner's updates and chat with its members.",
      action: { label: 'Discover channels', onPress: () => setScope('discover') },
    },
    discover: { title: 'Nothing new to join', message: 'Start a channel of your own.', action: create },
  };
  return (
    <Page
      title="Channels"
      scroll={false}
      actions={<IconTouch icon="add" size={26} testID="new-channel" {...create} />}
    >
      <TabStrip
        label="Channels"
        options={SCOPES}
        value={scope}
        onChange={setScope}
        style={{ paddingHorizontal: gutter }}
      />
      <PagedList
        key={scope}
        query={channels}
        items={channels.items}
        keyExtractor={(channel) => channel.id}
        empty={<Empty icon="megaphone-outline" {...empty[scope]} />}
        renderItem={({ item }) => (
          <PlaceRow
            testID="channel"
            picture={<ChannelMark />}
            title={item.name}
            detail={item.description || `Run by @${item.owner.handle}`}
            aside={
              <>
                <Text variant="caption" color="muted">
                  {membersOf(item)}
                </Text>
                {item.role === 'owner' && (
                  <Text variant="caption" color="lavender">
                    Owner
                  </Text>
                )}
              </>
            }
            onPress={() => router.push(`/channel/${item.id}`)}
          />
        )}
      />
      <NewChannelSheet open={isCreating} onClose={() => setCreating(false)} />
    </Page>
  );
}
