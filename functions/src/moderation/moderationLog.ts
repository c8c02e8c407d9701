import {
  COLLECTIONS,
  DOCUMENT_SCHEMA_VERSION,
  RETENTION_DAYS,
  type ModerationAction,
} from '@gleisfunk/domain';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import type { CallerContext } from '../shared/context';
import { getDeleteAt } from '../shared/timeToLive';

/** `targetId` is the id of the report or the notice. */
export function logModerationAction(
  { firestore, now, userId }: CallerContext,
  transaction: Transaction,
  action: ModerationAction | 'saveNotice' | 'deleteNotice',
  targetId: string,
): void {
  transaction.create(firestore.collection(COLLECTIONS.moderationLog).doc(), {
    schemaVersion: DOCUMENT_SCHEMA_VERSION,
    action,
    targetId,
    moderatorId: userId,
    createdAt: Timestamp.fromMillis(now),
    deleteAt: getDeleteAt(now, RETENTION_DAYS.moderationLog),
  });
}
