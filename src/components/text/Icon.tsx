import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { colors, type ColorName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: ColorName;
}

/** Decoration only: the control around an icon carries the label. */
export function Icon({ name, size = 20, color = 'text' }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
