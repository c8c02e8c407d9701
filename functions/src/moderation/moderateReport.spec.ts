import { seedReport } from '@gleisfunk/dev/seed/reports';
import { HOUR_MS, type ModerationAction, type VoteKind } from '@gleisfunk/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { createPrivateProject } from '../../../tests/support/projects';
import { countVotes } from '../reports/countVotes';
import { expireReports } from '../reports/expireReports';
import {
  ALEXANDERPLATZ_ID,
  createRefusalMatcher,
  NOW,
  readCollection,
  readDocument,
  repeatVote,
  seedVotes,
} from '../../testing/fixtures';
import { moderateReport } from './moderateReport';

const AFTER_EXPIRY = NOW + HOUR_MS;

let firestore: Firestore;

beforeEach(async () => {
  ({ firestore } = await createPrivateProject());
  await seedReport(firestore, {
    id: 'report',
    type: 'inspection',
    stationId: ALEXANDERPLATZ_ID,
    createdAt: NOW,
    confirmCount: 1,
  });
});

function callModerate(action: ModerationAction, { now = NOW, reportId = 'report' } = {}) {
  return moderateReport({ firestore, now, userId: 'moderator' }, { reportId, action });
}

async function castVotes(kinds: VoteKind[]) {
  await seedVotes(firestore, 'report', kinds);
  await countVotes({ firestore, now: NOW }, 'report');
}

const readReport = () => readDocument(firestore, 'reports/report');
const readStats = () => readCollection(firestore, 'inspectionStats');

it('restores a report that five riders flagged, and a sixth flag changes nothing', async () => {
  await castVotes(repeatVote('flag', 5));
  expect(await readReport()).toMatchObject({ state: 'hidden', reviewStatus: 'pending' });

  await callModerate('keep');
  expect(await readReport()).toMatchObject({ state: 'active', reviewStatus: 'kept' });

  await castVotes(['flag']);
  expect(await readReport()).toMatchObject({ state: 'active', reviewStatus: 'kept' });
});

it('expires a kept report whose time has run out, and counts it in the history', async () => {
  await castVotes(repeatVote('flag', 5));
  expect(await callModerate('keep', { now: AFTER_EXPIRY })).toEqual({ state: 'expired' });
  expect(await readStats()).toMatchObject([{ count: 1 }]);
});

it('hides a report that nobody flagged', async () => {
  await callModerate('hide');
  expect(await readReport()).toMatchObject({ state: 'hidden', reviewStatus: 'removed' });
});

it('keeps a hidden report out of the history', async () => {
  await callModerate('hide');
  await expireReports({ firestore, now: AFTER_EXPIRY });
  expect(await readStats()).toEqual([]);
});

it('removes a report from the history when it is hidden after its expiry', async () => {
  await expireReports({ firestore, now: AFTER_EXPIRY });
  await callModerate('hide', { now: AFTER_EXPIRY });
  await callModerate('hide', { now: AFTER_EXPIRY });
  expect(await readStats()).toMatchObject([{ count: 0 }]);
});

it('refuses to keep a report that a moderator has hidden', async () => {
  await callModerate('hide');
  await expect(callModerate('keep')).rejects.toMatchObject(createRefusalMatcher('alreadyReviewed'));
});

it.each<ModerationAction[]>([
  ['hide', 'keep'],
  ['keep', 'hide'],
])('ends hidden when %s and %s arrive at once', async (...actions) => {
  await castVotes(repeatVote('flag', 5));
  await Promise.allSettled(actions.map((action) => callModerate(action)));
  expect(await readReport()).toMatchObject({ state: 'hidden', reviewStatus: 'removed' });
});

it('logs a decision once', async () => {
  await Promise.all([callModerate('hide'), callModerate('hide')]);
  expect(await readCollection(firestore, 'moderationLog')).toMatchObject([
    { action: 'hide', targetId: 'report', moderatorId: 'moderator' },
  ]);
});

it('refuses a missing report', async () => {
  await expect(callModerate('hide', { reportId: 'missing' })).rejects.toMatchObject(
    createRefusalMatcher('reportNotFound'),
  );
});

it('refuses a moderator whose account is deleted', async () => {
  await firestore.doc('deletionTombstones/moderator').set({});
  await expect(callModerate('hide')).rejects.toMatchObject(createRefusalMatcher('accountDeleted'));
});
