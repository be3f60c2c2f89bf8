import type { Conversation } from '@core/api/chat';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Empty, Page, Text, Touch } from '@/components';
import { Avatar, openProfile } from '@/features/profiles';
import { sizes, space } from '@/theme';

import { Composer } from '../components/Composer';
import { MessageList } from '../components/MessageList';
import { isGone, PlaceFallback } from '../components/PlaceFallback';
import { useConversation, useReadMark } from '../hooks/conversations';
import { useHistory, type Thread } from '../hooks/thread';

export function ConversationScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useConversation(id);
  if (!query.data || isGone(query.error)) return <PlaceFallback place="conversation" query={query} />;
  return <OpenConversation key={id} conversation={query.data} />;
}

function OpenConversation({
  conversation: { id, peer },
}: {
  readonly conversation: Conversation;
}): ReactNode {
  const thread: Thread = { kind: 'dm', placeId: id };
  const history = useHistory(thread);
  useReadMark(
    id,
    history.items.find((message) => message.senderId === peer.id),
  );
  return (
    <Page
      dense
      scroll={false}
      back="/messages"
      title={
        <Touch role="link" onPress={() => openProfile(peer.id)} style={styles.peer}>
          <Avatar person={peer} size={36} />
          <View style={styles.names}>
            <Text role="heading" variant="label" numberOfLines={1}>
              {peer.displayName}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              @{peer.handle}
            </Text>
          </View>
        </Touch>
      }
      footer={<Composer thread={thread} label="Message" />}
    >
      <MessageList
        history={history}
        empty={
          <Empty
            icon="chatbubble-ellipses-outline"
            title="No messages yet"
            message="Say hello, or share a token. Never send anyone your keys or a code."
          />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  peer: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: sizes.touch },
  names: { flex: 1 },
});
