import * as Notifications from 'expo-notifications';
import * as z from 'zod/mini';

import type { LocalNotification, LocalNotifier, NotificationTarget } from '../../ports';
import { getPermissionStatus } from './getPermissionStatus';

const targetSchema: z.ZodMiniType<NotificationTarget> = z.union([
  z.object({ kind: z.literal('report'), reportId: z.string() }),
  z.object({ kind: z.enum(['trip', 'reminder', 'recentAlerts']) }),
]);

async function submitNotification(
  { id, title, body, target, isSilent = false }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  const content = { title, body, data: target, sound: !isSilent };
  await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
}

export function createExpoLocalNotifier(): LocalNotifier {
  // The handler runs only in the foreground, where the app's own banner replaces the system's.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async setChannelNames(names) {
      // A channel does not vibrate by default, and a sound alone is easy to miss on a train.
      const behavior = { importance: Notifications.AndroidImportance.HIGH, enableVibrate: true };
      for (const [channelId, name] of Object.entries(names)) {
        await Notifications.setNotificationChannelAsync(channelId, { name, ...behavior });
      }
    },
    getPermission: async () => getPermissionStatus(await Notifications.getPermissionsAsync()),
    requestPermission: async () =>
      getPermissionStatus(
        await Notifications.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
        }),
      ),
    present: (notification) =>
      submitNotification(notification, { channelId: notification.channel }),
    schedule: (notification, delayMs) =>
      submitNotification(notification, {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        // iOS rejects an interval of 0.
        seconds: Math.max(1, Math.round(delayMs / 1000)),
        channelId: notification.channel,
      }),
    async isScheduled(notificationId) {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.some(({ identifier }) => identifier === notificationId);
    },
    cancel: (notificationId) => Notifications.cancelScheduledNotificationAsync(notificationId),
    onOpen(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const target = targetSchema.safeParse(response?.notification.request.content.data);
        if (target.success) {
          Notifications.clearLastNotificationResponse();
          listener(target.data);
        }
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
