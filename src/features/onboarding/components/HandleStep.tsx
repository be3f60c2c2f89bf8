import { HANDLE_LENGTH, readHandle } from '@core/account-rules';
import { type ReactNode, useState } from 'react';

import { Field, Text } from '@/components';
import { ActivitySwitch, useChangeMe } from '@/features/account';

import { useCheckedField } from '../checked-field';
import { Step, StepButton } from './Step';

export function HandleStep(): ReactNode {
  const [activityPublic, setActivityPublic] = useState(false);
  const save = useChangeMe();
  const field = useCheckedField(readHandle, {
    ...save,
    mutate: (handle) => save.mutate({ handle, activityPublic }),
  });
  return (
    <Step title="Choose a handle" lead="Friends find and mention you by it. You can change it later.">
      <Field
        {...field.props}
        label="Handle"
        leading={<Text color="inkMuted">@</Text>}
        hint={`${HANDLE_LENGTH.min} to ${HANDLE_LENGTH.max} letters, digits or underscores.`}
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        testID="handle"
      />
      <ActivitySwitch on="card" value={activityPublic} onChange={setActivityPublic} />
      <StepButton busy={save.isPending} onPress={field.submit} />
    </Step>
  );
}
