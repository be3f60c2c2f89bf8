import type { FeedItem } from '@core/api/posts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Rise, Text, Touch } from '@/components';
import { Avatar } from '@/features/profiles';
import { colors, radius, space } from '@/theme';

const FACES = 3;

interface Props {
  readonly waiting: readonly FeedItem[];
  readonly onPress: () => void;
}

/** Floats over the list, so that its arrival moves nothing. */
export function NewPostsPill({ waiting, onPress }: Props): ReactNode {
  const authors = [...new Map(waiting.map((item) => [item.authorId, item.author])).values()];
  return (
    <View aria-live="polite" style={styles.anchor}>
      {waiting.length > 0 && (
        <Rise>
          <Touch testID="new-posts" onPress={onPress} style={styles.pill}>
            <Icon name="arrow-up" size={16} />
            <View style={styles.faces}>
              {authors.slice(0, FACES).map((author) => (
                <View key={author.id} style={styles.face}>
                  <Avatar person={author} size={22} />
                </View>
              ))}
            </View>
            <Text variant="label">New posts</Text>
          </Touch>
        </Rise>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    top: space.xs,
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 44,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.violetFill,
    boxShadow: `0 6px 18px ${colors.page}`,
  },
  faces: { flexDirection: 'row', paddingLeft: space.xxs },
  face: { marginLeft: -space.xs, borderWidth: 2, borderColor: colors.violetFill, borderRadius: radius.pill },
});
