import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Page, Spinner } from '@/components';
import { decimalFieldText, keptDraft, useStartingNetwork } from '@/features/approval';

import { SwapPage } from '../components/SwapPage';
import { blankDraft, draftFromLink, type Draft } from '../draft';

/** `after` names the trade that the user comes back from, whose form is restored. */
export function SwapScreen(): ReactNode {
  const params = useLocalSearchParams();
  const [from, to, amount, after] = ['from', 'to', 'amount', 'after'].map((name) =>
    String(params[name] ?? ''),
  );
  const startingNetwork = useStartingNetwork();
  const linked = draftFromLink({ from: from ?? '', to: to ?? '' });
  // A link's amount is in the link's own token, and is dropped if that token was replaced.
  const text = linked?.fromId === from ? decimalFieldText(amount ?? '') : '';
  const initial =
    keptDraft<Draft>(after) ??
    (linked && { ...linked, text }) ??
    (startingNetwork && blankDraft(startingNetwork));

  if (initial) return <SwapPage key={[from, to, amount, after].join()} initial={initial} />;
  return (
    <Page title="Swap" back="/trade">
      <Spinner fill />
    </Page>
  );
}
