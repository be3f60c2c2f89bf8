import { router, type Href } from 'expo-router';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { IconTouch } from '../controls/Button';
import { Text } from '../text/Text';
import { InTabs, useGutter } from './page-metrics';

/** Goes back, or to `fallback` when a link opened this screen and there is nothing behind it. */
export function goBack(fallback: Href = '/feed'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export interface HeaderProps {
  /** Text, or a row of your own. */
  readonly title?: ReactNode;
  /** Where Back leads with no history, or what it does instead. Tabs have no Back. */
  readonly back?: Href | (() => void) | false | undefined;
  readonly actions?: ReactNode;
}

export function Header({ title, back, actions }: HeaderProps): ReactNode {
  const isTab = use(InTabs);
  const gutter = useGutter();
  const hasBack = !isTab && back !== false;
  // An icon's target is wider than its glyph, so it reaches into the gutter to line up with the content.
  const iconInset = Math.max(gutter - 14, 0);
  return (
    <View style={[styles.header, { paddingLeft: hasBack ? iconInset : gutter, paddingRight: iconInset }]}>
      {hasBack && (
        <IconTouch
          icon="arrow-back"
          label="Back"
          testID="back"
          onPress={typeof back === 'function' ? back : () => goBack(back)}
        />
      )}
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text
            role="heading"
            variant={isTab ? 'title' : 'heading'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56 },
  title: { flex: 1, paddingRight: space.xs },
});
