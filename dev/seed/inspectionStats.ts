import {
  addCalendarDays,
  COLLECTIONS,
  DOCUMENT_SCHEMA_VERSION,
  getCityInstant,
  getCityTime,
  getInspectionBucket,
  getInspectionStatId,
} from '@gleisfunk/domain';
import { getElement } from '@gleisfunk/timetable';
import { FieldValue, Timestamp, type Firestore } from 'firebase-admin/firestore';

import { CITY_TIME_ZONE } from './timetable';

/** Peaks in the rush hours. */
const HOURS = [8, 17, 9, 16, 8, 12, 17, 7, 18, 14, 8, 10, 16, 19, 15, 17, 21];
const MAX_AGE_DAYS = 50;
/** Coprime to `MAX_AGE_DAYS`, so consecutive inspections spread over the whole window. */
const DAY_STEP = 9;

/** Writes `inspectionCount` past inspections at `stationId`, the same ones on every call. */
export async function seedInspectionStats(
  firestore: Firestore,
  stationId: string,
  inspectionCount: number,
): Promise<void> {
  const today = getCityTime(Date.now(), CITY_TIME_ZONE).date;
  const batch = firestore.batch();
  for (let index = 0; index < inspectionCount; index += 1) {
    const date = addCalendarDays(today, -1 - ((index * DAY_STEP) % MAX_AGE_DAYS));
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
