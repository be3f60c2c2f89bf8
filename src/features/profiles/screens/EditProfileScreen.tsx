import type { Me } from '@core/api/account';
import { cleanName, cleanText, TEXT_LIMITS } from '@core/text';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';

import { Button, ConfirmSheet, Field, goBack, Notice, Page, Text, toast } from '@/components';
import { useMe } from '@/features/account';
import { useOnline } from '@/integrations/connection';

import { AvatarEditor } from '../components/AvatarEditor';
import { CharacterCount } from '../components/CharacterCount';
import { useProfileForm } from '../hooks/profile-form';

export function EditProfileScreen(): ReactNode {
  const me = useMe().data;
  return me ? <ProfileEditor me={me} /> : null;
}

function ProfileEditor({ me }: { readonly me: Me }): ReactNode {
  const form = useProfileForm(me);
  const { fields, problems, isSaved } = form;
  const isOnline = useOnline();
  const [leaving, setLeaving] = useState<'no' | 'asking' | 'yes'>('no');
  const isDone = isSaved || leaving === 'yes';
  usePreventRemove(form.isChanged && !isDone, () => setLeaving('asking'));
  useEffect(() => {
    if (isSaved) toast.success('Profile saved');
    if (isDone) goBack('/profile');
  }, [isDone, isSaved]);

  const footer = (
    <>
      {form.failure && <Notice tone="error" message={form.failure} />}
      <Button
        label="Save"
        testID="save-profile"
        busy={form.isSaving}
        disabled={!isOnline || !form.isChanged || Object.values(problems).some(Boolean)}
        onPress={form.save}
      />
    </>
  );
  return (
    <Page
      title="Edit profile"
      back={() => setLeaving(form.isChanged ? 'asking' : 'yes')}
      background="profilePage"
      footer={footer}
    >
      <AvatarEditor person={me} />
      <Field
        label="Name"
        testID="display-name"
        placeholder="Your name"
        autoComplete="name"
        aside={<CharacterCount text={cleanName(fields.displayName)} limit={TEXT_LIMITS.displayName} />}
        value={fields.displayName}
        error={problems.displayName}
        onChangeText={(displayName) => form.edit({ displayName })}
      />
      <Field
        label="Handle"
        testID="handle"
        autoCapitalize="none"
        autoCorrect={false}
        leading={<Text color="muted">@</Text>}
        hint="Your shared link works with any handle."
        value={fields.handle}
        error={problems.handle}
        onChangeText={(handle) => form.edit({ handle })}
      />
      <Field
        multiline
        label="Bio"
        testID="bio"
        placeholder="What you trade, and why"
        hint="Anyone with your link can see your profile."
        aside={<CharacterCount text={cleanText(fields.bio)} limit={TEXT_LIMITS.bio} />}
        value={fields.bio}
        error={problems.bio}
        onChangeText={(bio) => form.edit({ bio })}
      />
      <ConfirmSheet
        destructive
        open={leaving === 'asking'}
        title="Discard your changes?"
        message="What you typed has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => setLeaving('yes')}
        onClose={() => setLeaving('no')}
      />
    </Page>
  );
}
