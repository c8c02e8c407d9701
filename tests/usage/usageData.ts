import { mergeUsageCounts, usageShardSchema, type UsageCounts } from '@gleisfunk/domain';
import { createUsageAnalytics } from '@gleisfunk/mobile-app/src/services/usage/createUsageAnalytics';

import type { TestProject } from '../support/projects';
import { readDocuments } from '../support/reportData';
import type { Rider, RiderOptions } from '../support/rider';
import type { FunctionsRecorder } from './functionsRecorder';

/** Gives a rider the production adapter, with every callable request passing through `recorder`. */
export function getProductionOptions(recorder: FunctionsRecorder): RiderOptions {
  return {
    addresses: { functions: recorder.address },
    createAnalytics: ({ appLifecycle, firebase, storage }) =>
      createUsageAnalytics({ appLifecycle, firebase, storage }),
  };
}

/** Sums all days and shards. */
export async function readUsageTotals(project: TestProject): Promise<UsageCounts> {
  const shards = await readDocuments(project, 'usageTotals');
  return mergeUsageCounts(shards.map((shard) => usageShardSchema.parse(shard).counts));
}

export function getUsageStorageKeys(rider: Rider): string[] {
  return [...rider.storage.values.keys()].filter((key) => key.includes('usage'));
}

/**
 * Enters the background, which sends the pending counts, and returns. It resolves after a later
 * request has been answered, so a batch that was sent has reached the recorder by then.
 */
export async function cycleBackground(rider: Rider): Promise<void> {
  rider.lifecycle.setForeground(false);
  rider.lifecycle.setForeground(true);
  await rider.stores.clock.getState().waitForSynchronization();
}
