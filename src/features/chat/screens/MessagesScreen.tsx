import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Empty, Page, PagedList, TimeAgo } from '@/components';
import { Avatar } from '@/features/profiles';
import { colors, radius } from '@/theme';

import { summaryOf } from '../components/MessageRow';
import { PlaceRow } from '../components/PlaceRow';
import { showConversation, useConversations } from '../hooks/conversations';

export function MessagesScreen(): ReactNode {
  const conversations = useConversations();
  return (
    <Page title="Messages" scroll={false}>
      <PagedList
        query={conversations}
        items={conversations.items}
        keyExtractor={(conversation) => conversation.id}
        empty={
          <Empty
            icon="chatbubble-ellipses-outline"
            title="No messages yet"
            message="Open someone's profile and choose Message."
            action={{ label: 'Find people', onPress: () => router.push('/people') }}
          />
        }
        renderItem={({ item }) => {
          const { peer, lastMessage, unread } = item;
          return (
            <PlaceRow
              testID="conversation"
              picture={<Avatar person={peer} size={44} />}
              title={
                peer.displayName === peer.handle ? `@${peer.handle}` : `${peer.displayName} · @${peer.handle}`
              }
              detail={
                lastMessage
                  ? `${lastMessage.senderId === peer.id ? '' : 'You: '}${summaryOf(lastMessage)}`
                  : ''
              }
              isDetailStrong={unread}
              aside={
                <>
                  {lastMessage && <TimeAgo time={lastMessage.createdAt} />}
                  {unread && <View role="img" aria-label="Unread" testID="unread" style={styles.dot} />}
                </>
              }
              onPress={() => showConversation(item)}
            />
          );
        }}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.violet },
});
