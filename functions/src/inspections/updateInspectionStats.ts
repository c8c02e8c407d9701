import {
  COLLECTIONS,
  DOCUMENT_SCHEMA_VERSION,
  getInspectionBucket,
  getInspectionStatId,
  isCountedInInspectionHistory,
  resolveStationId,
  type Report,
} from '@gleisfunk/domain';
import type { TimetableIndex } from '@gleisfunk/timetable';
import { FieldValue, Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';

/**
 * Adds `report` to the history when it starts to qualify, and removes it when a moderator hides
 * it afterwards. Returns the `inspectionStatId` that the same transaction must store on the report.
 */
export function updateInspectionStats(
  firestore: Firestore,
  transaction: Transaction,
  report: Report & { inspectionStatId: string | null },
  timetableIndex: TimetableIndex,
): string | null {
  const stats = firestore.collection(COLLECTIONS.inspectionStats);
  if (!isCountedInInspectionHistory(report)) {
    if (report.inspectionStatId !== null) {
      transaction.update(stats.doc(report.inspectionStatId), { count: FieldValue.increment(-1) });
    }
    return null;
  }
  if (report.inspectionStatId !== null) {
    return report.inspectionStatId;
  }

  const stationId = resolveStationId(report, timetableIndex);
  if (stationId === null || timetableIndex.getStation(stationId) === undefined) {
    return null;
  }
  const { timeZone } = timetableIndex.timetable.metadata;
  const bucket = getInspectionBucket(stationId, report.createdAt, timeZone);
  const statId = getInspectionStatId(bucket);
  transaction.set(
    stats.doc(statId),
    {
      ...bucket,
      schemaVersion: DOCUMENT_SCHEMA_VERSION,
      count: FieldValue.increment(1),
      deleteAt: Timestamp.fromMillis(bucket.deleteAt),
    },
    { merge: true },
  );
  return statId;
}
