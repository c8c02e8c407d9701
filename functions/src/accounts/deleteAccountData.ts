import {
  COLLECTIONS,
  DOCUMENT_SCHEMA_VERSION,
  NEUTRAL_EMOJI,
  RETENTION_DAYS,
} from '@gleisfunk/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { getReportReference } from '../reports/reportRecord';
import type { HandlerContext } from '../shared/context';
import { deleteQueryResults, readPages } from '../shared/paging';
import { getDeleteAt } from '../shared/timeToLive';
import { getTombstoneReference } from '../shared/tombstone';

const COLLECTIONS_WITH_USER_ID_FIELD = [
  COLLECTIONS.signInCodes,
  COLLECTIONS.follows,
  COLLECTIONS.weeklyScores,
  COLLECTIONS.votes,
];

const COLLECTIONS_KEYED_BY_USER_ID = [
  COLLECTIONS.profiles,
  COLLECTIONS.pushTokens,
  COLLECTIONS.badgeProgress,
  COLLECTIONS.reportQuotas,
  COLLECTIONS.usageQuotas,
  COLLECTIONS.signInAttempts,
];

/** Removes `userId` from every collection. Idempotent, so a retry continues after a failure. */
export async function deleteAccountData(
  { firestore, now }: HandlerContext,
  userId: string,
): Promise<void> {
  // The tombstone comes first: from here on, neither a client nor a callable writes this uid.
  await getTombstoneReference(firestore, userId).set({
    schemaVersion: DOCUMENT_SCHEMA_VERSION,
    deleteAt: getDeleteAt(now, RETENTION_DAYS.deletionTombstone),
  });
  // Owner records go before points: without them, a late vote trigger cannot credit this uid.
  await anonymizeReports(firestore, userId);
  for (const collection of COLLECTIONS_KEYED_BY_USER_ID) {
    await firestore.collection(collection).doc(userId).delete();
  }
  for (const collection of COLLECTIONS_WITH_USER_ID_FIELD) {
    await deleteQueryResults(firestore.collection(collection).where('userId', '==', userId));
  }
  await anonymizeModerationLog(firestore, userId);
}

async function anonymizeReports(firestore: Firestore, userId: string): Promise<void> {
  const ownerQuery = firestore.collection(COLLECTIONS.reportOwners).where('authorId', '==', userId);
  for await (const owners of readPages(ownerQuery)) {
    await firestore.runTransaction(async (transaction) => {
      const reports = await transaction.getAll(
        ...owners.map(({ id }) => getReportReference(firestore, id)),
      );
      // The retention job can have deleted a report since the query.
      for (const report of reports.filter(({ exists }) => exists)) {
        transaction.update(report.ref, { authorEmoji: NEUTRAL_EMOJI });
      }
      owners.forEach((owner) => transaction.delete(owner.ref));
    });
  }
}

async function anonymizeModerationLog(firestore: Firestore, userId: string): Promise<void> {
  const entryQuery = firestore
    .collection(COLLECTIONS.moderationLog)
    .where('moderatorId', '==', userId);
  for await (const entries of readPages(entryQuery)) {
    const batch = firestore.batch();
    entries.forEach((entry) => batch.update(entry.ref, { moderatorId: null }));
    await batch.commit();
  }
}
