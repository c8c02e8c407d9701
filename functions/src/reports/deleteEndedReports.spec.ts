import { seedReport, seedReports, type ReportSeed } from '@gleisfunk/dev/seed/reports';
import { DAY_MS } from '@gleisfunk/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { createPrivateProject } from '../../../tests/support/projects';
import {
  ALEXANDERPLATZ_ID,
  NOW,
  readCollection,
  repeatVote,
  seedVotes,
} from '../../testing/fixtures';
import { deleteEndedReports } from './deleteEndedReports';

let firestore: Firestore;

beforeEach(async () => {
  ({ firestore } = await createPrivateProject());
});

function createEndedReport(ageMs: number, seed: ReportSeed = {}): ReportSeed {
  return { stationId: ALEXANDERPLATZ_ID, state: 'expired', expiresAt: NOW - ageMs, ...seed };
}

async function seedReportWithLinks(seed: ReportSeed) {
  const { id } = await seedReport(firestore, seed);
  await seedVotes(firestore, id, ['confirm']);
  await firestore.doc('reportQuotas/author').set({ lastReportId: id });
}

async function listCollectionIds() {
  return (await firestore.listCollections()).map(({ id }) => id).sort();
}

it.each(['expired', 'resolved', 'hidden'] as const)(
  'deletes a report that has been %s for 7 days, with every link to a rider',
  async (state) => {
    await seedReportWithLinks(createEndedReport(7 * DAY_MS, { state }));
    await deleteEndedReports({ firestore, now: NOW });
    expect(await listCollectionIds()).toEqual([]);
  },
);

it('keeps a report that ended less than 7 days ago', async () => {
  await seedReportWithLinks(createEndedReport(7 * DAY_MS - 1));
  await deleteEndedReports({ firestore, now: NOW });
  expect(await listCollectionIds()).toEqual(['reportOwners', 'reportQuotas', 'reports', 'votes']);
});

it('keeps the inspection count of a deleted report', async () => {
  await seedReport(firestore, createEndedReport(8 * DAY_MS, { id: 'report' }));
  await firestore.doc('reports/report').update({ inspectionStatId: 'stat' });
  await firestore.doc('inspectionStats/stat').set({ count: 1 });
  await deleteEndedReports({ firestore, now: NOW });
  expect(await readCollection(firestore, 'inspectionStats')).toEqual([{ count: 1 }]);
});

it('pages through a backlog of reports and votes', async () => {
  const seeds = Array.from({ length: 100 }, () => createEndedReport(8 * DAY_MS));
  const [report] = await seedReports(firestore, seeds);
  await seedVotes(firestore, report.id, repeatVote('confirm', 450));
  await deleteEndedReports({ firestore, now: NOW });
  expect(await listCollectionIds()).toEqual([]);
});
