import { LinearGradient } from 'expo-linear-gradient';
import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { messageOf } from '@/integrations/api-failure';
import { reportCrash } from '@/integrations/crash-reports';
import { colors, radius, ramps, space } from '@/theme';

import { Button } from '../controls/Button';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';

interface EmptyProps {
  readonly icon: IconName;
  readonly title: string;
  readonly message?: string | undefined;
  readonly action?: { readonly label: string; readonly onPress: () => void } | undefined;
}

/** A picture, a heading, one sentence and the next thing to do. */
export function Empty({ icon, title, message, action }: EmptyProps): ReactNode {
  return (
    <View style={styles.empty}>
      <View style={styles.halo}>
        <LinearGradient colors={ramps.banner} style={styles.disc}>
          <Icon name={icon} size={28} color="lavender" />
        </LinearGradient>
      </View>
      <Text role="heading" aria-level={2} variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text variant="detail" color="secondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button size="compact" {...action} style={styles.action} />}
    </View>
  );
}

interface FailureProps {
  readonly error: unknown;
  readonly title?: string;
  readonly onRetry: () => unknown;
}

export function LoadFailure({ error, title = 'This did not load', onRetry }: FailureProps): ReactNode {
  return (
    <Empty
      icon="cloud-offline-outline"
      title={title}
      message={messageOf(error)}
      action={{ label: 'Try again', onPress: () => void onRetry() }}
    />
  );
}

/** Keeps an error in one part, such as a chart or a feed, from taking the screen with it. */
export class Boundary extends Component<{ readonly children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Empty
        icon="bug-outline"
        title="This could not be shown"
        message="Something went wrong in the app. Your funds are not affected."
        action={{ label: 'Try again', onPress: () => this.setState({ hasFailed: false }) }}
      />
    );
  }
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.xs, paddingVertical: space.xxl, paddingHorizontal: space.md },
  halo: {
    padding: space.xs,
    marginBottom: space.xs,
    borderWidth: 1,
    borderColor: colors.glassRim,
    borderRadius: radius.pill,
  },
  disc: { width: 64, height: 64, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  message: { maxWidth: 300 },
  action: { marginTop: space.sm, paddingHorizontal: space.xl },
});
