import { seedReport } from '@gleisfunk/dev/seed/reports';
import { HOUR_MS } from '@gleisfunk/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { createPrivateProject } from '../../../tests/support/projects';
import {
  ALEXANDERPLATZ_ID,
  createRefusalMatcher,
  NOW,
  readCollection,
  readDocument,
  seedVotes,
} from '../../testing/fixtures';
import { countVotes } from './countVotes';
import { withdrawReport } from './withdrawReport';

let firestore: Firestore;

beforeEach(async () => {
  ({ firestore } = await createPrivateProject());
  await seedReport(firestore, {
    id: 'report',
    type: 'inspection',
    stationId: ALEXANDERPLATZ_ID,
    createdAt: NOW,
    authorId: 'author',
  });
});

function callWithdraw({ userId = 'author', reportId = 'report', now = NOW } = {}) {
  return withdrawReport({ firestore, now, userId }, { reportId });
}

it("resolves the author's report", async () => {
  await callWithdraw();
  expect(await readDocument(firestore, 'reports/report')).toMatchObject({ state: 'resolved' });
});

it('succeeds when repeated', async () => {
  await callWithdraw();
  await expect(callWithdraw()).resolves.toEqual({});
});

it('keeps the report out of points and history when confirmations are counted later', async () => {
  await seedVotes(firestore, 'report', ['confirm', 'confirm']);
  await callWithdraw();
  await countVotes({ firestore, now: NOW + HOUR_MS }, 'report');
  expect(await readCollection(firestore, 'badgeProgress')).toEqual([]);
  expect(await readCollection(firestore, 'inspectionStats')).toEqual([]);
});

it.each([
  ['notAuthor', { userId: 'otherRider' }],
  ['reportNotFound', { reportId: 'missing' }],
  ['reportEnded', { now: NOW + HOUR_MS }],
])('refuses with %s for %j', async (reason, call) => {
  await expect(callWithdraw(call)).rejects.toMatchObject(createRefusalMatcher(reason));
  expect(await readDocument(firestore, 'reports/report')).toMatchObject({ state: 'active' });
});

it('does not let the author take a hidden report out of review', async () => {
  await firestore.doc('reports/report').update({ state: 'hidden' });
  await expect(callWithdraw()).rejects.toMatchObject(createRefusalMatcher('reportEnded'));
});
