// Local notifications on a phone. It never asks for a push token.
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { readStored, store } from '../storage.service';
import { pushItem, type AlertPermission, type Tray } from './push-gateway';

const CHANNELS = { chat: 'Chat', notices: 'Notices and tracked messages' };

const ASKED_KEY = 'campus:asked-for-alerts';

let channels: Promise<unknown> | undefined;

/** Android shows no alert without its channel, and no permission prompt before one exists. */
const makeChannels = (): Promise<unknown> =>
  (channels ??= Promise.all(
    Object.entries(CHANNELS).map(([id, name]) =>
      Notifications.setNotificationChannelAsync(id, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      })
    )
  ));

// Without a handler, nothing is shown while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const tray: Tray = {
  async show(item) {
    await makeChannels();
    await Notifications.scheduleNotificationAsync({
      ...(item.target && { identifier: item.target.conversationId }),
      content: { title: item.title, body: item.body, data: item, sound: true },
      trigger: { channelId: item.target?.important === false ? 'chat' : 'notices' },
    });
  },

  dismiss: conversationId =>
    conversationId
      ? Notifications.dismissNotificationAsync(conversationId)
      : Notifications.dismissAllNotificationsAsync(),

  onTap(handler) {
    const handle = (response: Notifications.NotificationResponse | null): void => {
      const item = pushItem.safeParse(response?.notification.request.content.data).data;
      if (!item) return;
      Notifications.clearLastNotificationResponse();
      handler(item);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    handle(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};

export function showBadge(count: number): void {
  // Some Android launchers have no badge.
  Notifications.setBadgeCountAsync(count).catch(() => {});
}

export async function readPermission(): Promise<AlertPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  // From Android 13 on, a permission that was never asked for reads as denied.
  const unasked = status === 'denied' && canAskAgain && !(await readStored(ASKED_KEY));
  return { status: unasked ? 'undetermined' : status, canFix: true };
}

/** Asks, or opens the app's settings where asking would change nothing. */
export async function fixPermission(): Promise<void> {
  await Promise.all([makeChannels(), store(ASKED_KEY, true)]);
  // Android can grant the permission and still have the app's notifications switched off.
  const { canAskAgain, granted } = await Notifications.getPermissionsAsync();
  await (canAskAgain && !granted
    ? Notifications.requestPermissionsAsync()
    : Linking.openSettings());
}
