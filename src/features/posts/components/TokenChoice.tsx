import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, Icon, IconTouch, Skeleton, Text } from '@/components';
import { useMe } from '@/features/account';
import { rememberToken, TokenChip, TokenPicker, useToken } from '@/features/tokens';
import { useFiat } from '@/features/wallet';
import { messageOf } from '@/integrations/api-failure';
import { space } from '@/theme';

interface Props {
  readonly tokenId: string | null;
  readonly onChange: (tokenId: string | null) => void;
}

/** The token that a post is about, and what attaching it will tell readers. */
export function TokenChoice({ tokenId, onChange }: Props): ReactNode {
  const [isPicking, setPicking] = useState(false);
  const { data: token, error } = useToken(tokenId);
  const fiat = useFiat();
  const position = useMe().data?.activityPublic
    ? 'It also says whether you hold the token, and if you later sell.'
    : 'Your position is not shared.';

  function chosen(): ReactNode {
    if (token) {
      return (
        <TokenChip token={token} testID="post-token" onPress={() => setPicking(true)}>
          <Text variant="caption">{fiat.price(token.priceUsd)}</Text>
        </TokenChip>
      );
    }
    if (!error) return <Skeleton width={160} height={36} round />;
    return (
      <Text role="alert" variant="caption" color="loss" style={styles.shrink}>
        {messageOf(error)}
      </Text>
    );
  }

  return (
    <View>
      <Text variant="label" color="secondary">
        Token (optional)
      </Text>
      <View style={styles.choice}>
        {tokenId === null ? (
          <Chip
            label="Choose a token"
            leading={<Icon name="add" size={16} color="lavender" />}
            testID="post-token"
            onPress={() => setPicking(true)}
          />
        ) : (
          <>
            {chosen()}
            <IconTouch
              icon="close"
              label="Remove the token"
              color="muted"
              size={18}
              onPress={() => onChange(null)}
            />
          </>
        )}
      </View>
      {token && (
        <Text variant="caption" color="muted">
          Your post shows this price and the change from here. {position}
        </Text>
      )}
      <TokenPicker
        visible={isPicking}
        onClose={() => setPicking(false)}
        onSelect={(picked) => {
          rememberToken(picked);
          onChange(picked.id);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', marginTop: space.xxs },
  shrink: { flexShrink: 1 },
});
