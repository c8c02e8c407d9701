import { MINUTE_MS } from '@gleisfunk/domain';

import { createPrivateProject } from '../support/projects';
import { createOnlineRider, readDocuments, waitForEmptyOutbox } from '../support/reportData';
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

describe('the message about a dropped report', () => {
  async function createRiderWithDroppedReport() {
    const rider = await createOnlineRider(project);
    rider.network.disconnect();
    await submitReport(rider);
    await rider.restart(() => rider.clock.advance(16 * MINUTE_MS));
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
        clock.advance(minutes * MINUTE_MS);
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

  it('publishes a report if the clock changed after the last synchronization', async () => {
    const rider = await createOnlineRider(project);
    rider.clock.advance(minutes * MINUTE_MS);

    await submitReport(rider);
    await waitForEmptyOutbox(rider);

    expect(Math.abs(await readReportAgeMs(project))).toBeLessThan(TIME_TOLERANCE_MS);
  });
});
