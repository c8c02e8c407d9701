import { COLLECTIONS, instantSchema, reportSchema, REVIEW_STATUSES } from '@gleisfunk/domain';
import type { TimetableIndex } from '@gleisfunk/timetable';
import {
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import * as z from 'zod/mini';

import { updateInspectionStats } from '../inspections/updateInspectionStats';
import { createRefusal } from '../shared/refusal';
import type { DocumentWriter } from '../shared/writes';

/** The server's fields are absent until its first update. Anyone can read them. */
const reportRecordSchema = z.extend(reportSchema, {
  createdAt: instantSchema,
  expiresAt: instantSchema,
  reviewStatus: z.prefault(z.enum(REVIEW_STATUSES), 'unflagged'),
  /** The document of `inspectionStats` that counts this report. */
  inspectionStatId: z.prefault(z.nullable(z.string()), null),
  /** The version of the document that was read; not a stored field. */
  updateTime: z.custom<Timestamp>(),
});
export type ReportRecord = z.infer<typeof reportRecordSchema>;

export function getReportReference(firestore: Firestore, reportId: string): DocumentReference {
  return firestore.collection(COLLECTIONS.reports).doc(reportId);
}

export function getOwnerReference(firestore: Firestore, reportId: string): DocumentReference {
  return firestore.collection(COLLECTIONS.reportOwners).doc(reportId);
}

/** Returns `null` for a missing document. */
export function parseReportRecord(snapshot: DocumentSnapshot): ReportRecord | null {
  const { exists, id, updateTime } = snapshot;
  return exists ? reportRecordSchema.parse({ ...snapshot.data(), id, updateTime }) : null;
}

/** Returns `null` for a missing owner record, which means that the account was deleted. */
export function parseAuthorId(ownerSnapshot: DocumentSnapshot): string | null {
  return ownerSnapshot.exists ? z.string().parse(ownerSnapshot.get('authorId')) : null;
}

/** Refuses the call if the report does not exist. */
export async function readRequestedReport(
  firestore: Firestore,
  transaction: Transaction,
  reportId: string,
): Promise<ReportRecord> {
  const report = parseReportRecord(await transaction.get(getReportReference(firestore, reportId)));
  if (report === null) {
    throw createRefusal('reportNotFound', `No report has reportId ${reportId}`);
  }
  return report;
}

/**
 * Writes the fields that the server changes, and keeps the inspection history consistent. The
 * commit fails if the report has changed since it was read.
 */
export function writeReportRecord(
  firestore: Firestore,
  writer: DocumentWriter,
  report: ReportRecord,
  timetableIndex: TimetableIndex,
): void {
  const { confirmCount, denyCount, flagCount, state, reviewStatus } = report;
  writer.update(
    getReportReference(firestore, report.id),
    {
      confirmCount,
      denyCount,
      flagCount,
      state,
      reviewStatus,
      expiresAt: Timestamp.fromMillis(report.expiresAt),
      inspectionStatId: updateInspectionStats(firestore, writer, report, timetableIndex),
    },
    { lastUpdateTime: report.updateTime },
  );
}
