import {
  mergeUsageCounts,
  usageBatchSchema,
  type UsageBatch,
  type UsageCounts,
} from '@gleisfunk/domain';
import { FirebaseError } from 'firebase/app';

/** `loseResponse` stores the batch and fails. `delay` stores it and responds after a minute. */
export const SERVER_MODES = ['accept', 'unreachable', 'loseResponse', 'delay'] as const;
export const RESPONSE_DELAY_MS = 60_000;

interface FakeUsageServer {
  mode: (typeof SERVER_MODES)[number];
  /** Every attempt, also the failed ones. */
  requests: UsageBatch[];
  sendBatch(batch: UsageBatch): Promise<boolean>;
  /** Counts each batch id once. */
  getTotals(): UsageCounts;
}

export function createFakeUsageServer(): FakeUsageServer {
  const storedBatches = new Map<string, UsageBatch>();
  const server: FakeUsageServer = {
    mode: 'accept',
    requests: [],
    async sendBatch(batch) {
      server.requests.push(usageBatchSchema.parse(batch));
      if (server.mode !== 'unreachable' && !storedBatches.has(batch.batchId)) {
        storedBatches.set(batch.batchId, batch);
      }
      if (server.mode === 'unreachable' || server.mode === 'loseResponse') {
        throw new FirebaseError('functions/internal', 'The connection failed');
      }
      if (server.mode === 'delay') {
        await new Promise<void>((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
      }
      return true;
    },
    getTotals: () =>
      mergeUsageCounts([...storedBatches.values()].flatMap(({ days }) => Object.values(days))),
  };
  return server;
}
