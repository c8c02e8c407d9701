import {
  COLLECTIONS,
  DOCUMENT_SCHEMA_VERSION,
  MAX_DAILY_USAGE_BATCH_COUNT,
} from '@gleisfunk/domain';
import * as z from 'zod/mini';

import type { CallerContext } from '../shared/context';
import { createRefusal } from '../shared/refusal';
import { getDeleteAt } from '../shared/timeToLive';
import { assertAccountExists } from '../shared/tombstone';

const QUOTA_RETENTION_DAYS = 2;

const quotaSchema = z.optional(z.object({ day: z.string(), batchCount: z.int() }));

/** Counts one batch against the caller's limit for `today`. It never sees the batch itself. */
export async function consumeUsageQuota(
  { firestore, userId }: CallerContext,
  today: string,
): Promise<void> {
  const quotaReference = firestore.collection(COLLECTIONS.usageQuotas).doc(userId);
  await firestore.runTransaction(async (transaction) => {
    await assertAccountExists(firestore, transaction, userId);
    const quota = quotaSchema.parse((await transaction.get(quotaReference)).data());
    const batchCount = quota?.day === today ? quota.batchCount : 0;
    if (batchCount >= MAX_DAILY_USAGE_BATCH_COUNT) {
      throw createRefusal(
        'usageQuotaExceeded',
        `The caller has sent ${MAX_DAILY_USAGE_BATCH_COUNT} batches on day ${today}`,
      );
    }
    transaction.set(quotaReference, {
      schemaVersion: DOCUMENT_SCHEMA_VERSION,
      day: today,
      batchCount: batchCount + 1,
      deleteAt: getDeleteAt(Date.parse(today), QUOTA_RETENTION_DAYS),
    });
  });
}
