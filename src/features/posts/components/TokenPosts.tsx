import type { Token } from '@core/api/token';
import { STANCE_LABELS, STANCES } from '@core/post-rules';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Chips, Empty, Text, useGutter, type Choice } from '@/components';
import { refreshSocial } from '@/features/profiles';
import { useOnline } from '@/integrations/connection';
import { space } from '@/theme';

import { useTokenPosts, type TokenFilter } from '../hooks/items';
import { ItemList } from './ItemList';
import { WeekSplit } from './WeekSplit';

const UNFILTERED: TokenFilter = {};
const FILTERS: readonly Choice<TokenFilter>[] = [
  { value: UNFILTERED, label: 'All' },
  { value: { scope: 'following' }, label: 'Following' },
  ...STANCES.map((stance) => ({ value: { stance }, label: STANCE_LABELS[stance] })),
];

interface Props {
  readonly token: Pick<Token, 'id' | 'symbol'>;
  /** Scrolls with the posts, above them. */
  readonly header?: ReactNode;
  readonly onRefresh?: () => unknown;
}

/** The posts about a token, as a screen's one scrolling list. */
export function TokenPosts({ token, header, onRefresh }: Props): ReactNode {
  const [filter, setFilter] = useState(UNFILTERED);
  const posts = useTokenPosts(token.id, filter);
  const isOnline = useOnline();
  const inset = { paddingHorizontal: useGutter() };
  const controls = (
    <View style={styles.controls}>
      <View style={inset}>
        <View style={styles.heading}>
          <Text role="heading" aria-level={2} variant="heading">
            Posts
          </Text>
          <Button
            size="compact"
            variant="link"
            icon="create-outline"
            label="Post your view"
            testID="compose"
            disabled={!isOnline}
            onPress={() => router.push({ pathname: '/compose', params: { token: token.id } })}
            style={styles.compose}
          />
        </View>
        <WeekSplit tokenId={token.id} />
      </View>
      <Chips
        scroll
        label="Filter posts"
        options={FILTERS}
        value={filter}
        onChange={setFilter}
        style={inset}
      />
    </View>
  );
  return (
    <ItemList
      query={posts}
      testID="token-posts"
      onRefresh={() => Promise.all([onRefresh?.(), refreshSocial()])}
      header={
        <>
          {header}
          {controls}
        </>
      }
      empty={
        <Empty
          icon="chatbubble-ellipses-outline"
          {...(filter === UNFILTERED
            ? { title: `No posts about ${token.symbol} yet`, message: 'Be the first to say what you think.' }
            : {
                title: 'No posts match',
                action: { label: 'Show all posts', onPress: () => setFilter(UNFILTERED) },
              })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.xs, paddingTop: space.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  compose: { marginRight: -space.sm },
});
