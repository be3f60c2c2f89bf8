import type { ReactNode } from 'react';

import { messageOf } from '@/integrations/api-failure';

import { Button } from '../controls/Button';
import { Notice } from '../feedback/Notice';
import { Text } from '../text/Text';
import { Sheet, type SheetProps } from './Sheet';

interface Props extends Omit<SheetProps, 'tall'> {
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly onConfirm: () => void;
  readonly destructive?: boolean;
  readonly busy?: boolean;
  /** Why the last try failed. */
  readonly error?: unknown;
}

/** Asks before something that cannot be undone. The owner closes it. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  destructive,
  busy = false,
  error,
  children,
  ...sheet
}: Props): ReactNode {
  return (
    <Sheet {...sheet}>
      <Text color="secondary">{message}</Text>
      {children}
      {error ? <Notice tone="error" message={messageOf(error)} /> : null}
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        busy={busy}
        testID="confirm"
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="outline" onPress={sheet.onClose} />
    </Sheet>
  );
}
