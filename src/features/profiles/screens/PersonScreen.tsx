import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Empty, IconTouch, LoadFailure, MenuGroup, MenuRow, Page, Sheet } from '@/components';
import { ReportSheet } from '@/features/reports';
import { ApiFailure, hasCode } from '@/integrations/api-failure';
import { space } from '@/theme';

import { BlockSheet } from '../components/BlockSheet';
import { OwnActions, VisitorActions } from '../components/ProfileActions';
import { LoadingProfileCard, ProfileCard } from '../components/ProfileCard';
import { ProfileTimeline } from '../components/ProfileTimeline';
import { QrCardButton } from '../components/ShareControls';
import { UnblockButton } from '../components/UnblockButton';
import { useIsMe, useProfile } from '../hooks/people';

const isUnavailable = (error: unknown): boolean =>
  error instanceof ApiFailure && [400, 404].includes(error.status);

/** A shared link, opened on a phone that has the app. */
export function SharedLinkScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Redirect href={`/u/${encodeURIComponent(id)}`} />;
}

export function PersonScreen(): ReactNode {
  const id = useLocalSearchParams<{ id: string }>().id.toLowerCase();
  const query = useProfile(id);
  const isMe = useIsMe(id);
  const [sheet, setSheet] = useState<'menu' | 'block' | 'report' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const profile = isUnavailable(query.error) ? undefined : query.data;

  function body(): ReactNode {
    if (profile) {
      return (
        <ProfileTimeline profile={profile}>
          <ProfileCard profile={profile}>
            {isMe ? <OwnActions profile={profile} /> : <VisitorActions profile={profile} />}
          </ProfileCard>
        </ProfileTimeline>
      );
    }
    if (!query.error) return <LoadingProfileCard />;
    if (!isUnavailable(query.error)) return <LoadFailure error={query.error} onRetry={query.refetch} />;
    return (
      <Unavailable
        userId={id}
        isBlocked={hasCode(query.error, 'blocked_by_you')}
        onReport={() => setSheet('report')}
      />
    );
  }

  const actions = profile && (
    <>
      <QrCardButton profile={profile} />
      {!isMe && (
        <IconTouch
          icon="ellipsis-horizontal"
          label="Block or report"
          testID="profile-menu"
          onPress={() => setSheet('menu')}
        />
      )}
    </>
  );
  return (
    <Page
      title="Profile"
      actions={actions}
      scroll={!profile && !!query.error}
      background="profilePage"
      testID="profile"
    >
      {body()}
      <Sheet
        open={sheet === 'menu'}
        title={`@${profile?.handle}`}
        onClose={() => setSheet((now) => (now === 'menu' ? null : now))}
      >
        <MenuGroup>
          <MenuRow
            icon="flag-outline"
            label="Report"
            testID="report-user"
            onPress={() => setSheet('report')}
          />
          <MenuRow
            destructive
            icon="ban-outline"
            label="Block"
            testID="block"
            onPress={() => setSheet('block')}
          />
        </MenuGroup>
      </Sheet>
      <BlockSheet person={sheet === 'block' ? (profile ?? null) : null} onClose={closeSheet} />
      <ReportSheet target={sheet === 'report' ? { type: 'user', id } : null} onClose={closeSheet} />
    </Page>
  );
}

interface UnavailableProps {
  readonly userId: string;
  readonly isBlocked: boolean;
  readonly onReport: () => void;
}

/** Report stays on offer, since either side of a block may still report the other. */
function Unavailable({ userId, isBlocked, onReport }: UnavailableProps): ReactNode {
  return (
    <View testID="profile-unavailable" style={styles.unavailable}>
      {isBlocked ? (
        <>
          <Empty
            icon="ban-outline"
            title="You have blocked this person"
            message="You cannot see or message each other."
          />
          <UnblockButton userId={userId} />
        </>
      ) : (
        <Empty
          icon="person-outline"
          title="This profile is not available"
          message="Check the link, or look for them by their handle."
          action={{ label: 'Find people', onPress: () => router.push('/people') }}
        />
      )}
      <Button
        size="compact"
        variant="link"
        label="Report this account"
        testID="report-user"
        onPress={onReport}
      />
    </View>
  );
}

const styles = StyleSheet.create({ unavailable: { alignItems: 'center', gap: space.xs } });
