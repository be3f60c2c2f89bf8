import type { Person } from '@core/api/user';
import { AVATAR_CANVAS, avatarLayers } from '@core/avatars';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { serverUrl } from '@/integrations/api';
import { colors, radius } from '@/theme';

interface Props {
  readonly person: Pick<Person, 'id' | 'avatarUrl'>;
  readonly size?: number;
}

/** A person's uploaded picture, or the character generated from their id. The name beside it is its label. */
export function Avatar({ person, size = 40 }: Props): ReactNode {
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      {person.avatarUrl ? (
        <Image alt="" source={serverUrl(person.avatarUrl)} recyclingKey={person.id} style={styles.photo} />
      ) : (
        <Svg width={size} height={size} viewBox={`0 0 ${AVATAR_CANVAS} ${AVATAR_CANVAS}`}>
          {avatarLayers(person.id).map((layer, index) => (
            <Path key={index} {...layer} />
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.raised },
  photo: { flex: 1 },
});
