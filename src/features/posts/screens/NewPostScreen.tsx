import { STANCE_LABELS, STANCES } from '@core/post-rules';
import { cleanText, TEXT_LIMITS, textProblem } from '@core/text';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Chips, goBack, Notice, Page, Sheet, Text, toast } from '@/components';
import { useOnline } from '@/integrations/connection';
import { haptics } from '@/integrations/haptics';
import { space } from '@/theme';

import { PostField } from '../components/PostField';
import { StanceIcon } from '../components/stances';
import { TokenChoice } from '../components/TokenChoice';
import { useDraft } from '../hooks/draft';

const STANCE_CHOICES = STANCES.map((stance) => ({
  value: stance,
  label: STANCE_LABELS[stance],
  leading: <StanceIcon stance={stance} />,
  testID: `stance-${stance}`,
}));

function announcePosted(): void {
  haptics.success();
  toast.success('Posted');
  goBack();
}

/** Leaving by a gesture or the system's Back asks nothing and loses nothing: the draft is already saved. */
export function NewPostScreen(): ReactNode {
  const draft = useDraft(useLocalSearchParams<{ token?: string }>().token ?? null);
  const isOnline = useOnline();
  const [isAsking, setAsking] = useState(false);
  const text = cleanText(draft.text);

  function leave(draftIs: 'kept' | 'discarded'): void {
    if (draftIs === 'discarded') draft.discard();
    setAsking(false);
    goBack();
  }

  const footer = (
    <>
      {draft.failure && <Notice tone="error" message={draft.failure} testID="post-failure" />}
      <Button
        label="Post"
        testID="publish"
        busy={draft.isPublishing}
        disabled={!isOnline || textProblem(text, TEXT_LIMITS.post) !== null}
        onPress={() => draft.publish(announcePosted)}
      />
    </>
  );
  return (
    <Page title="New post" back={() => (text ? setAsking(true) : leave('discarded'))} footer={footer}>
      <PostField
        text={draft.text}
        editable={!draft.isPublishing}
        onChange={(edited) => draft.edit({ text: edited })}
      />
      <TokenChoice tokenId={draft.tokenId} onChange={(tokenId) => draft.edit({ tokenId })} />
      <View style={{ gap: space.xxs }}>
        <Text variant="label" color="secondary">
          Stance (optional)
        </Text>
        <Chips
          label="Stance"
          options={STANCE_CHOICES}
          value={draft.stance}
          onChange={(stance) => draft.edit({ stance: stance === draft.stance ? null : stance })}
        />
      </View>
      <Sheet open={isAsking} title="Keep this draft?" onClose={() => setAsking(false)}>
        <Text color="secondary">
          A kept draft stays on this device, and opens the next time you post from here.
        </Text>
        <Button label="Keep draft" testID="keep-draft" onPress={() => leave('kept')} />
        <Button label="Discard" variant="outline" testID="discard-draft" onPress={() => leave('discarded')} />
      </Sheet>
    </Page>
  );
}
