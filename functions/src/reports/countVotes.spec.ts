import { seedReport, type ReportSeed } from '@gleisfunk/dev/seed/reports';
import { MINUTE_MS, type VoteKind } from '@gleisfunk/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { createPrivateProject } from '../../../tests/support/projects';
import {
  ALEXANDERPLATZ_ID,
  NOW,
  readCollection,
  readDocument,
  repeatVote,
  seedVotes,
} from '../../testing/fixtures';
import { countVotes } from './countVotes';

let firestore: Firestore;

beforeEach(async () => {
  ({ firestore } = await createPrivateProject());
});

function seedOwnReport(seed: ReportSeed = {}) {
  const defaults = { id: 'report', stationId: ALEXANDERPLATZ_ID, authorId: 'author' };
  return seedReport(firestore, { ...defaults, createdAt: NOW, ...seed });
}

async function castVotes(kinds: VoteKind[], now = NOW) {
  await seedVotes(firestore, 'report', kinds);
  await countVotes({ firestore, now }, 'report');
}

const readReport = () => readDocument(firestore, 'reports/report');
const readProgress = () => readDocument(firestore, 'badgeProgress/author');

describe('counters and state', () => {
  beforeEach(() => seedOwnReport());

  it('counts each kind of vote', async () => {
    await castVotes(['confirm', 'deny', 'flag', 'confirm']);
    expect(await readReport()).toMatchObject({ confirmCount: 2, denyCount: 1, flagCount: 1 });
  });

  it('stores the extended expiresAt', async () => {
    await castVotes(['confirm']);
    expect((await readReport()).expiresAt.toMillis()).toBe(NOW + 40 * MINUTE_MS);
  });

  it('resolves a report at 3 denials', async () => {
    await castVotes(repeatVote('deny', 3));
    expect(await readReport()).toMatchObject({ state: 'resolved' });
  });

  it('hides a report at 5 flags, pending review', async () => {
    await castVotes(repeatVote('flag', 5));
    expect(await readReport()).toMatchObject({ state: 'hidden', reviewStatus: 'pending' });
  });

  it('does not count a vote again on redelivery', async () => {
    await castVotes(['confirm']);
    await countVotes({ firestore, now: NOW }, 'report');
    expect(await readReport()).toMatchObject({ confirmCount: 1 });
  });

  it('counts more votes than fit in one batch', async () => {
    await castVotes(repeatVote('confirm', 401));
    expect(await readReport()).toMatchObject({ confirmCount: 401 });
  });

  it('writes no uid to the report', async () => {
    await castVotes(repeatVote('confirm', 2));
    const userIds = (await readCollection(firestore, 'votes')).map(({ userId }) => userId);
    expect(JSON.stringify(await readReport())).not.toMatch(
      new RegExp([...userIds, '"author"'].join('|')),
    );
  });

  it('counts exactly 100 for 100 concurrent confirmations, each delivered twice', async () => {
    const deliverTrigger = () => countVotes({ firestore, now: NOW }, 'report');
    await Promise.all(
      repeatVote('confirm', 100).map(async (kind) => {
        await seedVotes(firestore, 'report', [kind]);
        await Promise.all([deliverTrigger(), deliverTrigger()]);
      }),
    );
    expect(await readReport()).toMatchObject({ confirmCount: 100 });
    expect(await readProgress()).toMatchObject({ reliablePoints: 1 });
  });
});

it('does not recreate a deleted report', async () => {
  await castVotes(['confirm']);
  expect(await readReport()).toBeUndefined();
});

describe('reliable points', () => {
  it('awards none for 1 confirmation', async () => {
    await seedOwnReport();
    await castVotes(['confirm']);
    expect(await readProgress()).toBeUndefined();
  });

  it('awards one at 2 confirmations and none for later ones', async () => {
    await seedOwnReport();
    for (const kind of repeatVote('confirm', 4)) {
      await castVotes([kind]);
    }
    expect(await readProgress()).toMatchObject({ reliablePoints: 1, tier: null });
  });

  it('unlocks Anchor with its date at the 5th point', async () => {
    await firestore
      .doc('badgeProgress/author')
      .set({ tier: null, reliablePoints: 4, earnedAt: {} });
    await seedOwnReport({ confirmCount: 1 });
    await castVotes(['confirm']);
    const progress = await readProgress();
    expect(progress).toMatchObject({ reliablePoints: 5, tier: 'anchor' });
    expect(progress.earnedAt.anchor.toMillis()).toBe(NOW);
  });

  it.each([
    ['2026-07-05T21:59:00Z', '2026-06-29'],
    ['2026-07-05T22:30:00Z', '2026-07-06'],
  ])('adds a point earned at %s to the week of %s', async (time, weekStart) => {
    await seedOwnReport({ createdAt: Date.parse(time), confirmCount: 1 });
    await castVotes(['confirm'], Date.parse(time));
    expect(await readCollection(firestore, 'weeklyScores')).toMatchObject([
      { userId: 'author', weekStart, score: 1 },
    ]);
  });

  it('loses no point when several reports of an author qualify at once', async () => {
    await Promise.all(
      ['first', 'second', 'third'].map(async (id) => {
        await seedOwnReport({ id });
        await seedVotes(firestore, id, repeatVote('confirm', 2));
        await countVotes({ firestore, now: NOW }, id);
      }),
    );
    expect(await readProgress()).toMatchObject({ reliablePoints: 3 });
    expect(await readCollection(firestore, 'weeklyScores')).toMatchObject([{ score: 3 }]);
  });

  it('awards none for the report of a deleted account, and still counts its votes', async () => {
    await seedOwnReport();
    await firestore.doc('reportOwners/report').delete();
    await castVotes(repeatVote('confirm', 2));
    expect(await readProgress()).toBeUndefined();
    expect(await readReport()).toMatchObject({ confirmCount: 2 });
  });
});
