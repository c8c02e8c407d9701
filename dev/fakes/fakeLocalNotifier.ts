import type {
  LocalNotification,
  LocalNotifier,
  NotificationTarget,
} from '@gleisfunk/mobile-app/src/ports';

import { createEmitter } from './createEmitter';
import { createFakePermission, type FakePermission } from './fakePermission';

export interface FakeLocalNotifier extends LocalNotifier, FakePermission {
  /** Every call of `present`, oldest first, whatever the permission. */
  presented: LocalNotification[];
  /** Pending notifications by id. They are never delivered. */
  scheduled: Map<string, { notification: LocalNotification; delayMs: number }>;
  /** Simulates a tap on a notification. */
  open(target: NotificationTarget): void;
}

export function createFakeLocalNotifier(): FakeLocalNotifier {
  const taps = createEmitter<NotificationTarget>();
  const presented: FakeLocalNotifier['presented'] = [];
  const scheduled: FakeLocalNotifier['scheduled'] = new Map();
  return {
    ...createFakePermission(),
    presented,
    scheduled,
    open: taps.emit,
    onOpen: taps.subscribe,
    setChannelNames: () => Promise.resolve(),
    async present(notification) {
      presented.push(notification);
    },
    async schedule(notification, delayMs) {
      scheduled.set(notification.id, { notification, delayMs });
    },
    isScheduled: async (notificationId) => scheduled.has(notificationId),
    async cancel(notificationId) {
      scheduled.delete(notificationId);
    },
  };
}
