import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field, IconTouch, Text } from '@/components';
import { TokenPicker } from '@/features/tokens';
import { colors, radius, sizes, space } from '@/theme';

import { useComposition, type Composition, type Thread } from '../hooks/thread';
import { composerBehaviour } from './composer-keys';
import { TokenCard } from './TokenCard';

const HINTS: Partial<Record<Composition['state'], string>> = {
  offline: 'You are offline, so messages cannot be sent.',
  connecting: 'Connecting…',
};

/** Give it a `key` for each thread: it holds that thread's draft. */
export function Composer({ thread, label }: { readonly thread: Thread; readonly label: string }): ReactNode {
  const { draft, setText, setToken, state, problem, send } = useComposition(thread);
  const [isPicking, setPicking] = useState(false);
  const behaviour = composerBehaviour(send);
  const notice = problem ?? HINTS[state];
  return (
    <View style={styles.composer}>
      {notice ? (
        <Text
          role={problem ? 'alert' : undefined}
          variant="caption"
          color={problem ? 'loss' : 'secondary'}
          testID="composer-notice"
        >
          {notice}
        </Text>
      ) : null}
      {draft.tokenId && (
        <View style={styles.row}>
          <View style={styles.shrink}>
            <TokenCard tokenId={draft.tokenId} />
          </View>
          <IconTouch
            icon="close"
            label="Remove token"
            color="secondary"
            size={18}
            onPress={() => setToken(null)}
          />
        </View>
      )}
      <View style={styles.row}>
        <View style={styles.grow}>
          <Field
            hideLabel
            multiline
            label={label}
            placeholder={label}
            testID="message-text"
            value={draft.text}
            onChangeText={setText}
            {...behaviour}
            style={[styles.input, behaviour.style]}
            trailing={
              <IconTouch
                icon="pricetag-outline"
                label="Add a token"
                color="lavender"
                size={20}
                onPress={() => setPicking(true)}
                style={styles.attach}
              />
            }
          />
        </View>
        <IconTouch
          icon="arrow-up"
          label="Send"
          testID="send"
          aria-busy={state === 'sending'}
          disabled={state !== 'ready'}
          onPress={send}
          style={styles.send}
        />
      </View>
      <TokenPicker
        visible={isPicking}
        title="Share a token"
        onSelect={(token) => setToken(token.id)}
        onClose={() => setPicking(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: space.xxs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  input: { minHeight: sizes.touch, maxHeight: 132 },
  attach: { alignSelf: 'flex-end', marginRight: -space.md },
  send: { borderRadius: radius.pill, backgroundColor: colors.violetFill },
});
