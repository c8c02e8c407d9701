import { seedReport } from '@gleisfunk/dev/seed/reports';
import { DAY_MS, MINUTE_MS } from '@gleisfunk/domain';

import { createPrivateProject } from '../support/projects';
import {
  ALEXANDERPLATZ_ID,
  createOnlineRider,
  readDocuments,
  waitForEmptyOutbox,
} from '../support/reportData';
import { waitUntil } from '../support/waitUntil';
import {
  TIME_TOLERANCE_MS,
  getToastKeys,
  readReportAgeMs,
  submitReport,
  submitWithLostAcknowledgment,
} from './testing/outboxSteps';

let project;

beforeEach(async () => {
  project = await createPrivateProject();
});

describe('the message about a dropped report', () => {
  async function createRiderWithDroppedReport() {
    const rider = await createOnlineRider(project);
    rider.network.disconnect();
    await submitReport(rider);
    await rider.restart(() => rider.clock.advance(16 * MINUTE_MS));
    rider.network.connect();
    await waitForEmptyOutbox(rider);
    return rider;
  }

  it('is shown again after a kill', async () => {
    const rider = await createRiderWithDroppedReport();

    await rider.restart();

    expect(getToastKeys(rider)).toEqual(['report.refusals.tooOld']);
  });

  it('is not shown again once it is dismissed', async () => {
    const rider = await createRiderWithDroppedReport();
    const { toasts, dismissToast } = rider.stores.toasts.getState();
    dismissToast(toasts[0].id);

    await rider.restart();

    expect(getToastKeys(rider)).toEqual([]);
  });
});

it('does not keep a report pending that the feed already lists', async () => {
  const rider = await createOnlineRider(project);
  rider.network.disconnect();
  await submitReport(rider);
  const unacknowledgedOutbox = rider.storage.values.get('gleisfunk.outbox');
  rider.network.connect();
  await waitUntil(() => rider.stores.reports.getState().reports.length === 1);
  rider.network.disconnect();

  await rider.restart(() => rider.storage.values.set('gleisfunk.outbox', unacknowledgedOutbox));

  expect(rider.stores.outbox.getState().entries).toEqual([]);
});

describe.each([4, -20])('with a device clock off by %i minutes', (minutes) => {
  function createRiderWithoutServerTime() {
    return createOnlineRider(project, {
      beforeStart({ clock, network }) {
        clock.shiftDeviceTime(minutes * MINUTE_MS);
        network.proxies.functions.setMode('refuse');
      },
    });
  }

  it('keeps a report queued until the server time is known', async () => {
    const rider = await createRiderWithoutServerTime();
    expect(await submitReport(rider)).toBe('queued');

    rider.network.proxies.functions.setMode('forward');
    await waitForEmptyOutbox(rider);

    expect(await readDocuments(project, 'reports')).toHaveLength(1);
  });

  it('repeats a failed clock synchronization', async () => {
    const rider = await createRiderWithoutServerTime();

    rider.network.proxies.functions.setMode('forward');
    const offsetMs = await waitUntil(() => rider.stores.clock.getState().offsetMs);

    expect(Math.abs(offsetMs + minutes * MINUTE_MS)).toBeLessThan(TIME_TOLERANCE_MS);
  });
});

describe.each([4, -4, 20, -20])('with the device clock changed by %i minutes', (minutes) => {
  async function createRiderWithQueuedReport() {
    const rider = await createOnlineRider(project);
    rider.network.disconnect();
    await submitReport(rider);
    return rider;
  }

  it('keeps the time of a report made after the change', async () => {
    const rider = await createOnlineRider(project);
    rider.clock.shiftDeviceTime(minutes * MINUTE_MS);

    await submitReport(rider);
    await waitForEmptyOutbox(rider);

    expect(getToastKeys(rider)).toEqual([]);
    expect(Math.abs(await readReportAgeMs(project))).toBeLessThan(TIME_TOLERANCE_MS);
  });

  it('keeps the time of a report queued before the change and a restart', async () => {
    const rider = await createRiderWithQueuedReport();

    await rider.restart(() => rider.clock.shiftDeviceTime(minutes * MINUTE_MS));
    rider.network.connect();
    await waitForEmptyOutbox(rider);

    expect(getToastKeys(rider)).toEqual([]);
    expect(Math.abs(await readReportAgeMs(project))).toBeLessThan(TIME_TOLERANCE_MS);
  });

  it('drops a report that has waited for 16 minutes', async () => {
    const rider = await createRiderWithQueuedReport();
    rider.clock.advance(16 * MINUTE_MS);

    rider.clock.shiftDeviceTime(minutes * MINUTE_MS);
    rider.network.connect();
    await waitForEmptyOutbox(rider);

    expect(getToastKeys(rider)).toEqual(['report.refusals.tooOld']);
  });
});

describe('a lost acknowledgment', () => {
  async function createRiderWithLostAcknowledgment(submitEntry, offlineMs) {
    const rider = await createOnlineRider(project);
    await submitWithLostAcknowledgment(rider, submitEntry, offlineMs);
    return rider;
  }

  async function getToastKeysAfterReconnect(rider) {
    rider.network.connect();
    await waitForEmptyOutbox(rider);
    return getToastKeys(rider);
  }

  it('of a report causes no message after 16 minutes offline', async () => {
    const rider = await createRiderWithLostAcknowledgment(submitReport, 16 * MINUTE_MS);

    expect(await getToastKeysAfterReconnect(rider)).toEqual([]);
  });

  it('of a vote causes no message after 16 minutes offline', async () => {
    const { id } = await seedReport(project.firestore, { stationId: ALEXANDERPLATZ_ID });
    const submitVote = ({ stores }) => stores.outbox.getState().submitVote(id, 'confirm');
    const rider = await createRiderWithLostAcknowledgment(submitVote, 16 * MINUTE_MS);

    expect(await getToastKeysAfterReconnect(rider)).toEqual([]);
  });

  it('is reported as unconfirmed once the server has deleted the report', async () => {
    const rider = await createRiderWithLostAcknowledgment(submitReport, 8 * DAY_MS);
    for (const collection of ['reports', 'reportOwners']) {
      await project.firestore.recursiveDelete(project.firestore.collection(collection));
    }

    expect(await getToastKeysAfterReconnect(rider)).toEqual(['report.refusals.unconfirmed']);
  });
});
