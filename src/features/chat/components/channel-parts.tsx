import type { Channel } from '@core/api/chat';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, Notice, Sheet, Text, TouchRow, useGutter } from '@/components';
import { Avatar, openProfile } from '@/features/profiles';
import { messageOf } from '@/integrations/api-failure';
import { useOnline } from '@/integrations/connection';
import { colors, radius, ramps, sizes, space } from '@/theme';

import { useJoinChannel, useLeaveChannel } from '../hooks/channels';
import { useHistory } from '../hooks/thread';
import { summaryOf } from './MessageRow';

export function membersOf({ memberCount }: Channel): string {
  return memberCount === 1 ? '1 member' : `${memberCount} members`;
}

export function ChannelMark(): ReactNode {
  return (
    <LinearGradient colors={ramps.banner} style={styles.mark}>
      <Icon name="megaphone-outline" size={20} color="lavender" />
    </LinearGradient>
  );
}

export function ChannelAbout({
  channel,
  onLeaveScreen,
}: {
  readonly channel: Channel;
  readonly onLeaveScreen?: () => void;
}): ReactNode {
  const { description, owner } = channel;
  return (
    <>
      {description ? <Text color="secondary">{description}</Text> : null}
      <TouchRow
        role="link"
        onPress={() => {
          onLeaveScreen?.();
          openProfile(owner.id);
        }}
        style={styles.line}
      >
        <Avatar person={owner} size={32} />
        <Text variant="detail" color="secondary" style={styles.grow}>
          Run by <Text variant="label">@{owner.handle}</Text>
        </Text>
      </TouchRow>
    </>
  );
}

export function JoinButton({ channelId }: { readonly channelId: string }): ReactNode {
  const joining = useJoinChannel(channelId);
  const isOnline = useOnline();
  return (
    <>
      {joining.error && <Notice tone="error" message={messageOf(joining.error)} />}
      <Button
        label="Join"
        testID="join"
        busy={joining.isPending}
        disabled={!isOnline}
        onPress={() => joining.mutate()}
      />
    </>
  );
}

interface SheetProps {
  readonly channel: Channel;
  readonly open: boolean;
  readonly onClose: () => void;
}

export function ChannelSheet({ channel, open, onClose }: SheetProps): ReactNode {
  const leaving = useLeaveChannel(channel);
  const isOnline = useOnline();
  return (
    <Sheet open={open} onClose={onClose} title={channel.name}>
      <ChannelAbout channel={channel} onLeaveScreen={onClose} />
      {leaving.error && <Notice tone="error" message={messageOf(leaving.error)} />}
      {channel.role === 'member' && (
        <Button
          label="Leave"
          variant="outline"
          testID="leave"
          busy={leaving.isPending}
          disabled={!isOnline}
          onPress={() => leaving.mutate(undefined, { onSuccess: onClose })}
        />
      )}
    </Sheet>
  );
}

/** The owner's latest update, above the chat. */
export function PinnedUpdate({
  channelId,
  onPress,
}: {
  readonly channelId: string;
  readonly onPress: () => void;
}): ReactNode {
  const latest = useHistory({ kind: 'update', placeId: channelId }).items.find((update) => !update.hidden);
  const gutter = useGutter();
  if (!latest) return null;
  return (
    <TouchRow
      testID="pinned-update"
      onPress={onPress}
      style={[styles.line, styles.pinned, { paddingHorizontal: gutter }]}
    >
      <Icon name="pin" size={18} color="lavender" />
      <View style={styles.grow}>
        <Text variant="overline" color="lavender">
          Latest update
        </Text>
        <Text variant="detail" numberOfLines={2}>
          {summaryOf(latest)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color="muted" />
    </TouchRow>
  );
}

const styles = StyleSheet.create({
  mark: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: sizes.touch },
  grow: { flex: 1 },
  pinned: { paddingVertical: space.xs, backgroundColor: colors.group },
});
