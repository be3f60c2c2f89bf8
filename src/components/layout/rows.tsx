import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, ramps, space, type ColorName } from '@/theme';

import { TouchRow } from '../controls/Touch';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

interface DetailProps {
  readonly label: string;
  /** Text, or a control such as a spinner or an address. */
  readonly value: ReactNode;
  /** A muted figure after the value, such as its worth in fiat. */
  readonly note?: string | null | undefined;
  readonly color?: ColorName;
  readonly strong?: boolean;
  /** Goes on the value alone. */
  readonly testID?: string;
}

/** A muted label on the left and a figure on the right. With large text the figure drops to its own line. */
export function DetailRow({ label, value, note, color = 'text', strong, testID }: DetailProps): ReactNode {
  const variant = strong ? 'label' : 'detail';
  return (
    <View style={styles.detail}>
      <Text variant={variant} color={strong ? 'text' : 'muted'}>
        {label}
      </Text>
      <View style={styles.figures}>
        {typeof value === 'string' ? (
          <Text variant={variant} color={color} align="right" testID={testID} style={styles.shrink}>
            {value}
          </Text>
        ) : (
          value
        )}
        {note ? (
          <Text variant="detail" color="muted">
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

/** Rows on one rounded panel, under an overline. */
export function MenuGroup({
  title,
  children,
}: {
  readonly title?: string;
  readonly children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.section}>
      {title ? (
        <Text role="heading" aria-level={2} variant="overline" color="muted">
          {title}
        </Text>
      ) : null}
      <View style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

interface MenuRowProps {
  readonly icon: IconName;
  readonly label: string;
  readonly value?: string | undefined;
  readonly onPress?: () => void;
  readonly destructive?: boolean;
  readonly disabled?: boolean;
  /** Takes the place of the label, as a Switch with a label of its own does. */
  readonly children?: ReactNode;
  readonly testID?: string;
}

export function MenuRow({ icon, label, value, destructive, children, ...press }: MenuRowProps): ReactNode {
  const Row = press.onPress ? TouchRow : View;
  return (
    <Row {...press} style={[styles.menuRow, press.disabled && styles.disabled]}>
      <LinearGradient colors={destructive ? ramps.red : ramps.violet} style={styles.tile}>
        <Icon name={icon} size={18} />
      </LinearGradient>
      <View style={styles.grow}>
        {children ?? <Text color={destructive ? 'loss' : 'text'}>{label}</Text>}
      </View>
      {value ? (
        <Text variant="detail" color="muted" numberOfLines={1} style={styles.menuValue}>
          {value}
        </Text>
      ) : null}
      {press.onPress && <Icon name="chevron-forward" size={16} color="muted" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.hairline },
  detail: {
    flexDirection: 'row',
    alignContent: 'center',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    minHeight: 28,
  },
  figures: {
    maxWidth: '100%',
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.xs,
  },
  shrink: { flexShrink: 1, maxWidth: '100%' },
  grow: { flex: 1 },
  section: { gap: space.xs },
  group: { overflow: 'hidden', borderRadius: radius.md, backgroundColor: colors.group },
  menuRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 58,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  menuValue: { maxWidth: '45%' },
  tile: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
  disabled: { opacity: 0.4 },
});
