import type { Message } from '@core/api/chat';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTouch, momentOf, Text, Touch } from '@/components';
import { PostText } from '@/features/posts';
import { Avatar, openProfile } from '@/features/profiles';
import { colors, radius, space } from '@/theme';

import { TokenCard } from './TokenCard';

/** One line that stands for a message in a list. */
export function summaryOf(message: Message): string {
  return message.hidden ? 'Removed' : message.text || 'Shared a token';
}

interface Props {
  readonly message: Message;
  readonly isOwn: boolean;
  /** Left out when there is nothing to do with the message. */
  readonly onOptions: ((message: Message) => void) | undefined;
}

export const MessageRow = memo(function MessageRow({ message, isOwn, onOptions }: Props): ReactNode {
  const { sender, hidden, text, tokenId } = message;
  const isNamed = !isOwn && message.kind !== 'dm';
  return (
    <View testID="message" style={[styles.row, isOwn && styles.ownRow]}>
      {isNamed && (
        <Touch
          role="link"
          aria-label={`Profile of @${sender.handle}`}
          onPress={() => openProfile(sender.id)}
          style={styles.avatar}
        >
          <Avatar person={sender} size={32} />
        </Touch>
      )}
      <View style={[styles.bubble, isOwn && styles.ownBubble, hidden && styles.removedBubble]}>
        {/* The handle, because anyone can take the owner's display name. */}
        {isNamed && (
          <Text variant="caption" color="lavender" numberOfLines={1}>
            @{sender.handle}
          </Text>
        )}
        {hidden && <Text color="secondary">Removed</Text>}
        {text ? <PostText post={message} /> : null}
        {tokenId && <TokenCard tokenId={tokenId} />}
        <Text variant="caption" color={isOwn ? 'secondary' : 'muted'} align="right">
          {momentOf(message.createdAt)}
        </Text>
      </View>
      {onOptions && !hidden && (
        <IconTouch
          icon="ellipsis-horizontal"
          label="Message options"
          color="muted"
          size={18}
          onPress={() => onOptions(message)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', paddingVertical: space.xxs },
  ownRow: { flexDirection: 'row-reverse' },
  avatar: { width: 44, height: 44, justifyContent: 'flex-end' },
  bubble: {
    flexShrink: 1,
    maxWidth: '85%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
  ownBubble: { backgroundColor: colors.violetTint },
  removedBubble: { borderWidth: 1, borderColor: colors.hairline, backgroundColor: 'transparent' },
});
