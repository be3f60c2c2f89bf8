import type { Channel } from '@core/api/chat';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import {
  Empty,
  IconTouch,
  Page,
  TabStrip,
  Text,
  useGutter,
  useKeyboardOpen,
  type Choice,
} from '@/components';

import { ChannelAbout, ChannelSheet, JoinButton, membersOf, PinnedUpdate } from '../components/channel-parts';
import { Composer } from '../components/Composer';
import { MessageList } from '../components/MessageList';
import { isGone, PlaceFallback } from '../components/PlaceFallback';
import { useChannel } from '../hooks/channels';
import { useHistory } from '../hooks/thread';

type Stream = 'chat' | 'update';

const STREAMS: readonly Choice<Stream>[] = [
  { value: 'chat', label: 'Chat' },
  { value: 'update', label: 'Updates' },
];

const EMPTY = {
  chat: { icon: 'chatbubbles-outline', title: 'No messages yet', message: 'Say hello to the channel.' },
  update: {
    icon: 'pin-outline',
    title: 'No updates yet',
    message: "The owner's latest update is pinned above the chat.",
  },
} as const;

export function ChannelScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useChannel(id);
  const channel = query.data;
  if (!channel || isGone(query.error)) return <PlaceFallback place="channel" query={query} />;
  if (channel.role) return <MemberView key={channel.id} channel={channel} />;
  return (
    <Page title="Channel" back="/channels" footer={<JoinButton channelId={channel.id} />}>
      <Text role="heading" aria-level={2} variant="title">
        {channel.name}
      </Text>
      <ChannelAbout channel={channel} />
      <Empty
        icon="people-outline"
        title={membersOf(channel)}
        message="Join to read the updates and take part in the chat."
      />
    </Page>
  );
}

function MemberView({ channel }: { readonly channel: Channel }): ReactNode {
  const [kind, setKind] = useState<Stream>('chat');
  const [isAboutOpen, setAboutOpen] = useState(false);
  const gutter = useGutter();
  const isTyping = useKeyboardOpen();
  const thread = { kind, placeId: channel.id };
  const history = useHistory(thread);
  const isOwner = channel.role === 'owner';
  return (
    <Page
      dense
      scroll={false}
      back="/channels"
      title={
        <>
          <Text role="heading" variant="heading" numberOfLines={1}>
            {channel.name}
          </Text>
          <Text variant="caption" color="muted">
            {membersOf(channel)}
          </Text>
        </>
      }
      actions={
        <IconTouch
          icon="information-circle-outline"
          label="About this channel"
          onPress={() => setAboutOpen(true)}
        />
      }
      footer={
        kind === 'chat' || isOwner ? (
          <Composer key={kind} thread={thread} label={kind === 'chat' ? 'Message' : 'Post an update'} />
        ) : (
          <Text variant="detail" color="muted" align="center">
            Only @{channel.owner.handle} posts updates.
          </Text>
        )
      }
    >
      <TabStrip
        label="Streams"
        options={STREAMS}
        value={kind}
        onChange={setKind}
        style={{ paddingHorizontal: gutter }}
      />
      {kind === 'chat' && !isTyping && (
        <PinnedUpdate channelId={channel.id} onPress={() => setKind('update')} />
      )}
      <MessageList key={kind} history={history} canDelete={isOwner} empty={<Empty {...EMPTY[kind]} />} />
      <ChannelSheet channel={channel} open={isAboutOpen} onClose={() => setAboutOpen(false)} />
    </Page>
  );
}
