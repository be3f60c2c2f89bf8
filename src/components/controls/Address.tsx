import { shortAddress } from '@core/format';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme';

import { copyText } from '../feedback/share';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { Touch } from './Touch';

const TICK_MS = 1_600;

interface Props {
  readonly address: string;
  /** What it is, such as "Solana address". The accessibility label adds the whole of it. */
  readonly label: string;
  readonly whole?: boolean;
  readonly on?: 'page' | 'card';
  readonly testID?: string;
}

/** An address, contract or hash that a tap copies. */
export function Address({ address, label, whole, on, testID }: Props): ReactNode {
  const [isCopied, setCopied] = useState(false);
  useEffect(() => {
    if (!isCopied) return undefined;
    const timer = setTimeout(() => setCopied(false), TICK_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  return (
    <Touch
      aria-label={`${isCopied ? 'Copied' : 'Copy'} ${label} ${whole ? '' : `${shortAddress(address)}, in full `}${address}`}
      testID={testID}
      onPress={async () => setCopied(await copyText(address))}
      style={styles.row}
    >
      <Text variant="detail" color={on === 'card' ? 'ink' : 'text'} style={styles.text}>
        {whole ? address : shortAddress(address)}
      </Text>
      <Icon
        name={isCopied ? 'checkmark' : 'copy-outline'}
        size={16}
        color={isCopied ? 'gain' : on === 'card' ? 'inkMuted' : 'muted'}
      />
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 44,
    flexShrink: 1,
    maxWidth: '100%',
  },
  text: { flexShrink: 1, minWidth: 0 },
});
