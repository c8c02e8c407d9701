import type { LocalNotification } from '@gleisfunk/mobile-app/src/ports';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createFakeLocalNotifier, type FakeLocalNotifier } from '../fakes/fakeLocalNotifier';

export interface PageNotifier extends Omit<FakeLocalNotifier, 'presented' | 'scheduled'> {
  /** What the system's notification list would hold, newest first. */
  delivered: StoreApi<LocalNotification[]>;
}

/** Delivers notifications to a list that the toolbar shows. */
export function createPageNotifier(): PageNotifier {
  const notifier = createFakeLocalNotifier();
  const delivered = createStore<LocalNotification[]>(() => []);
  const timersById = new Map<string, number>();

  async function present(notification: LocalNotification): Promise<void> {
    if ((await notifier.getPermission()) === 'granted') {
      const others = delivered.getState().filter(({ id }) => id !== notification.id);
      delivered.setState([notification, ...others], true);
    }
  }

  async function cancel(notificationId: string): Promise<void> {
    window.clearTimeout(timersById.get(notificationId));
  }

  return {
    ...notifier,
    delivered,
    present,
    cancel,
    async schedule(notification, delayMs) {
      await cancel(notification.id);
      timersById.set(
        notification.id,
        window.setTimeout(() => void present(notification), delayMs),
      );
    },
  };
}
