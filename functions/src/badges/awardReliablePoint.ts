import {
  addReliablePoint,
  badgeProgressSchema,
  COLLECTIONS,
  DOCUMENT_SCHEMA_VERSION,
  getWeeklyScoreId,
  getWeekStart,
  INITIAL_BADGE_PROGRESS,
  RETENTION_DAYS,
  type BadgeProgress,
} from '@gleisfunk/domain';
import {
  FieldValue,
  Timestamp,
  type DocumentData,
  type WriteBatch,
} from 'firebase-admin/firestore';

import { getOwnerReference, parseAuthorId } from '../reports/reportRecord';
import type { HandlerContext } from '../shared/context';
import { getDeleteAt } from '../shared/timeToLive';

/** Adds the writes that credit the author of `reportId` to `batch`, with their preconditions. */
export async function awardReliablePoint(
  { firestore, now }: HandlerContext,
  batch: WriteBatch,
  reportId: string,
  timeZone: string,
): Promise<void> {
  const ownerReference = getOwnerReference(firestore, reportId);
  const userId = parseAuthorId(await ownerReference.get());
  if (userId === null) {
    return;
  }
  // Changes nothing, but fails the commit once account deletion has removed the owner record.
  batch.update(ownerReference, { authorId: userId });

  const stored = await firestore.collection(COLLECTIONS.badgeProgress).doc(userId).get();
  const progress = stored.exists
    ? badgeProgressSchema.parse(stored.data())
    : INITIAL_BADGE_PROGRESS;
  const progressDocument = createProgressDocument(userId, addReliablePoint(progress, now));
  if (stored.exists) {
    batch.update(stored.ref, progressDocument, { lastUpdateTime: stored.updateTime });
  } else {
    batch.create(stored.ref, progressDocument);
  }

  const weekStart = getWeekStart(now, timeZone);
  batch.set(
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

function createProgressDocument(userId: string, progress: BadgeProgress): DocumentData {
  const earnedAt = Object.fromEntries(
    Object.entries(progress.earnedAt).map(([tier, time]) => [tier, Timestamp.fromMillis(time)]),
  );
  return { ...progress, schemaVersion: DOCUMENT_SCHEMA_VERSION, userId, earnedAt };
}
