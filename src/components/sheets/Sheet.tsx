import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, sizes, space } from '@/theme';

import { IconTouch } from '../controls/Button';
import { useGutter } from '../layout/page-metrics';
import { Text } from '../text/Text';
import { useDismissKey } from './dismiss-key';

const MOTION = { duration: 220, easing: Easing.out(Easing.cubic) };
const TALL = ['92%'];

export interface SheetProps {
  readonly open: boolean;
  /** The user dismissed it. */
  readonly onClose: () => void;
  readonly title: string;
  /** Nearly the whole screen, unpadded, for a `BottomSheetFlatList`. Otherwise it fits its content. */
  readonly tall?: boolean;
  readonly children?: ReactNode;
  readonly testID?: string;
}

const Scrim = (props: BottomSheetBackdropProps): ReactNode => (
  <BottomSheetBackdrop
    {...props}
    accessible={false}
    opacity={0.72}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
  />
);
const Panel = ({ style }: BottomSheetBackgroundProps): ReactNode => <View style={[style, styles.panel]} />;
const Grip = (): ReactNode => <View style={styles.grip} />;

/** A bottom sheet. Its content is drawn at the root, outside the screen's navigation context. */
export function Sheet({ open, onClose, title, tall, children, testID }: SheetProps): ReactNode {
  const modal = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const gutter = useGutter();

  // The modal is told to open only when closed and to close only when open: any other call jams it.
  const [phase, setPhase] = useState<'closed' | 'opening' | 'open' | 'closing'>('closed');
  if (open && phase === 'closed') setPhase('opening');
  if (!open && phase === 'open') setPhase('closing');
  useEffect(() => {
    if (phase === 'opening') {
      Keyboard.dismiss();
      modal.current?.present();
    }
    if (phase === 'closing') modal.current?.dismiss();
  }, [phase]);
  useDismissKey(open, onClose);

  // The modal reports a dismissal to the handler that it held when it began to close.
  const reportDismissal = useRef(onClose);
  useEffect(() => {
    reportDismissal.current = open && phase !== 'closing' ? onClose : () => undefined;
  });

  // It leaves showing what it last held, though its owner has already dropped the data.
  const [shown, setShown] = useState({ title, children });
  if (open && (shown.children !== children || shown.title !== title)) setShown({ title, children });

  const dialog = { role: 'dialog', 'aria-modal': true, 'aria-label': shown.title, testID } as const;
  const heading = (
    <View style={[styles.heading, tall && { paddingHorizontal: gutter }]}>
      <Text role="heading" aria-level={2} variant="heading" style={styles.fill}>
        {shown.title}
      </Text>
      <IconTouch icon="close" label="Close" color="secondary" onPress={onClose} style={styles.close} />
    </View>
  );

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      animationConfigs={MOTION}
      topInset={insets.top + space.xs}
      enableDynamicSizing={!tall}
      {...(tall && { snapPoints: TALL })}
      backdropComponent={Scrim}
      backgroundComponent={Panel}
      handleComponent={Grip}
      style={{ marginHorizontal: Math.max(0, (width - sizes.content) / 2) }}
      onChange={(index) => setPhase((now) => (index >= 0 && now === 'opening' ? 'open' : now))}
      onDismiss={() => {
        setPhase('closed');
        reportDismissal.current();
      }}
    >
      {tall ? (
        <View {...dialog} style={[styles.fill, { paddingBottom: insets.bottom }]}>
          {heading}
          {shown.children}
        </View>
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            {...dialog}
            style={[styles.content, { paddingHorizontal: gutter, paddingBottom: insets.bottom + space.lg }]}
          >
            {heading}
            {shown.children}
          </View>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: {
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  grip: {
    alignSelf: 'center',
    width: 44,
    height: 4,
    marginTop: space.sm,
    marginBottom: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.line,
  },
  heading: { flexDirection: 'row', alignItems: 'center' },
  close: { marginRight: -space.sm },
  content: { gap: space.sm },
});
