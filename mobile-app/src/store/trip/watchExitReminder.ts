import { MINUTE_MS, SECOND_MS, getReminderTime, getStop, type Trip } from '@gleisfunk/domain';
import * as z from 'zod/mini';

import { formatLegName } from '../../i18n/formatTransit';
import { getTranslator, type Translate } from '../../i18n/translator';
import type { LocalNotification } from '../../ports';
import { createOperationQueue } from '../../services/createOperationQueue';
import { createPersistedValue } from '../../services/createPersistedValue';
import type { CoreStores } from '../createCoreStores';
import type { StoreContext } from '../StoreContext';
import type { TripStores } from './createTripStores';

const NOTIFICATION_ID = 'exit-reminder';

/** A smaller shift of the due time is not worth a call to the operating system. */
const RESCHEDULE_THRESHOLD_MS = 15 * SECOND_MS;

/** A reminder was premature, and is repeated, if a correction postpones it by more than this. */
const REPEAT_THRESHOLD_MS = 2 * MINUTE_MS;

/** The banner for a reminder that the system delivered longer ago would mislead. */
const MAX_BANNER_DELAY_MS = MINUTE_MS;

const reminderSchema = z.nullable(
  z.object({
    exitKey: z.string(),
    dueAt: z.number(),
    /** Whether a fix or a tap, not only the estimate, has reached the stop before the exit. */
    isConfirmed: z.boolean(),
    isDelivered: z.boolean(),
  }),
);
type Reminder = z.infer<typeof reminderSchema>;
type ReminderTiming = Pick<NonNullable<Reminder>, 'dueAt' | 'isConfirmed'>;

function getExitKey({ startedAt, leg }: Trip): string {
  return [startedAt, leg.line.id, leg.direction, leg.exitIndex].join(' ');
}

/** At the stop before the exit, each fix moves `dueAt`, which is no correction. */
function isPremature(earlier: ReminderTiming, corrected: ReminderTiming): boolean {
  const isStillConfirmed = earlier.isConfirmed && corrected.isConfirmed;
  return !isStillConfirmed && corrected.dueAt - earlier.dueAt > REPEAT_THRESHOLD_MS;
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
  const line = formatLegName(nextLeg, t);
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
  const enqueueOperation = createOperationQueue();

  /** Keeps the calls in order, so that a cancellation cannot overtake the reminder it cancels. */
  function enqueueNotifierCall(operation: () => Promise<void>): void {
    void enqueueOperation('Updating the exit reminder', operation);
  }

  function setReminder(value: Reminder): void {
    reminder = value;
    persistedReminder.saveInBackground(value);
  }

  function cancelReminder(): void {
    if (reminder !== null) {
      setReminder(null);
      enqueueNotifierCall(() => localNotifier.cancel(NOTIFICATION_ID));
    }
  }

  async function presentReminder(notification: LocalNotification): Promise<void> {
    await localNotifier.cancel(NOTIFICATION_ID);
    await localNotifier.present(notification);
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
    const isConfirmed = trip.position.stopIndex === trip.leg.exitIndex - 1;
    const due = { exitKey, dueAt, isConfirmed };
    const current = reminder?.exitKey === exitKey && !isPremature(reminder, due) ? reminder : null;
    const t = getTranslator(settings.getState().locale);
    const notification = createReminderNotification(trip, t);

    if (current?.isDelivered) {
      if (isConfirmed && !current.isConfirmed) {
        setReminder({ ...current, isConfirmed });
      }
    } else if (current !== null && current.dueAt <= now) {
      setReminder({ ...current, isConfirmed, isDelivered: true });
      enqueueNotifierCall(async () => {
        // Android 14 delivers late unless the rider has allowed exact alarms.
        if (await localNotifier.isScheduled(NOTIFICATION_ID)) {
          await presentReminder(notification);
        }
      });
      if (now - current.dueAt <= MAX_BANNER_DELAY_MS) {
        alerts.getState().showBanner({ ...notification, report: null });
      }
    } else if (dueAt <= now) {
      setReminder({ ...due, isDelivered: true });
      enqueueNotifierCall(() => presentReminder(notification));
      alerts.getState().showBanner({ ...notification, report: null });
    } else if (current === null || Math.abs(dueAt - current.dueAt) >= RESCHEDULE_THRESHOLD_MS) {
      setReminder({ ...due, isDelivered: false });
      enqueueNotifierCall(() => localNotifier.schedule(notification, dueAt - now));
    }
  }

  /** The operating system holds the text in the language that it was scheduled in. */
  function translateScheduledReminder(): void {
    if (reminder !== null && !reminder.isDelivered && reminder.dueAt > clock.getState().getNow()) {
      cancelReminder();
      updateReminder();
    }
  }

  [clock, tripPreferences, tripStore].forEach((source) =>
    context.addCleanup(source.subscribe(updateReminder)),
  );
  context.addCleanup(
    settings.subscribe(({ locale }, previous) => {
      if (locale !== previous.locale) {
        translateScheduledReminder();
      }
    }),
  );
  updateReminder();
}
