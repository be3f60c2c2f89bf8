import { ADULT_AGE, calendarDay, readBirthDate } from '@core/account-rules';
import type { Me } from '@core/api/account';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { Platform, type TextInputProps } from 'react-native';

import { Button, Field, Text } from '@/components';
import { signOut, useMeMutation } from '@/features/account';
import { api } from '@/integrations/api';
import { hasCode } from '@/integrations/api-failure';
import { serverNow } from '@/integrations/server-clock';

import { withDateDashes } from '../birth-date-mask';
import { useCheckedField } from '../checked-field';
import { Step, StepButton, StepFailure } from './Step';

/** Browsers have their own name for this hint, which React Native's types lack. */
const AUTOFILL = (Platform.OS === 'web' ? 'bday' : 'birthdate-full') as TextInputProps['autoComplete'];

export function BirthDateStep(): ReactNode {
  const save = useMeMutation((birthDate: string) => api.put<Me>('/me/birth-date', { birthDate }));
  const field = useCheckedField((text) => readBirthDate(text, new Date(serverNow())), save);

  if (hasCode(save.error, 'under_age')) {
    return (
      <Step title="Adults only" lead="We have not kept the date that you entered.">
        <StepFailure error={save.error} />
        <Button label="Back to the start" onPress={signOut} />
      </Step>
    );
  }
  return (
    <Step
      title="When were you born?"
      lead={`You must be ${ADULT_AGE} or older. The date stays private, and cannot be changed later.`}
    >
      <Field
        {...field.props}
        onChangeText={(text) => field.props.onChangeText(withDateDashes(text))}
        label="Date of birth"
        placeholder="YYYY-MM-DD"
        hint={field.reading.ok ? null : 'Year, then month, then day.'}
        inputMode="numeric"
        autoComplete={AUTOFILL}
        autoFocus
        testID="birth-date"
      />
      {field.reading.ok && (
        <Text aria-live="polite" variant="label" color="violetFill" testID="birth-date-echo">
          Born on {format(calendarDay(field.reading.value), 'd MMMM yyyy')}
        </Text>
      )}
      <StepButton busy={save.isPending} onPress={field.submit} />
    </Step>
  );
}
