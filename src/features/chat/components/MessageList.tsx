import type { Message } from '@core/api/chat';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  Button,
  ConfirmSheet,
  LoadFailure,
  MenuGroup,
  MenuRow,
  Sheet,
  Spinner,
  useGutter,
} from '@/components';
import { useMe } from '@/features/account';
import { ReportSheet } from '@/features/reports';
import type { PagedQuery } from '@/integrations/paged-query';
import { space } from '@/theme';

import { useDeleteMessage } from '../hooks/channels';
import { MessageRow } from './MessageRow';

interface Props {
  readonly history: PagedQuery<Message>;
  readonly empty: ReactNode;
  /** The viewer owns the channel. */
  readonly canDelete?: boolean;
}

/** Within this distance of the newest message, the list follows new ones. Further up it stays put. */
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

export function MessageList({ history, empty, canDelete = false }: Props): ReactNode {
  const myId = useMe().data?.id;
  const gutter = useGutter(true);
  const deletion = useDeleteMessage();
  const [chosen, setChosen] = useState<{ message: Message; step: 'menu' | 'report' | 'delete' } | null>(null);
  const close = (): void => setChosen(null);
  const moveTo = (step: 'report' | 'delete'): void => setChosen((now) => now && { ...now, step });
  const [showOptions] = useState(() => (message: Message) => setChosen({ message, step: 'menu' }));
  const loadOlder = (): void => {
    if (history.hasNextPage && !history.isFetching) void history.fetchNextPage();
  };

  if (history.items.length === 0) {
    const failure = history.error && <LoadFailure error={history.error} onRetry={history.refetch} />;
    return <View style={styles.centre}>{history.isPending ? <Spinner fill /> : (failure ?? empty)}</View>;
  }
  return (
    <>
      <FlatList
        inverted
        testID="messages"
        data={history.items}
        keyExtractor={(message) => message.id}
        renderItem={({ item }) => (
          <MessageRow
            message={item}
            isOwn={item.senderId === myId}
            onOptions={canDelete || item.senderId !== myId ? showOptions : undefined}
          />
        )}
        onEndReached={history.isFetchNextPageError ? undefined : loadOlder}
        ListFooterComponent={
          history.hasNextPage ? (
            <Button
              variant="link"
              label="Show earlier messages"
              busy={history.isFetchingNextPage}
              onPress={loadOlder}
            />
          ) : null
        }
        maintainVisibleContentPosition={KEEP_PLACE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: gutter, paddingVertical: space.xs }}
      />
      <Sheet
        open={chosen?.step === 'menu'}
        onClose={() => setChosen((now) => (now?.step === 'menu' ? null : now))}
        title={`Message from @${chosen?.message.sender.handle}`}
      >
        <MenuGroup>
          {chosen?.message.senderId !== myId && (
            <MenuRow icon="flag-outline" label="Report" onPress={() => moveTo('report')} />
          )}
          {canDelete && (
            <MenuRow
              destructive
              icon="trash-outline"
              label="Delete"
              onPress={() => {
                deletion.reset();
                moveTo('delete');
              }}
            />
          )}
        </MenuGroup>
      </Sheet>
      <ReportSheet
        target={chosen?.step === 'report' ? { type: 'message', id: chosen.message.id } : null}
        onClose={close}
      />
      <ConfirmSheet
        destructive
        open={chosen?.step === 'delete'}
        onClose={close}
        title="Delete this message?"
        message={'Everyone in the channel will see "Removed" in its place.'}
        confirmLabel="Delete message"
        busy={deletion.isPending}
        error={deletion.error}
        onConfirm={() => chosen && deletion.mutate(chosen.message, { onSuccess: close })}
      />
    </>
  );
}

const styles = StyleSheet.create({ centre: { flex: 1, justifyContent: 'center', overflow: 'hidden' } });
