import type { Token } from '@core/api/token';
import { NETWORKS, type NetworkId } from '@core/networks';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { LoadFailure, LoadingRows, Sheet, Spinner, Text, useGutter } from '@/components';
import { space } from '@/theme';

import { useTokenSearch } from '../hooks/token-search';
import type { TokenEntry } from '../token-entries';
import { NetworkChips } from './NetworkChips';
import { NoTokenFound, TokenSearchBox } from './search-parts';
import { TokenEntryRow } from './TokenRow';

interface ListProps {
  /** Offers only this network's tokens. */
  readonly networkId?: NetworkId | null | undefined;
  readonly excludeId?: string | null | undefined;
  readonly onSelect: (token: Token) => void;
}

interface Props extends ListProps {
  readonly visible: boolean;
  readonly title?: string;
  /** Also called after `onSelect`. */
  readonly onClose: () => void;
}

export function TokenPicker({
  visible,
  title = 'Choose a token',
  onSelect,
  onClose,
  ...list
}: Props): ReactNode {
  return (
    <Sheet tall open={visible} title={title} onClose={onClose} testID="token-picker">
      <PickerList
        {...list}
        onSelect={(token) => {
          onSelect(token);
          onClose();
        }}
      />
    </Sheet>
  );
}

function PickerList({ networkId, excludeId, onSelect }: ListProps): ReactNode {
  const gutter = useGutter();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<NetworkId | null>(null);
  const { query, entries } = useTokenSearch(search, networkId ?? filter, excludeId);

  function placeholder(): ReactNode {
    if (query.isPending || query.isPlaceholderData) {
      return (
        <View style={{ paddingHorizontal: gutter }}>
          <LoadingRows />
        </View>
      );
    }
    if (query.error) return <LoadFailure error={query.error} onRetry={query.refetch} />;
    return <NoTokenFound onClear={() => setSearch('')} />;
  }

  return (
    <>
      <TokenSearchBox value={search} onChange={setSearch} />
      {networkId ? (
        <Text variant="caption" color="muted" style={{ paddingHorizontal: gutter, paddingTop: space.xxs }}>
          Tokens on {NETWORKS[networkId].name} only. A swap stays on one network.
        </Text>
      ) : (
        <NetworkChips value={filter} onChange={setFilter} />
      )}
      <BottomSheetFlatList<TokenEntry>
        data={entries}
        renderItem={({ item }: { item: TokenEntry }) => <TokenEntryRow entry={item} onSelect={onSelect} />}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        onEndReached={() => {
          if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
        }}
        ListEmptyComponent={<>{placeholder()}</>}
        ListFooterComponent={query.isFetchingNextPage ? <Spinner fill /> : null}
      />
    </>
  );
}
