import {
  addCalendarDays,
  COLLECTIONS,
  DOCUMENT_SCHEMA_VERSION,
  getCityInstant,
  getInspectionBucket,
  getInspectionStatId,
  getWeekStart,
} from '@gleisfunk/domain';
import { getElement } from '@gleisfunk/timetable';
import { FieldValue, Timestamp, type Firestore } from 'firebase-admin/firestore';

import { CITY_TIME_ZONE } from './timetable';

/** Peaks in the rush hours. */
const HOURS = [8, 17, 9, 16, 8, 12, 17, 7, 18, 14, 8, 10, 16, 19, 15, 17, 21];
/** Peaks on Wednesday; 0 is Monday. */
const WEEKDAYS = [2, 1, 3, 2, 4, 0, 2, 3, 1, 5, 2, 4, 3, 0, 1, 6];
const WEEK_COUNT = 5;

/** Writes `inspectionCount` past inspections at `stationId`, the same ones on every call. */
export async function seedInspectionStats(
  firestore: Firestore,
  stationId: string,
  inspectionCount: number,
): Promise<void> {
  const weekStart = getWeekStart(Date.now(), CITY_TIME_ZONE);
  const batch = firestore.batch();
  for (let index = 0; index < inspectionCount; index += 1) {
    const weekday = getElement(WEEKDAYS, index % WEEKDAYS.length);
    const date = addCalendarDays(weekStart, weekday - 7 * (1 + (index % WEEK_COUNT)));
    const createdAt = getCityInstant(date, getElement(HOURS, index % HOURS.length), CITY_TIME_ZONE);
    const bucket = getInspectionBucket(stationId, createdAt, CITY_TIME_ZONE);
    batch.set(
      firestore.collection(COLLECTIONS.inspectionStats).doc(getInspectionStatId(bucket)),
      {
        ...bucket,
        count: FieldValue.increment(1),
        deleteAt: Timestamp.fromMillis(bucket.deleteAt),
        schemaVersion: DOCUMENT_SCHEMA_VERSION,
      },
      { merge: true },
    );
  }
  await batch.commit();
}
