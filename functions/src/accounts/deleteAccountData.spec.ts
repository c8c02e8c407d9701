import { seedReport } from '@gleisfunk/dev/seed/reports';
import { HOUR_MS, NEUTRAL_EMOJI } from '@gleisfunk/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { createPrivateProject } from '../../../tests/support/projects';
import { awardReliablePoint } from '../badges/awardReliablePoint';
import { moderateReport } from '../moderation/moderateReport';
import { countVotes } from '../reports/countVotes';
import { commitUnlessConflict } from '../shared/writes';
import { findUserId } from '../../testing/findUserId';
import {
  ALEXANDERPLATZ_ID,
  createVoteData,
  NOW,
  readCollection,
  readDocument,
  seedFollowers,
  seedVotes,
} from '../../testing/fixtures';
import { createSignInCode } from './createSignInCode';
import { deleteAccountData } from './deleteAccountData';

const USER_ID = 'deletedRider';
const TOMBSTONE_PATH = `deletionTombstones/${USER_ID}`;

let firestore: Firestore;

beforeEach(async () => {
  ({ firestore } = await createPrivateProject());
});

const runCleanup = () => deleteAccountData({ firestore, now: NOW }, USER_ID);

function seedOwnReport(id: string, authorId: string) {
  return seedReport(firestore, { id, authorId, stationId: ALEXANDERPLATZ_ID, createdAt: NOW });
}

/** Gives `userId` a document in every collection that can hold a uid. */
async function seedAccount(userId: string, reportId: string) {
  const context = { firestore, now: NOW, userId };
  await seedFollowers(firestore, [{ userId, tokens: ['phone', 'tablet'] }]);
  await seedOwnReport(reportId, userId);
  await seedVotes(firestore, reportId, ['confirm', 'confirm']);
  await countVotes(context, reportId);
  await moderateReport(context, { reportId, action: 'keep' });
  await createSignInCode(context);
  await firestore.doc(`votes/other_${userId}`).set(createVoteData('other', userId, 'deny'));
  for (const collection of ['reportQuotas', 'usageQuotas', 'signInAttempts']) {
    await firestore.doc(`${collection}/${userId}`).set({ schemaVersion: 1 });
  }
}

it('leaves the uid only in its tombstone', async () => {
  await seedAccount(USER_ID, 'report');
  expect(await findUserId(firestore, USER_ID)).toHaveLength(12);
  await runCleanup();
  expect(await findUserId(firestore, USER_ID)).toEqual([TOMBSTONE_PATH]);
});

it('deletes 1,000 votes', async () => {
  const batch = firestore.batch();
  for (let index = 0; index < 1000; index += 1) {
    const vote = createVoteData(`report${index}`, USER_ID, 'confirm');
    batch.set(firestore.doc(`votes/report${index}_${USER_ID}`), vote);
  }
  await batch.commit();
  await runCleanup();
  expect(await findUserId(firestore, USER_ID)).toEqual([TOMBSTONE_PATH]);
});

it('lets the tombstone expire, later than any ID token', async () => {
  await runCleanup();
  const { deleteAt } = await readDocument(firestore, TOMBSTONE_PATH);
  expect(deleteAt.toMillis()).toBeGreaterThan(NOW + HOUR_MS);
});

it('keeps the reports, with the neutral emoji and their counts', async () => {
  await seedAccount(USER_ID, 'report');
  await runCleanup();
  expect(await readDocument(firestore, 'reports/report')).toMatchObject({
    authorEmoji: NEUTRAL_EMOJI,
    confirmCount: 2,
    state: 'active',
  });
});

it("keeps a moderator's log entries without the uid", async () => {
  await seedAccount(USER_ID, 'report');
  await runCleanup();
  expect(await readCollection(firestore, 'moderationLog')).toMatchObject([
    { action: 'keep', moderatorId: null },
  ]);
});

it("leaves another rider's data unchanged", async () => {
  await seedAccount('otherRider', 'otherReport');
  const paths = await findUserId(firestore, 'otherRider');
  await runCleanup();
  expect(await findUserId(firestore, 'otherRider')).toEqual(paths);
});

it('gives the same result when it is delivered twice at once', async () => {
  await seedAccount(USER_ID, 'report');
  await Promise.all([runCleanup(), runCleanup()]);
  expect(await findUserId(firestore, USER_ID)).toEqual([TOMBSTONE_PATH]);
});

it('does not recreate a report that retention has deleted', async () => {
  await seedOwnReport('report', USER_ID);
  await firestore.doc('reports/report').delete();
  await runCleanup();
  expect(await readCollection(firestore, 'reports')).toEqual([]);
});

it('rejects a point that a vote trigger prepared before the cleanup and commits after it', async () => {
  await seedOwnReport('report', USER_ID);
  const batch = firestore.batch();
  await awardReliablePoint({ firestore, now: NOW }, batch, 'report', 'Europe/Berlin');
  await runCleanup();
  expect(await commitUnlessConflict(batch)).toBe(false);
  expect(await findUserId(firestore, USER_ID)).toEqual([TOMBSTONE_PATH]);
});
