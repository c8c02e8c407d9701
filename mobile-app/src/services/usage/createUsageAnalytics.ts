import type { Analytics, FirebaseClients } from '../../ports';
import { sendUsageBatch } from '../firebase/usage';
import { createBatchingAnalytics, type BatchingAnalyticsOptions } from './createBatchingAnalytics';

interface UsageAnalyticsOptions extends Omit<BatchingAnalyticsOptions, 'sendBatch'> {
  firebase: FirebaseClients;
}

/** The production adapter. It reads, stores and sends nothing until the consent gate calls it. */
export function createUsageAnalytics({ firebase, ...options }: UsageAnalyticsOptions): Analytics {
  return createBatchingAnalytics({
    ...options,
    sendBatch: (batch, signal) => sendUsageBatch(firebase, batch, signal),
  });
}
