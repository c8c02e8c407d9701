import {
  COLLECTIONS,
  DOCUMENT_SCHEMA_VERSION,
  getUsageShardId,
  isRecentUsageDay,
  MAX_USAGE_BATCH_AGE_DAYS,
  USAGE_SHARD_COUNT,
  type DailyUsageCounts,
  type UsageBatch,
} from '@gleisfunk/domain';
import { FieldValue, GrpcStatus, type DocumentReference } from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';

import type { CallerContext } from '../shared/context';
import { createRefusal } from '../shared/refusal';
import { getDeleteAt } from '../shared/timeToLive';
import { consumeUsageQuota } from './consumeUsageQuota';
import { loadToday } from './loadToday';

/** Outlasts the last day on which a batch with tomorrow's counts is accepted, in any time zone. */
const BATCH_KEY_RETENTION_DAYS = MAX_USAGE_BATCH_AGE_DAYS + 3;

/**
 * Adds a batch to the daily totals, once. The quota holds the uid, so it is written in a commit of
 * its own: no commit and no document joins a uid with a count or a batch id. Nothing is logged.
 */
export async function recordUsageBatch(
  context: CallerContext,
  { batchId, days }: UsageBatch,
): Promise<Record<string, never>> {
  const today = await loadToday(context);
  assertRecentDays(days, today);
  const keyReference = context.firestore.collection(COLLECTIONS.usageBatchKeys).doc(batchId);
  if (!(await keyReference.get()).exists) {
    await consumeUsageQuota(context, today);
    await addToTotals(keyReference, days, today);
  }
  return {};
}

function assertRecentDays(days: DailyUsageCounts, today: string): void {
  const invalidDay = Object.keys(days).find(
    (day) => !isRecentUsageDay(day, today, MAX_USAGE_BATCH_AGE_DAYS),
  );
  if (invalidDay !== undefined) {
    throw createRefusal(
      'invalidRequest',
      `day ${invalidDay} is not within ${MAX_USAGE_BATCH_AGE_DAYS} days before and 1 after ${today}`,
    );
  }
}

/** Creating the key makes the whole commit fail for a second delivery, without a transaction. */
async function addToTotals(
  keyReference: DocumentReference,
  days: DailyUsageCounts,
  today: string,
): Promise<void> {
  const { firestore } = keyReference;
  const writes = firestore.batch().create(keyReference, {
    schemaVersion: DOCUMENT_SCHEMA_VERSION,
    deleteAt: getDeleteAt(Date.parse(today), BATCH_KEY_RETENTION_DAYS),
  });
  const shardIndex = randomInt(USAGE_SHARD_COUNT);
  for (const [day, counts] of Object.entries(days)) {
    const increments = Object.entries(counts).map(
      ([key, count]) => [key, FieldValue.increment(count)] as const,
    );
    writes.set(
      firestore.collection(COLLECTIONS.usageTotals).doc(getUsageShardId(day, shardIndex)),
      { schemaVersion: DOCUMENT_SCHEMA_VERSION, day, counts: Object.fromEntries(increments) },
      { merge: true },
    );
  }
  try {
    await writes.commit();
  } catch (error) {
    if (!isAlreadyExistsError(error)) {
      throw error;
    }
  }
}

function isAlreadyExistsError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === GrpcStatus.ALREADY_EXISTS;
}
