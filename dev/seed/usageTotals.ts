import {
  addCalendarDays,
  COLLECTIONS,
  DOCUMENT_SCHEMA_VERSION,
  getCityTime,
  getUsageShardId,
  type DailyUsageCounts,
  type UsageCounts,
} from '@gleisfunk/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { CITY_TIME_ZONE } from './timetable';

const DAY_COUNT = 60;
const DAILY_GROWTH = 1.008;
/** The share of a day's counts that today has so far. */
const TODAY_FACTOR = 0.55;
/** Sunday first, as in `Date.getUTCDay`. */
const WEEKDAY_FACTORS = [0.62, 1, 1.05, 1.08, 1.06, 1.12, 0.78];

/** Invented counts on a weekday, per active device. */
const COUNTS_PER_DEVICE: UsageCounts = {
  'deviceActive:de:ios': 0.27,
  'deviceActive:de:android': 0.31,
  'deviceActive:en:ios': 0.15,
  'deviceActive:en:android': 0.09,
  'deviceActive:es:ios': 0.03,
  'deviceActive:es:android': 0.03,
  'deviceActive:tr:ios': 0.04,
  'deviceActive:tr:android': 0.08,
  'screenViewed:map': 3.1,
  'screenViewed:station': 1.9,
  'screenViewed:trip': 1.2,
  'screenViewed:search': 0.8,
  'screenViewed:reportDetail': 0.7,
  'screenViewed:saved': 0.4,
  'searchCompleted:result': 0.71,
  'searchCompleted:noResult': 0.05,
  'reportStarted:station': 0.14,
  'reportStarted:trip': 0.11,
  'reportSubmitted:delay': 0.1,
  'reportSubmitted:inspection': 0.08,
  'outboxEntrySent:report:immediate': 0.14,
  'outboxEntrySent:report:delayed': 0.025,
  'reportRefused:tooOld': 0.011,
  'reportRefused:rateLimited': 0.004,
  'tripStarted:station:chosen': 0.34,
  'tripStarted:recent:chosen': 0.22,
  'tripBoarded:location': 0.33,
  'tripBoarded:tap': 0.13,
  'tripEnded:arrived': 0.32,
  'tripEnded:manual': 0.17,
  'tripEnded:timeout': 0.05,
  'tripEnded:replaced': 0.02,
  'alertRaised:trip': 0.41,
  'alertOpened:trip': 0.19,
  'alertRaised:follow': 0.3,
  'alertOpened:follow': 0.07,
  'permissionAnswered:location:granted': 0.04,
  'permissionAnswered:location:denied': 0.01,
  'permissionAnswered:notifications:granted': 0.03,
  'permissionAnswered:notifications:denied': 0.015,
};

function createCounts(deviceCount: number, dayIndex: number): UsageCounts {
  const entries = Object.entries(COUNTS_PER_DEVICE).map(([key, countPerDevice], keyIndex) => {
    // Deterministic, so that screenshots repeat.
    const variation = 1 + 0.09 * Math.sin(dayIndex * 2.4 + keyIndex * 0.7);
    return [key, Math.round(deviceCount * countPerDevice * variation)] as const;
  });
  return Object.fromEntries(entries.filter(([, count]) => count > 0));
}

export function getCityToday(): string {
  return getCityTime(Date.now(), CITY_TIME_ZONE).date;
}

export async function writeUsageTotals(
  firestore: Firestore,
  days: DailyUsageCounts,
): Promise<void> {
  const writes = firestore.batch();
  for (const [day, counts] of Object.entries(days)) {
    const reference = firestore.collection(COLLECTIONS.usageTotals).doc(getUsageShardId(day, 0));
    writes.set(reference, { schemaVersion: DOCUMENT_SCHEMA_VERSION, day, counts });
  }
  await writes.commit();
}

/** Writes 60 days of invented totals up to today, with `deviceCount` devices on the first day. */
export function seedUsageTotals(firestore: Firestore, deviceCount = 420): Promise<void> {
  const today = getCityToday();
  const days = Array.from({ length: DAY_COUNT }, (_, dayIndex) => {
    const day = addCalendarDays(today, dayIndex + 1 - DAY_COUNT);
    const weekdayFactor = WEEKDAY_FACTORS[new Date(day).getUTCDay()] ?? 1;
    const factor = weekdayFactor * DAILY_GROWTH ** dayIndex * (day === today ? TODAY_FACTOR : 1);
    return [day, createCounts(deviceCount * factor, dayIndex)] as const;
  });
  return writeUsageTotals(firestore, Object.fromEntries(days));
}
