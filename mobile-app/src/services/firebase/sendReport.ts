import {
  COLLECTIONS,
  DOCUMENT_SCHEMA_VERSION,
  QUOTA_SLOTS,
  findFreeQuotaSlot,
  isTooOldToSend,
  type QuotaSlotTimes,
  type Report,
} from '@gleisfunk/domain';
import {
  Timestamp,
  doc,
  runTransaction,
  serverTimestamp,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase/firestore';

import { isPermissionDenied } from './errors';

export type ReportRefusal = 'rateLimited' | 'tooOld' | 'rejected';

interface ReportSubmission {
  uid: string;
  report: Report;
  now: number;
}

/**
 * Publishes a report. Repeating the call with the same `report.id` is safe. Rejects if the
 * outcome is unknown, for example without a connection.
 */
export async function sendReport(
  firestore: Firestore,
  { uid, report, now }: ReportSubmission,
): Promise<'sent' | ReportRefusal> {
  const { id, ...fields } = report;
  const ownerReference = doc(firestore, COLLECTIONS.reportOwners, id);
  const quotaReference = doc(firestore, COLLECTIONS.reportQuotas, uid);
  const schemaVersion = DOCUMENT_SCHEMA_VERSION;

  try {
    // Unlike a batch, a transaction with one attempt is never resent by the SDK.
    return await runTransaction(
      firestore,
      async (transaction) => {
        const [owner, quota] = await Promise.all([
          transaction.get(ownerReference),
          transaction.get(quotaReference),
        ]);
        if (owner.exists()) {
          return 'sent';
        }
        if (isTooOldToSend(report.createdAt, now)) {
          return 'tooOld';
        }
        const slot = findFreeQuotaSlot(getSlotTimes(quota), now);
        if (slot === null) {
          return 'rateLimited';
        }
        transaction.set(doc(firestore, COLLECTIONS.reports, id), {
          ...fields,
          createdAt: Timestamp.fromMillis(report.createdAt),
          expiresAt: Timestamp.fromMillis(report.expiresAt),
          schemaVersion,
        });
        transaction.set(ownerReference, { authorId: uid, schemaVersion });
        transaction.set(
          quotaReference,
          { [slot]: serverTimestamp(), lastReportId: id, schemaVersion },
          { merge: true },
        );
        return 'sent';
      },
      { maxAttempts: 1 },
    );
  } catch (error) {
    if (isPermissionDenied(error)) {
      return 'rejected';
    }
    throw error;
  }
}

function getSlotTimes(quota: DocumentSnapshot): QuotaSlotTimes {
  return Object.fromEntries(
    QUOTA_SLOTS.map((slot) => [slot, (quota.get(slot) as Timestamp | undefined)?.toMillis()]),
  );
}
