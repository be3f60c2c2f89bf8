import type { Person } from '@core/api/user';
import type { ReactNode } from 'react';

import { ConfirmSheet, toast } from '@/components';

import { useBlockChange } from '../hooks/relations';

interface Props {
  /** Null while it is closed. */
  readonly person: Pick<Person, 'id' | 'handle'> | null;
  readonly onClose: () => void;
}

export function BlockSheet({ person, onClose }: Props): ReactNode {
  const block = useBlockChange('block');
  const close = (): void => {
    block.reset();
    onClose();
  };
  const confirm = (): void => {
    if (!person) return;
    block.mutate(person.id, {
      onSuccess() {
        toast.success(`Blocked @${person.handle}`);
        close();
      },
    });
  };
  return (
    <ConfirmSheet
      destructive
      open={person !== null}
      title={`Block @${person?.handle}?`}
      message="You will stop following each other, and neither of you will see the other’s posts or messages. You can undo this in Settings."
      confirmLabel="Block"
      busy={block.isPending}
      error={block.error}
      onConfirm={confirm}
      onClose={close}
    />
  );
}
