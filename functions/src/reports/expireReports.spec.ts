import { seedReport, seedReports, type ReportSeed } from '@gleisfunk/dev/seed/reports';
import { MINUTE_MS } from '@gleisfunk/domain';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';

import { createPrivateProject } from '../../../tests/support/projects';
import {
  ALEXANDERPLATZ_ID,
  HERMANNPLATZ_ID,
  NOW,
  readCollection,
  readDocument,
  seedVotes,
} from '../../testing/fixtures';
import { expireReports } from './expireReports';

let firestore: Firestore;

beforeEach(async () => {
  ({ firestore } = await createPrivateProject());
});

function createInspection(ageMinutes: number, seed: ReportSeed = {}): ReportSeed {
  const createdAt = NOW - ageMinutes * MINUTE_MS;
  return { type: 'inspection', stationId: ALEXANDERPLATZ_ID, createdAt, ...seed };
}

const runExpiry = () => expireReports({ firestore, now: NOW });
const readStates = async () =>
  (await readCollection(firestore, 'reports')).map(({ state }) => state);
const readStats = () => readCollection(firestore, 'inspectionStats');

describe('expiry', () => {
  it.each([
    [19, 'active'],
    [21, 'expired'],
  ])('leaves an unconfirmed inspection of %d minutes %s', async (ageMinutes, state) => {
    await seedReport(firestore, createInspection(ageMinutes));
    await runExpiry();
    expect(await readStates()).toEqual([state]);
  });

  it.each(['resolved', 'hidden'] as const)('leaves a %s report as it is', async (state) => {
    await seedReport(firestore, createInspection(60, { state }));
    await runExpiry();
    expect(await readStates()).toEqual([state]);
  });

  it('honors a confirmation whose trigger has not run yet', async () => {
    const { id } = await seedReport(firestore, createInspection(21));
    await seedVotes(firestore, id, ['confirm']);
    await runExpiry();
    expect(await readStates()).toEqual(['active']);
  });

  it('pages through a backlog', async () => {
    const seeds = Array.from({ length: 120 }, () => createInspection(31, { confirmCount: 1 }));
    await seedReports(firestore, seeds);
    await runExpiry();
    expect(await readStates()).toEqual(Array(120).fill('expired'));
    expect(await readStats()).toMatchObject([{ count: 120 }]);
  });

  it('expires the other reports and then fails when one is malformed', async () => {
    await firestore.doc('reports/malformed').set({ state: 'active', expiresAt: new Date(0) });
    const { id } = await seedReport(firestore, createInspection(21));
    await expect(runExpiry()).rejects.toThrow('Expiry failed for 1 reports');
    expect(await readDocument(firestore, `reports/${id}`)).toMatchObject({ state: 'expired' });
  });
});

describe('inspection history', () => {
  it("stores only a count, in the city's hour of the report's creation", async () => {
    await seedReport(firestore, createInspection(31, { confirmCount: 1, comment: 'Two in blue' }));
    await runExpiry();
    expect(await readStats()).toEqual([
      {
        schemaVersion: 1,
        stationId: ALEXANDERPLATZ_ID,
        windowStart: '2026-07-06',
        weekday: 2,
        hour: 16,
        count: 1,
        deleteAt: Timestamp.fromDate(new Date('2026-09-02T16:00:00+02:00')),
      },
    ]);
  });

  it('counts a report once in overlapping runs', async () => {
    await seedReport(firestore, createInspection(31, { confirmCount: 1 }));
    await Promise.all([runExpiry(), runExpiry()]);
    await runExpiry();
    expect(await readStats()).toMatchObject([{ count: 1 }]);
  });

  it('counts a map point for the nearest station', async () => {
    const point = { stationId: null, pointLat: 52.487, pointLon: 13.425 };
    await seedReport(firestore, createInspection(31, { confirmCount: 1, ...point }));
    await runExpiry();
    expect(await readStats()).toMatchObject([{ stationId: HERMANNPLATZ_ID }]);
  });

  it.each<[string, ReportSeed]>([
    ['an unconfirmed inspection', { confirmCount: 0 }],
    ['a resolved inspection', { state: 'resolved' }],
    ['a hidden inspection', { state: 'hidden' }],
    ['another type', { type: 'crowding' }],
    ['an unknown station', { stationId: 'unknown/station' }],
    ['a point far from any station', { stationId: null, pointLat: 0, pointLon: 0 }],
  ])('leaves out %s', async (_name, seed) => {
    await seedReport(firestore, createInspection(31, { confirmCount: 1, ...seed }));
    await runExpiry();
    expect(await readStats()).toEqual([]);
  });
});
