import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Empty, SearchBox, useGutter } from '@/components';
import { space } from '@/theme';

/** Longer than any address, and within what the server accepts. */
const MAX_LENGTH = 120;

interface Props {
  readonly value: string;
  readonly onChange: (text: string) => void;
}

export function TokenSearchBox({ value, onChange }: Props): ReactNode {
  return (
    <View style={{ paddingHorizontal: useGutter(), paddingBottom: space.xxs }}>
      <SearchBox
        label="Search tokens"
        placeholder="Name or contract"
        testID="token-search"
        maxLength={MAX_LENGTH}
        value={value}
        onChangeText={onChange}
      />
    </View>
  );
}

export function NoTokenFound({ onClear }: { readonly onClear: () => void }): ReactNode {
  return (
    <Empty
      icon="search"
      title="No token found"
      message="Check the spelling and the network. Only reviewed tokens are listed, and tokenized stocks are not offered."
      action={{ label: 'Clear search', onPress: onClear }}
    />
  );
}
