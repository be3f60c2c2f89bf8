import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Rise, Text } from '@/components';
import { messageOf } from '@/integrations/api-failure';
import { useOnline } from '@/integrations/connection';
import { space } from '@/theme';

interface Props {
  readonly title: string;
  readonly lead?: ReactNode;
  readonly children?: ReactNode;
}

/** What the card holds: a question, a sentence about it, and the controls. */
export function Step({ title, lead, children }: Props): ReactNode {
  return (
    <Rise style={styles.step}>
      <View aria-live="polite">
        <Text role="heading" variant="title" color="ink">
          {title}
        </Text>
        {lead ? <Text color="inkMuted">{lead}</Text> : null}
      </View>
      {children}
    </Rise>
  );
}

/** A step's main button. Every step writes to the server, so it is off while offline. */
export function StepButton(props: Partial<ComponentProps<typeof Button>>): ReactNode {
  const isOnline = useOnline();
  return <Button label="Continue" testID="continue" {...props} disabled={props.disabled || !isOnline} />;
}

/** A failure that belongs to no field. */
export function StepFailure({ error }: { readonly error: unknown }): ReactNode {
  if (!error) return null;
  return (
    <Text role="alert" variant="detail" color="inkError" testID="step-error">
      {messageOf(error)}
    </Text>
  );
}

const styles = StyleSheet.create({ step: { gap: space.md } });
