import type { Person } from '@core/api/user';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Notice, toast } from '@/components';
import { messageOf } from '@/integrations/api-failure';
import { useOnline } from '@/integrations/connection';
import { space } from '@/theme';

import { pickPhoto, useAvatarChange } from '../hooks/avatar';
import { Avatar } from './Avatar';

/** A new picture is saved as soon as it is chosen. */
export function AvatarEditor({ person }: { readonly person: Person }): ReactNode {
  const change = useAvatarChange();
  const isOnline = useOnline();
  const [failure, setFailure] = useState<unknown>(null);
  const save = (photo: Blob | null): void => {
    setFailure(null);
    change.mutate(photo, {
      onError: setFailure,
      onSuccess: () => toast.success(photo ? 'Photo saved' : 'Photo removed'),
    });
  };
  const button = { size: 'compact', variant: 'link', disabled: !isOnline } as const;
  return (
    <>
      <View style={styles.editor}>
        <Avatar person={person} size={96} />
        <View style={styles.actions}>
          <Button
            {...button}
            label={person.avatarUrl ? 'Change photo' : 'Add a photo'}
            testID="choose-photo"
            busy={change.isPending}
            onPress={() => void pickPhoto().then((photo) => photo && save(photo), setFailure)}
          />
          {person.avatarUrl && !change.isPending ? (
            <Button {...button} label="Remove photo" testID="remove-photo" onPress={() => save(null)} />
          ) : null}
        </View>
      </View>
      {failure ? <Notice tone="error" message={messageOf(failure)} testID="photo-error" /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  editor: { alignItems: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginTop: space.xxs },
});
