import * as Notifications from 'expo-notifications';

// With the app in front, the toast is the banner, and the notification waits in the list.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

const CHANNEL_ID = 'deposits';

/** Asks only once, and only when the user is about to receive something. */
export async function offerNotifications(): Promise<void> {
  // Android shows its permission prompt only to an app that has a channel. iOS ignores this.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Deposits',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  const { status } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.UNDETERMINED) await Notifications.requestPermissionsAsync();
}

/** A local notification, if the user allows them. */
export async function notify(title: string, body: string): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await Notifications.scheduleNotificationAsync({
    content: { title, body },
    trigger: { channelId: CHANNEL_ID },
  });
}
