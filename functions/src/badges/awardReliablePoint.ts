import {
  addReliablePoint,
  badgeProgressSchema,
  COLLECTIONS,
  DOCUMENT_SCHEMA_VERSION,
  getWeeklyScoreId,
  getWeekStart,
  INITIAL_BADGE_PROGRESS,
  RETENTION_DAYS,
} from '@gleisfunk/domain';
import { FieldValue, Timestamp, type Transaction } from 'firebase-admin/firestore';

import { getOwnerReference, parseAuthorId } from '../reports/reportRecord';
import type { HandlerContext } from '../shared/context';
import { getDeleteAt } from '../shared/timeToLive';
import { isAccountDeleted } from '../shared/tombstone';

/** Credits the author of `reportId`. It reads, so it must precede the writes of `transaction`. */
export async function awardReliablePoint(
  { firestore, now }: HandlerContext,
  transaction: Transaction,
  reportId: string,
  timeZone: string,
): Promise<void> {
  const userId = parseAuthorId(await transaction.get(getOwnerReference(firestore, reportId)));
  if (userId === null || (await isAccountDeleted(firestore, transaction, userId))) {
    return;
  }

  const stored = await transaction.get(firestore.collection(COLLECTIONS.badgeProgress).doc(userId));
  const progress = addReliablePoint(
    stored.exists ? badgeProgressSchema.parse(stored.data()) : INITIAL_BADGE_PROGRESS,
    now,
  );
  transaction.set(stored.ref, {
    ...progress,
    schemaVersion: DOCUMENT_SCHEMA_VERSION,
    userId,
    earnedAt: Object.fromEntries(
      Object.entries(progress.earnedAt).map(([tier, time]) => [tier, Timestamp.fromMillis(time)]),
    ),
  });

  const weekStart = getWeekStart(now, timeZone);
  transaction.set(
    firestore.collection(COLLECTIONS.weeklyScores).doc(getWeeklyScoreId(weekStart, userId)),
    {
      schemaVersion: DOCUMENT_SCHEMA_VERSION,
      userId,
      weekStart,
      score: FieldValue.increment(1),
      updatedAt: Timestamp.fromMillis(now),
      deleteAt: getDeleteAt(now, RETENTION_DAYS.weeklyScore),
    },
    { merge: true },
  );
}
