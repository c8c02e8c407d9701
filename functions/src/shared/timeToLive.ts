import { DAY_MS } from '@gleisfunk/domain';
import { Timestamp } from 'firebase-admin/firestore';

/** Returns the value of a `deleteAt` field, on which firestore.indexes.json sets a TTL policy. */
export function getDeleteAt(now: number, retentionDays: number): Timestamp {
  return Timestamp.fromMillis(now + retentionDays * DAY_MS);
}
