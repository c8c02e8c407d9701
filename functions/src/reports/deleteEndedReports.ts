import { COLLECTIONS, DAY_MS, RETENTION_DAYS } from '@gleisfunk/domain';
import { Timestamp, type Firestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { HandlerContext } from '../shared/context';
import { deleteQueryResults, MAX_IN_FILTER_SIZE, readPages } from '../shared/paging';
import { getOwnerReference } from './reportRecord';

/** Deletes every report past its retention, with all documents that link it to a rider. */
export async function deleteEndedReports({ firestore, now }: HandlerContext): Promise<void> {
  const endedReports = firestore
    .collection(COLLECTIONS.reports)
    .where('expiresAt', '<=', Timestamp.fromMillis(now - RETENTION_DAYS.report * DAY_MS))
    .orderBy('expiresAt');
  for await (const reports of readPages(endedReports, MAX_IN_FILTER_SIZE)) {
    await deleteReports(firestore, reports);
  }
}

/** The reports go last, so that the next run finds them again after a failure. */
async function deleteReports(
  firestore: Firestore,
  reports: QueryDocumentSnapshot[],
): Promise<void> {
  const reportIds = reports.map(({ id }) => id);
  await deleteQueryResults(
    firestore.collection(COLLECTIONS.votes).where('reportId', 'in', reportIds),
  );
  await firestore.runTransaction(async (transaction) => {
    // All slots of such a quota are free. The transaction keeps one that is reused meanwhile.
    const quotas = await transaction.get(
      firestore.collection(COLLECTIONS.reportQuotas).where('lastReportId', 'in', reportIds),
    );
    quotas.forEach((quota) => transaction.delete(quota.ref));
    for (const report of reports) {
      transaction.delete(report.ref).delete(getOwnerReference(firestore, report.id));
    }
  });
}
