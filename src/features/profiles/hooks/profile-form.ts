import { readHandle } from '@core/account-rules';
import type { Me } from '@core/api/account';
import { cleanName, cleanText, TEXT_LIMITS, textProblem } from '@core/text';
import { useState } from 'react';

import { useChangeMe } from '@/features/account';
import { hasCode, messageOf } from '@/integrations/api-failure';

type Fields = Pick<Me, 'displayName' | 'handle' | 'bio'>;

export interface ProfileForm {
  readonly fields: Fields;
  readonly problems: Record<keyof Fields, string | null>;
  /** Why the last save failed, unless a field says it. */
  readonly failure: string | null;
  readonly isChanged: boolean;
  readonly isSaving: boolean;
  readonly isSaved: boolean;
  readonly edit: (change: Partial<Fields>) => void;
  readonly save: () => void;
}

export function useProfileForm(me: Me): ProfileForm {
  // Someone with no name is shown by their handle, which must not be saved as their name.
  const [initial] = useState<Fields>({
    displayName: me.displayName === me.handle ? '' : me.displayName,
    handle: me.handle,
    bio: me.bio,
  });
  const [fields, setFields] = useState(initial);
  const change = useChangeMe();
  const handle = readHandle(fields.handle);
  const isTaken = hasCode(change.error, 'handle_taken');
  const problems = {
    displayName: textProblem(cleanName(fields.displayName), TEXT_LIMITS.displayName),
    handle: handle.ok ? null : handle.message,
    bio: textProblem(cleanText(fields.bio), TEXT_LIMITS.bio),
  };
  return {
    fields,
    problems: isTaken ? { ...problems, handle: messageOf(change.error) } : problems,
    failure: change.error && !isTaken ? messageOf(change.error) : null,
    isChanged: JSON.stringify(fields) !== JSON.stringify(initial),
    isSaving: change.isPending,
    isSaved: change.isSuccess,
    edit(edited) {
      if (change.isError) change.reset();
      setFields({ ...fields, ...edited });
    },
    save: () => change.mutate(fields),
  };
}
