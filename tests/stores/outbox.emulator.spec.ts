import { seedReport } from '@gleisfunk/dev/seed/reports';
import { MINUTE_MS } from '@gleisfunk/domain';
import { signOut } from 'firebase/auth';
import { randomUUID } from 'node:crypto';

import { createPrivateProject } from '../support/projects';
import {
  ALEXANDERPLATZ_ID,
  createOnlineRider,
  createReportContent,
  readDocuments,
  waitForEmptyOutbox,
} from '../support/reportData';
import { createRider } from '../support/rider';
import { waitUntil } from '../support/waitUntil';
import {
  TIME_TOLERANCE_MS,
  getToastKeys,
  readReportAgeMs,
  submitReport,
} from './testing/outboxSteps';

let project;

beforeEach(async () => {
  project = await createPrivateProject();
});

async function countUsedQuotaSlots() {
  const [quota] = await readDocuments(project, 'reportQuotas');
  return Object.keys(quota).filter((key) => key.startsWith('slot')).length;
}

describe('reports', () => {
  it('publishes one report for a double submission', async () => {
    const rider = await createOnlineRider(project);
    const reportId = randomUUID();

    await Promise.all([submitReport(rider, reportId), submitReport(rider, reportId)]);
    await waitForEmptyOutbox(rider);

    expect(await readDocuments(project, 'reports')).toHaveLength(1);
    expect(await countUsedQuotaSlots()).toBe(1);
  });

  it('uses one quota slot if the app is killed before the acknowledgment', async () => {
    const rider = await createOnlineRider(project);
    rider.network.disconnect();
    await submitReport(rider);
    const unacknowledgedOutbox = rider.storage.values.get('gleisfunk.outbox');
    rider.network.connect();
    await waitForEmptyOutbox(rider);

    await rider.restart(() => rider.storage.values.set('gleisfunk.outbox', unacknowledgedOutbox));
    await waitForEmptyOutbox(rider);

    expect(await countUsedQuotaSlots()).toBe(1);
    expect(getToastKeys(rider)).toEqual([]);
  });

  it('publishes a report with its original time after a kill and 14 minutes offline', async () => {
    const rider = await createOnlineRider(project);
    rider.network.disconnect();
    await submitReport(rider);

    await rider.restart(() => rider.clock.advance(14 * MINUTE_MS));
    rider.network.connect();
    await waitForEmptyOutbox(rider);

    expect(Math.abs((await readReportAgeMs(project)) - 14 * MINUTE_MS)).toBeLessThan(
      TIME_TOLERANCE_MS,
    );
  });

  it('drops a report after a kill and 16 minutes offline, and tells the rider', async () => {
    const rider = await createOnlineRider(project);
    rider.network.disconnect();
    await submitReport(rider);

    await rider.restart(() => {
      rider.clock.advance(16 * MINUTE_MS);
      rider.network.connect();
    });
    await waitForEmptyOutbox(rider);

    expect(await readDocuments(project, 'reports')).toEqual([]);
    expect(getToastKeys(rider)).toEqual(['report.refusals.tooOld']);
  });

  it.each([4, -20])(
    'stores the server time with a device clock off by %i minutes',
    async (minutes) => {
      const rider = await createOnlineRider(project, {
        beforeStart: ({ clock }) => clock.advance(minutes * MINUTE_MS),
      });

      await submitReport(rider);
      await waitForEmptyOutbox(rider);

      expect(Math.abs(await readReportAgeMs(project))).toBeLessThan(TIME_TOLERANCE_MS);
    },
  );

  it('rounds a map point before it reaches the device storage', async () => {
    const rider = await createOnlineRider(project);
    rider.network.disconnect();
    const content = createReportContent({
      stationId: null,
      pointLat: 52.521918,
      pointLon: 13.413215,
    });

    await rider.stores.outbox.getState().submitReport(randomUUID(), content);

    expect(rider.storage.values.get('gleisfunk.outbox')).toContain(
      '"pointLat":52.522,"pointLon":13.413,',
    );
  });

  it('queues nothing if the device storage rejects the write', async () => {
    const rider = await createOnlineRider(project);
    jest.spyOn(rider.storage, 'setItem').mockRejectedValue(new Error('database or disk is full'));
    const warn = jest.spyOn(console, 'warn').mockImplementation();

    expect(await submitReport(rider)).toBe('notSaved');
    expect(rider.stores.outbox.getState().entries).toEqual([]);
    warn.mockRestore();
  });
});

describe('identity', () => {
  it('gives a report from before the first sign-in the new uid', async () => {
    const rider = await createRider(project, {
      beforeStart: ({ network }) => network.disconnect(),
    });
    await submitReport(rider);

    rider.network.connect();
    await waitForEmptyOutbox(rider);

    expect(await readDocuments(project, 'reportOwners')).toMatchObject([
      { authorId: await rider.getUserId() },
    ]);
  });

  it('does not send a report under another uid', async () => {
    const rider = await createOnlineRider(project);
    rider.network.disconnect();
    await submitReport(rider);

    await signOut(rider.firebase.auth);
    rider.network.connect();
    await waitForEmptyOutbox(rider);

    expect(await readDocuments(project, 'reports')).toEqual([]);
    expect(getToastKeys(rider)).toEqual(['report.refusals.accountChanged']);
  });
});

describe('connection faults', () => {
  it.each(['refuse', 'stall', 'dropResponses'])(
    'publishes each report once after a connection in mode %s',
    async (mode) => {
      const rider = await createOnlineRider(project);
      rider.network.proxies.firestore.setMode(mode);
      await Promise.all([submitReport(rider), submitReport(rider)]);

      rider.network.proxies.firestore.setMode('forward');
      await waitForEmptyOutbox(rider);

      expect(await readDocuments(project, 'reports')).toHaveLength(2);
      expect(await countUsedQuotaSlots()).toBe(2);
    },
  );

  it('reports no refusal for a vote whose acknowledgment was lost', async () => {
    const report = await seedReport(project.firestore, { stationId: ALEXANDERPLATZ_ID });
    const rider = await createOnlineRider(project);
    await submitReport(rider);
    await waitForEmptyOutbox(rider);
    rider.network.proxies.firestore.setMode('dropResponses');
    await rider.stores.outbox.getState().submitVote(report.id, 'confirm');
    await waitUntil(async () => (await readDocuments(project, 'votes')).length === 1);

    rider.network.proxies.firestore.setMode('forward');
    await waitForEmptyOutbox(rider);

    expect(getToastKeys(rider)).toEqual([]);
  });
});

describe('votes', () => {
  async function castVote(rider, reportId, kind = 'confirm') {
    await rider.stores.outbox.getState().submitVote(reportId, kind);
    await waitForEmptyOutbox(rider);
  }

  it('sends a queued vote after a restart', async () => {
    const report = await seedReport(project.firestore, { stationId: ALEXANDERPLATZ_ID });
    const rider = await createOnlineRider(project);
    rider.network.disconnect();
    await rider.stores.outbox.getState().submitVote(report.id, 'deny');

    await rider.restart(() => rider.network.connect());
    await waitForEmptyOutbox(rider);

    expect(await readDocuments(project, 'votes')).toMatchObject([
      { reportId: report.id, kind: 'deny' },
    ]);
  });

  it('names the refusal of a vote on an ended report', async () => {
    const seed = { stationId: ALEXANDERPLATZ_ID, state: 'resolved' };
    const report = await seedReport(project.firestore, seed);
    const rider = await createOnlineRider(project);

    await castVote(rider, report.id);

    expect(getToastKeys(rider)).toEqual(['report.refusals.reportEnded']);
  });

  it('names the refusal of a vote on an own report that the device does not know', async () => {
    const rider = await createOnlineRider(project);
    const seed = { stationId: ALEXANDERPLATZ_ID, authorId: await rider.getUserId() };
    const report = await seedReport(project.firestore, seed);

    await castVote(rider, report.id);

    expect(getToastKeys(rider)).toEqual(['report.refusals.ownReport']);
  });

  it('names the refusal of a second vote that the device does not know', async () => {
    const report = await seedReport(project.firestore, { stationId: ALEXANDERPLATZ_ID });
    const rider = await createOnlineRider(project);
    await castVote(rider, report.id, 'confirm');
    rider.stores.activity.getState().removeAction(report.id);

    await castVote(rider, report.id, 'deny');

    expect(getToastKeys(rider)).toEqual(['report.refusals.alreadyVoted']);
  });
});
