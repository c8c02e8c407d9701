import {
  COLLECTIONS,
  DOCUMENT_SCHEMA_VERSION,
  getExpiresAt,
  MINUTE_MS,
  type Report,
  type ReviewStatus,
} from '@gleisfunk/domain';
import { Timestamp, type Firestore, type WriteBatch } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

export interface ReportSeed extends Partial<Report> {
  /** Alternative to `createdAt`. */
  ageMinutes?: number;
  authorId?: string;
  /** `pending` puts the report in the moderators' queue. */
  reviewStatus?: ReviewStatus;
}

function createSeededReport({ ageMinutes = 0, ...fields }: Omit<ReportSeed, 'authorId'>): Report {
  const report = {
    id: randomUUID(),
    authorEmoji: '🦊',
    type: 'delay' as const,
    stationId: null,
    pointLat: null,
    pointLon: null,
    lineId: null,
    direction: null,
    delayMin: null,
    comment: null,
    createdAt: Date.now() - Math.round(ageMinutes * MINUTE_MS),
    confirmCount: 0,
    denyCount: 0,
    flagCount: 0,
    state: 'active' as const,
    ...fields,
  };
  if (report.stationId === null && report.pointLat === null) {
    throw new TypeError(`Report seed ${report.id} has neither stationId nor pointLat`);
  }
  return { expiresAt: getExpiresAt(report), ...report };
}

function addReportWrites(firestore: Firestore, batch: WriteBatch, seed: ReportSeed): Report {
  const { authorId = `seed-${randomUUID()}`, ...reportFields } = seed;
  const report = createSeededReport(reportFields);
  const { id, createdAt, expiresAt, ...fields } = report;
  batch.set(firestore.collection(COLLECTIONS.reports).doc(id), {
    ...fields,
    schemaVersion: DOCUMENT_SCHEMA_VERSION,
    createdAt: Timestamp.fromMillis(createdAt),
    expiresAt: Timestamp.fromMillis(expiresAt),
  });
  batch.set(firestore.collection(COLLECTIONS.reportOwners).doc(id), {
    schemaVersion: DOCUMENT_SCHEMA_VERSION,
    authorId,
  });
  return report;
}

/** Writes a report and its owner record, bypassing the rules and the quota. */
export async function seedReport(firestore: Firestore, seed: ReportSeed): Promise<Report> {
  const batch = firestore.batch();
  const report = addReportWrites(firestore, batch, seed);
  await batch.commit();
  return report;
}

/** Like `seedReport`, in one commit. */
export async function seedReports(
  firestore: Firestore,
  seeds: readonly ReportSeed[],
): Promise<Report[]> {
  const batch = firestore.batch();
  const reports = seeds.map((seed) => addReportWrites(firestore, batch, seed));
  await batch.commit();
  return reports;
}
