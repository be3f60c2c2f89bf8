import type { FeedItem, FeedScope } from '@core/api/posts';
import type { FlashListRef } from '@shopify/flash-list';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Empty, LastUpdated, Page, TabStrip, useGutter } from '@/components';
import { PeopleToFollow, useRefreshOnReturn } from '@/features/profiles';
import { ramps, space } from '@/theme';

import { FeedMasthead } from '../components/FeedMasthead';
import { ItemList } from '../components/ItemList';
import { NewPostsPill } from '../components/NewPostsPill';
import { chooseFeedScope, restartFeed, useFeed, useFeedScope } from '../hooks/feed';

const SCOPES = [
  { value: 'following', label: 'Following', testID: 'feed-following' },
  { value: 'everyone', label: 'Everyone', testID: 'feed-everyone' },
] as const;

const EMPTY: Record<FeedScope, ReactNode> = {
  following: (
    <>
      <Empty
        icon="people-outline"
        title="Follow people to see their takes"
        action={{ label: 'Find people', onPress: () => router.push('/people') }}
      />
      <PeopleToFollow />
    </>
  ),
  everyone: (
    <Empty
      icon="chatbubble-ellipses-outline"
      title="Nothing has been posted yet"
      message="Say what you think of a token, and see how it ages."
      action={{ label: 'Write a post', onPress: () => router.push('/compose') }}
    />
  ),
};

export function FeedScreen(): ReactNode {
  const scope = useFeedScope();
  const { query, waiting } = useFeed(scope);
  const list = useRef<FlashListRef<FeedItem>>(null);
  const inset = { paddingHorizontal: useGutter() };
  useRefreshOnReturn();

  function showNewest(): void {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    void restartFeed(scope);
  }

  /** Tapping the open list's own tab refreshes it, which a browser has no pull for. */
  function choose(chosen: FeedScope): void {
    if (chosen === scope) showNewest();
    else chooseFeedScope(chosen);
  }

  return (
    <Page scroll={false} backdrop={<LinearGradient colors={ramps.wash} style={styles.wash} />}>
      <FeedMasthead />
      <TabStrip label="Feed" options={SCOPES} value={scope} onChange={choose} style={inset} />
      <LastUpdated query={query} style={[styles.updated, inset]} />
      <View style={styles.body}>
        <ItemList
          key={scope}
          ref={list}
          testID="feed"
          query={query}
          empty={EMPTY[scope]}
          onRefresh={() => restartFeed(scope)}
        />
        <NewPostsPill waiting={waiting} onPress={showNewest} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  wash: { height: 200 },
  updated: { paddingTop: space.xs },
  body: { flex: 1 },
});
