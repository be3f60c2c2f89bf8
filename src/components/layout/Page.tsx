import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, space, type ColorName } from '@/theme';

import { Header, type HeaderProps } from './Header';
import { KeyboardFrame, useKeyboardOpen } from './keyboard';
import { useBottomClearance, useGutter, useScrollReport } from './page-metrics';
import { usePullToRefresh } from './pull-to-refresh';

interface Props extends HeaderProps {
  readonly children?: ReactNode;
  /** Pinned at the foot, above the keyboard. */
  readonly footer?: ReactNode;
  /** False gives the children the whole body, unpadded, for a list that scrolls by itself. */
  readonly scroll?: boolean;
  readonly dense?: boolean;
  /** Ignores touches, as between the slide and the signature sheet. */
  readonly isLocked?: boolean;
  readonly background?: ColorName;
  /** Drawn behind everything, edge to edge. */
  readonly backdrop?: ReactNode;
  readonly onRefresh?: () => unknown;
  readonly contentStyle?: StyleProp<ViewStyle>;
  readonly testID?: string;
}

/** A screen: safe areas, a header if it has a title, a scrolling body with blocks 16 apart, and a footer. */
export function Page({
  title,
  back,
  actions,
  children,
  footer,
  scroll = true,
  dense,
  isLocked,
  background = 'page',
  backdrop,
  onRefresh,
  contentStyle,
  testID,
}: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  const gutter = useGutter(dense);
  const clearance = useBottomClearance();
  const isTyping = useKeyboardOpen();
  const onScroll = useScrollReport();
  const refreshControl = usePullToRefresh(onRefresh);
  const padding = { paddingHorizontal: gutter, paddingBottom: footer ? space.md : clearance };

  return (
    <View
      testID={testID}
      style={[styles.fill, { backgroundColor: colors[background] }]}
      pointerEvents={isLocked ? 'none' : 'auto'}
    >
      {backdrop ? <View style={styles.backdrop}>{backdrop}</View> : null}
      <KeyboardFrame style={[styles.column, { paddingTop: top }]}>
        {title !== undefined && <Header title={title} back={back} actions={actions} />}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            scrollEventThrottle={32}
            onScroll={onScroll}
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, padding, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? (
          <View
            style={[
              styles.footer,
              { paddingHorizontal: gutter, paddingBottom: isTyping ? space.xs : clearance },
            ]}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  column: { flex: 1, width: '100%', maxWidth: sizes.content, alignSelf: 'center' },
  content: { flexGrow: 1, gap: space.md, paddingTop: space.xs },
  footer: { gap: space.xs, paddingTop: space.xs },
});
