import { cleanName, cleanText, TEXT_LIMITS, textProblem } from '@core/text';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button, Field, Notice, Sheet } from '@/components';
import { CharacterCount } from '@/features/profiles';
import { messageOf } from '@/integrations/api-failure';
import { useOnline } from '@/integrations/connection';

import { useCreateChannel } from '../hooks/channels';

const BLANK = { name: '', description: '' };

/** What was typed stays if the sheet is dismissed. */
export function NewChannelSheet({
  open,
  onClose,
}: {
  readonly open: boolean;
  readonly onClose: () => void;
}): ReactNode {
  const isOnline = useOnline();
  const creation = useCreateChannel();
  const [typed, setTyped] = useState(BLANK);
  const [hasTried, setTried] = useState(false);
  const name = cleanName(typed.name);
  const description = cleanText(typed.description);
  const nameProblem = textProblem(name, TEXT_LIMITS.channelName);
  const descriptionProblem = textProblem(description, TEXT_LIMITS.channelDescription);

  function create(): void {
    setTried(true);
    if (nameProblem || descriptionProblem) return;
    creation.mutate(
      { name, description },
      {
        onSuccess: ({ id }) => {
          setTyped(BLANK);
          setTried(false);
          onClose();
          router.push(`/channel/${id}`);
        },
      },
    );
  }

  return (
    <Sheet open={open} onClose={onClose} title="Create channel">
      <Field
        label="Name"
        testID="channel-name"
        value={typed.name}
        onChangeText={(text) => setTyped((now) => ({ ...now, name: text }))}
        aside={<CharacterCount text={name} limit={TEXT_LIMITS.channelName} />}
        error={hasTried ? nameProblem : null}
      />
      <Field
        multiline
        label="Description"
        testID="channel-description"
        hint="Anyone can find and join your channel. Only you can post its updates."
        value={typed.description}
        onChangeText={(text) => setTyped((now) => ({ ...now, description: text }))}
        aside={<CharacterCount text={description} limit={TEXT_LIMITS.channelDescription} />}
        error={descriptionProblem}
      />
      {creation.error && <Notice tone="error" message={messageOf(creation.error)} />}
      <Button
        label="Create"
        testID="channel-create"
        busy={creation.isPending}
        disabled={!isOnline}
        onPress={create}
      />
    </Sheet>
  );
}
