import { sumUsageShards, usageShardSchema, type UsageBatch } from '@gleisfunk/domain';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { randomUUID } from 'node:crypto';

import { createPrivateProject } from '../../../tests/support/projects';
import { findUserId } from '../../testing/findUserId';
import { createRefusalMatcher, NOW, readCollection, readDocument } from '../../testing/fixtures';
import { recordUsageBatch } from './recordUsageBatch';

jest.mock('firebase-functions/logger');

const TODAY = '2026-07-08';
const USER_ID = 'rider-uid';

let firestore: Firestore;

beforeEach(async () => {
  ({ firestore } = await createPrivateProject());
});

afterEach(() => jest.restoreAllMocks());

function createBatch(days: UsageBatch['days'] = { [TODAY]: { tierReached: 2 } }): UsageBatch {
  return { batchId: randomUUID(), consentVersion: 1, days };
}

function recordBatch(batch: UsageBatch, { userId = USER_ID, now = NOW } = {}) {
  return recordUsageBatch({ firestore, userId, now }, batch);
}

async function readTotals() {
  const shards = await readCollection(firestore, 'usageTotals');
  return sumUsageShards(shards.map((shard) => usageShardSchema.parse(shard)));
}

function seedQuota(day: string, batchCount: number) {
  return firestore.doc(`usageQuotas/${USER_ID}`).set({ day, batchCount });
}

describe('totals', () => {
  it('adds batches by day and counter', async () => {
    await recordBatch(
      createBatch({ '2026-07-07': { tierReached: 1 }, [TODAY]: { tierReached: 2 } }),
    );
    await recordBatch(createBatch({ [TODAY]: { tierReached: 3, 'tripEnded:arrived': 1 } }));
    expect(await readTotals()).toEqual({
      '2026-07-07': { tierReached: 1 },
      [TODAY]: { tierReached: 5, 'tripEnded:arrived': 1 },
    });
  });

  it('ignores a repeated batch id, also from another account', async () => {
    const batch = createBatch();
    await recordBatch(batch);
    await recordBatch(batch);
    await recordBatch(batch, { userId: 'next-uid' });
    expect(await readTotals()).toEqual({ [TODAY]: { tierReached: 2 } });
  });

  it('are exact after 100 concurrent batches that are each delivered twice', async () => {
    const deliveries = Array.from({ length: 100 }, (_, index) => {
      const batch = createBatch({
        '2026-07-07': { tierReached: 1 },
        [TODAY]: { 'screenViewed:map': index + 1 },
      });
      return [
        recordBatch(batch, { userId: `rider-${index}` }),
        recordBatch(batch, { userId: `rider-${index}` }),
      ];
    });
    await Promise.all(deliveries.flat());
    expect(await readTotals()).toEqual({
      '2026-07-07': { tierReached: 100 },
      [TODAY]: { 'screenViewed:map': 5050 },
    });
  });
});

describe('age limit', () => {
  it.each(['2026-07-01', '2026-07-09'])('accepts day %s', async (day) => {
    await recordBatch(createBatch({ [day]: { tierReached: 1 } }));
    expect(await readTotals()).toEqual({ [day]: { tierReached: 1 } });
  });

  it.each(['2026-06-30', '2026-07-10'])('refuses day %s and writes nothing', async (day) => {
    const batch = createBatch({ [TODAY]: { tierReached: 1 }, [day]: { tierReached: 1 } });
    await expect(recordBatch(batch)).rejects.toMatchObject(createRefusalMatcher('invalidRequest'));
    expect(await firestore.listCollections()).toEqual([]);
  });

  it('keeps a batch id until its batch is too old to be accepted', async () => {
    const batch = createBatch({ '2026-07-09': { tierReached: 1 } });
    await recordBatch(batch);
    const key = await readDocument(firestore, `usageBatchKeys/${batch.batchId}`);
    await expect(recordBatch(batch, { now: key?.deleteAt.toMillis() })).rejects.toMatchObject(
      createRefusalMatcher('invalidRequest'),
    );
  });
});

describe('quota', () => {
  it('refuses the 201st batch of a day', async () => {
    await seedQuota(TODAY, 199);
    await recordBatch(createBatch());
    await expect(recordBatch(createBatch())).rejects.toMatchObject(
      createRefusalMatcher('usageQuotaExceeded'),
    );
    expect(await readTotals()).toEqual({ [TODAY]: { tierReached: 2 } });
  });

  it('holds for concurrent batches', async () => {
    await seedQuota(TODAY, 198);
    await Promise.allSettled(Array.from({ length: 4 }, () => recordBatch(createBatch())));
    expect(await readTotals()).toEqual({ [TODAY]: { tierReached: 4 } });
  });

  it("starts again at the city's midnight", async () => {
    await seedQuota(TODAY, 200);
    await recordBatch(createBatch(), { now: Date.parse('2026-07-08T22:00:00Z') });
    expect(await readDocument(firestore, `usageQuotas/${USER_ID}`)).toMatchObject({
      day: '2026-07-09',
      batchCount: 1,
    });
  });

  it('is not charged for a repeated batch', async () => {
    const batch = createBatch();
    await recordBatch(batch);
    await recordBatch(batch);
    expect(await readDocument(firestore, `usageQuotas/${USER_ID}`)).toMatchObject({
      batchCount: 1,
    });
  });

  it('is not created again for a deleted account', async () => {
    await firestore.doc(`deletionTombstones/${USER_ID}`).set({});
    await expect(recordBatch(createBatch())).rejects.toMatchObject(
      createRefusalMatcher('accountDeleted'),
    );
    expect(await readCollection(firestore, 'usageQuotas')).toEqual([]);
  });
});

describe('privacy', () => {
  it('stores the uid only as the id of the quota', async () => {
    await recordBatch(createBatch());
    expect(await findUserId(firestore, USER_ID)).toEqual([`usageQuotas/${USER_ID}`]);
  });

  it('stores exactly these fields, with no time finer than the day', async () => {
    await recordBatch(createBatch());
    const collections = ['usageTotals', 'usageBatchKeys', 'usageQuotas'];
    expect(await Promise.all(collections.map((path) => readCollection(firestore, path)))).toEqual([
      [{ schemaVersion: 1, day: TODAY, counts: { tierReached: 2 } }],
      [{ schemaVersion: 1, deleteAt: Timestamp.fromDate(new Date('2026-07-18')) }],
      [
        {
          schemaVersion: 1,
          day: TODAY,
          batchCount: 1,
          deleteAt: Timestamp.fromDate(new Date('2026-07-10')),
        },
      ],
    ]);
  });

  it('writes the quota and the totals in different commits', async () => {
    await recordBatch(createBatch());
    const quota = await firestore.doc(`usageQuotas/${USER_ID}`).get();
    const [shard] = (await firestore.collection('usageTotals').get()).docs;
    expect(shard?.updateTime).toBeInstanceOf(Timestamp);
    expect(shard?.updateTime).not.toEqual(quota.updateTime);
  });

  it('logs nothing', async () => {
    const methods = ['debug', 'info', 'log', 'warn', 'error'] as const;
    const spies = methods.flatMap((method) => [
      jest.spyOn(console, method),
      jest.mocked(logger[method]),
    ]);
    await recordBatch(createBatch());
    spies.forEach((spy) => expect(spy).not.toHaveBeenCalled());
  });
});
