import type { Post } from '@core/api/posts';
import { splitMentions } from '@core/post-rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components';
import { openProfile } from '@/features/profiles';

/** Only the handles that the server names are links. Nothing else in a post is, `$TICKER` included. */
export function PostText({ post }: { readonly post: Pick<Post, 'text' | 'mentions'> }): ReactNode {
  const runs = post.mentions.length > 0 ? splitMentions(post.text) : [{ text: post.text, handle: null }];
  return (
    <Text testID="post-text" style={styles.text}>
      {runs.map(({ text, handle }, index) => {
        const mention = post.mentions.find((candidate) => candidate.handle === handle);
        if (!mention) return text;
        return (
          <Text key={index} role="link" color="lavender" onPress={() => openProfile(mention.userId)}>
            {text}
          </Text>
        );
      })}
    </Text>
  );
}

// Piled-up accents would otherwise draw over the rows above and below.
const styles = StyleSheet.create({ text: { overflow: 'hidden' } });
