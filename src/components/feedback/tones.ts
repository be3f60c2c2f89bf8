import type { ColorName } from '@/theme';

import type { IconName } from '../text/Icon';

/** Each outcome has an icon as well as a colour, so that colour is never the only signal. */
export const OUTCOME_TONES = {
  info: { icon: 'information-circle', color: 'lavender', tint: 'violetTint' },
  success: { icon: 'checkmark-circle', color: 'gain', tint: 'gainTint' },
  warning: { icon: 'warning', color: 'caution', tint: 'cautionTint' },
  error: { icon: 'alert-circle', color: 'loss', tint: 'lossTint' },
} as const satisfies Record<string, { icon: IconName; color: ColorName; tint: ColorName }>;

export type Tone = keyof typeof OUTCOME_TONES;
