import { MINUTE_MS, SECOND_MS, getReminderTime, getStop, type Trip } from '@gleisfunk/domain';
import * as z from 'zod/mini';

import { formatDirection } from '../../i18n/formatTransit';
import { getTranslator, type Translate } from '../../i18n/translator';
import type { LocalNotification } from '../../ports';
import { createPersistedValue } from '../../services/createPersistedValue';
import { logError } from '../../services/logError';
import type { CoreStores } from '../createCoreStores';
import type { StoreContext } from '../StoreContext';
import type { TripStores } from './createTripStores';

const NOTIFICATION_ID = 'exit-reminder';

/** A smaller shift of the due time is not worth a call to the operating system. */
const RESCHEDULE_THRESHOLD_MS = 15 * SECOND_MS;

/** A reminder was premature, and is repeated, if a correction moves it this far into the future. */
const REPEAT_THRESHOLD_MS = 2 * MINUTE_MS;

/** The banner for a reminder that the system delivered longer ago would mislead. */
const MAX_BANNER_DELAY_MS = MINUTE_MS;

const reminderSchema = z.nullable(
  z.object({ exitKey: z.string(), dueAt: z.number(), isDelivered: z.boolean() }),
);
type Reminder = z.infer<typeof reminderSchema>;

function getExitKey({ startedAt, leg }: Trip): string {
  return [startedAt, leg.line.id, leg.direction, leg.exitIndex].join(' ');
}

function createReminderNotification({ leg, nextLeg }: Trip, t: Translate): LocalNotification {
  const station = getStop(leg, leg.exitIndex).name;
  const fields = {
    id: NOTIFICATION_ID,
    channel: 'reminders',
    target: { kind: 'reminder' },
  } as const;
  if (nextLeg === null) {
    return { ...fields, title: t('alerts.reminder.exit'), body: station };
  }
  const line = `${nextLeg.line.shortName} ${formatDirection(nextLeg.directionLabel, t)}`;
  return { ...fields, title: t('alerts.reminder.change'), body: `${station} · ${line}` };
}

/**
 * Reminds the rider one stop before the exit. The operating system holds the reminder for the
 * estimated time, because a tunnel may bring no callback at all.
 */
export async function watchExitReminder(
  context: StoreContext,
  { alerts, clock, settings, trip: tripStore, tripPreferences }: CoreStores & TripStores,
): Promise<void> {
  const { localNotifier } = context;
  const persistedReminder = createPersistedValue(context.storage, {
    key: 'exitReminder',
    version: 1,
    schema: reminderSchema,
  });
  let reminder = await persistedReminder.load();
  let lastOperation = Promise.resolve();

  /** Keeps the calls in order, so that a cancellation cannot overtake the reminder it cancels. */
  function enqueue(operation: () => Promise<void>): void {
    lastOperation = lastOperation
      .then(operation)
      .catch((error: unknown) => logError('Updating the exit reminder', error));
  }

  function setReminder(value: Reminder): void {
    reminder = value;
    persistedReminder.saveInBackground(value);
  }

  function cancelReminder(): void {
    if (reminder !== null) {
      setReminder(null);
      enqueue(() => localNotifier.cancel(NOTIFICATION_ID));
    }
  }

  function updateReminder(): void {
    const { trip } = tripStore.getState();
    const dueAt = trip && getReminderTime(trip);
    if (trip === null || dueAt === null || !tripPreferences.getState().isReminderEnabled) {
      cancelReminder();
      return;
    }

    const now = clock.getState().getNow();
    const exitKey = getExitKey(trip);
    const current = reminder?.exitKey === exitKey ? reminder : null;
    const notification = createReminderNotification(
      trip,
      getTranslator(settings.getState().locale),
    );
    const showBanner = () => alerts.getState().showBanner({ ...notification, report: null });
    const isPremature = dueAt - now > REPEAT_THRESHOLD_MS;

    if (current !== null && (current.isDelivered || current.dueAt <= now) && !isPremature) {
      if (!current.isDelivered) {
        setReminder({ ...current, isDelivered: true });
        if (now - current.dueAt <= MAX_BANNER_DELAY_MS) {
          showBanner();
        }
      }
    } else if (dueAt <= now) {
      setReminder({ exitKey, dueAt, isDelivered: true });
      enqueue(() => localNotifier.cancel(NOTIFICATION_ID));
      enqueue(() => localNotifier.present(notification));
      showBanner();
    } else if (current === null || Math.abs(dueAt - current.dueAt) >= RESCHEDULE_THRESHOLD_MS) {
      setReminder({ exitKey, dueAt, isDelivered: false });
      enqueue(() => localNotifier.schedule(notification, dueAt - now));
    }
  }

  [clock, tripPreferences, tripStore].forEach((source) =>
    context.addCleanup(source.subscribe(updateReminder)),
  );
  updateReminder();
}
