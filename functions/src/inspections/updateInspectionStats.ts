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
import { FieldValue, Timestamp, type Firestore } from 'firebase-admin/firestore';

import type { DocumentWriter } from '../shared/writes';

/**
 * Adds `report` to the history when it starts to qualify, and removes it when a moderator hides
 * it afterwards. Returns the `inspectionStatId` that the same commit must store on the report.
 */
export function updateInspectionStats(
  firestore: Firestore,
  writer: DocumentWriter,
  report: Report & { inspectionStatId: string | null },
  timetableIndex: TimetableIndex,
): string | null {
  const stats = firestore.collection(COLLECTIONS.inspectionStats);
  if (!isCountedInInspectionHistory(report)) {
    if (report.inspectionStatId !== null) {
      writer.update(stats.doc(report.inspectionStatId), { count: FieldValue.increment(-1) });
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
  writer.set(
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
