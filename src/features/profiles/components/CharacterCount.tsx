import { countCharacters, type TextLimit } from '@core/text';
import type { ReactNode } from 'react';

import { Text } from '@/components';

const NEARLY_FULL = 0.9;

interface Props {
  /** Cleaned, as the server will count it. */
  readonly text: string;
  readonly limit: TextLimit;
  readonly testID?: string;
}

export function CharacterCount({ text, limit: { max }, testID }: Props): ReactNode {
  const count = countCharacters(text);
  const color = count > max ? 'loss' : count >= max * NEARLY_FULL ? 'caution' : 'muted';
  return (
    <Text
      variant="caption"
      color={color}
      role="img"
      aria-label={`${count} of ${max} characters`}
      testID={testID}
    >
      {count}/{max}
    </Text>
  );
}
