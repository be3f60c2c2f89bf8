import type { Reading } from '@core/account-rules';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { messageOf } from '@/integrations/api-failure';

interface CheckedField {
  readonly reading: Reading;
  readonly submit: () => void;
  /** For a `Field` on the card. */
  readonly props: {
    readonly on: 'card';
    readonly value: string;
    readonly error: string | null;
    readonly onChangeText: (text: string) => void;
    readonly onSubmitEditing: () => void;
  };
}

/** A one-field form. The rule is the server's own, and its complaint waits until the user submits. */
export function useCheckedField(
  read: (text: string) => Reading,
  save: Pick<UseMutationResult<unknown, Error, string>, 'mutate' | 'reset' | 'error' | 'isPending'>,
  initial = '',
): CheckedField {
  const [value, setValue] = useState(initial);
  const [problem, setProblem] = useState<string | null>(null);
  const reading = read(value);

  function submit(): void {
    if (!reading.ok) setProblem(reading.message);
    else if (!save.isPending) save.mutate(reading.value);
  }

  function onChangeText(text: string): void {
    setValue(text);
    setProblem(null);
    if (!save.isPending) save.reset();
  }

  const error = problem ?? (save.error && messageOf(save.error));
  return { reading, submit, props: { on: 'card', value, error, onChangeText, onSubmitEditing: submit } };
}
