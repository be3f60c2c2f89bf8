import type { Buy, FeedItem, Post } from '@core/api/posts';
import { describePosition, type AuthorPosition } from '@core/post-rules';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, TimeAgo, TouchRow, useGutter, type IconName } from '@/components';
import { Avatar, openProfile, SampleTag } from '@/features/profiles';
import { colors, radius, sizes, space, type ColorName } from '@/theme';

import { AgedToken, type Market } from './AgedToken';
import { PostText } from './PostText';
import { StanceTag } from './stances';

const AVATAR = 40;

interface Props {
  readonly item: FeedItem;
  readonly market: Market;
  readonly isOwn: boolean;
  readonly onMenu: (post: Post) => void;
}

export const ItemRow = memo(function ItemRow({ item, market, isOwn, onMenu }: Props): ReactNode {
  const { author } = item;
  const gutter = useGutter();
  return (
    <View role="article" testID={item.kind} style={[styles.row, { marginHorizontal: gutter }]}>
      <View style={styles.head}>
        <TouchRow role="link" testID="author" onPress={() => openProfile(author.id)} style={styles.author}>
          <Avatar person={author} size={AVATAR} />
          <View style={styles.names}>
            <View style={styles.line}>
              <Text variant="label" numberOfLines={1} style={styles.shrink}>
                {author.displayName}
              </Text>
              {author.isSample && <SampleTag />}
            </View>
            <View style={styles.line}>
              <Text variant="caption" color="muted" numberOfLines={1} style={styles.shrink}>
                @{author.handle}
              </Text>
              <Text aria-hidden variant="caption" color="muted">
                ·
              </Text>
              <TimeAgo time={item.createdAt} />
            </View>
          </View>
        </TouchRow>
        {item.kind === 'post' && (isOwn || !item.hidden) && (
          <TouchRow
            aria-label={`Options for this post by @${author.handle}`}
            testID="post-menu"
            onPress={() => onMenu(item)}
            style={styles.menu}
          >
            <Icon name="ellipsis-horizontal" size={18} color="muted" />
          </TouchRow>
        )}
      </View>
      {item.kind === 'post' ? (
        <PostBody post={item} market={market} isOwn={isOwn} />
      ) : (
        <BuyBody buy={item} market={market} />
      )}
    </View>
  );
});

function Remark({
  icon,
  color,
  text,
  testID,
}: {
  icon: IconName;
  color: ColorName;
  text: string;
  testID: string;
}): ReactNode {
  return (
    <View style={[styles.line, styles.shrink]}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" color={color} testID={testID} style={styles.shrink}>
        {text}
      </Text>
    </View>
  );
}

function positionLook(position: AuthorPosition | null): { icon: IconName; color: ColorName } {
  if (!position) return { icon: 'eye-off-outline', color: 'muted' };
  if (position.since) return { icon: 'exit-outline', color: 'caution' };
  return position.held
    ? { icon: 'checkmark-circle-outline', color: 'secondary' }
    : { icon: 'ellipse-outline', color: 'muted' };
}

function PostBody({ post, market, isOwn }: { post: Post; market: Market; isOwn: boolean }): ReactNode {
  if (post.hidden) {
    return (
      <>
        {isOwn && <PostText post={post} />}
        <Remark
          icon="shield-outline"
          color="muted"
          testID="removed"
          text={isOwn ? 'Removed by a moderator. Only you can read it.' : 'Removed'}
        />
      </>
    );
  }
  return (
    <>
      <PostText post={post} />
      {post.token && <AgedToken item={post} token={post.token} market={market} />}
      {(post.stance ?? post.token) && (
        <View style={styles.remarks}>
          {post.stance && <StanceTag stance={post.stance} />}
          {post.token && (
            <Remark
              {...positionLook(post.position)}
              testID="position"
              text={describePosition(post.position)}
            />
          )}
        </View>
      )}
    </>
  );
}

function BuyBody({ buy, market }: { buy: Buy; market: Market }): ReactNode {
  return (
    <>
      <View style={styles.line}>
        <Icon name="swap-horizontal" size={16} color="gain" />
        <Text color="secondary" style={styles.shrink}>
          bought{' '}
          {buy.token ? <Text variant="label">{buy.token.symbol}</Text> : 'a token that is no longer listed'}
        </Text>
      </View>
      {buy.token && <AgedToken item={buy} token={buy.token} market={market} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: space.xs,
    paddingTop: space.sm,
    paddingBottom: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
  head: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  author: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.touch,
    borderRadius: radius.sm,
  },
  names: { flexShrink: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrink: { flexShrink: 1 },
  menu: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -space.sm,
    borderRadius: radius.pill,
  },
  remarks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
    rowGap: space.xxs,
  },
});
