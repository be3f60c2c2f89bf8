import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, TouchRow, useGutter } from '@/components';
import { colors, space } from '@/theme';

interface Props {
  readonly picture: ReactNode;
  readonly title: string;
  readonly detail: string;
  readonly isDetailStrong?: boolean;
  readonly aside: ReactNode;
  readonly onPress: () => void;
  readonly testID: string;
}

/** A channel or a conversation in a list. */
export function PlaceRow({ picture, title, detail, isDetailStrong, aside, ...press }: Props): ReactNode {
  return (
    <TouchRow {...press} style={[styles.row, { paddingHorizontal: useGutter() }]}>
      {picture}
      <View style={styles.words}>
        <Text variant="label" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="detail" color={isDetailStrong ? 'text' : 'muted'} numberOfLines={1}>
          {detail}
        </Text>
      </View>
      <View style={styles.aside}>{aside}</View>
    </TouchRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
  words: { flex: 1 },
  aside: { alignItems: 'flex-end', gap: space.xxs, maxWidth: '35%' },
});
