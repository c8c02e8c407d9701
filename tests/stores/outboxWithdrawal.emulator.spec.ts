import { randomUUID } from 'node:crypto';

import { acquireSharedProject } from '../support/projects';
import { createOnlineRider, readDocuments, waitForEmptyOutbox } from '../support/reportData';
import { waitUntil } from '../support/waitUntil';
import { getToastKeys, submitReport, submitWithLostAcknowledgment } from './testing/outboxSteps';

let project;
let rider;
let reportId;

beforeEach(async () => {
  project = await acquireSharedProject();
  rider = await createOnlineRider(project);
  reportId = randomUUID();
});

const withdrawReport = () => rider.stores.outbox.getState().withdrawQueuedReport(reportId);
const readStates = async () => (await readDocuments(project, 'reports')).map(({ state }) => state);
const waitForEndedReport = () => waitUntil(async () => !(await readStates()).includes('active'));

it('never sends a report that was withdrawn offline', async () => {
  rider.network.disconnect();
  await submitReport(rider, reportId);

  withdrawReport();
  await rider.restart();
  rider.network.connect();
  await submitReport(rider);
  await waitForEmptyOutbox(rider);

  expect(await readStates()).toEqual(['active']);
});

it('never sends a report that was withdrawn while its attempt waited for the clock', async () => {
  rider.network.proxies.functions.setMode('stall');
  rider.lifecycle.setForeground(false);
  rider.lifecycle.setForeground(true);
  await submitReport(rider, reportId);

  withdrawReport();
  rider.network.proxies.functions.setMode('forward');
  await submitReport(rider);
  await waitForEmptyOutbox(rider);

  expect(await readStates()).toEqual(['active']);
});

describe('a report that was withdrawn after a lost acknowledgment', () => {
  beforeEach(async () => {
    await submitWithLostAcknowledgment(rider, () => submitReport(rider, reportId));
    withdrawReport();
  });

  it('is resolved on the server after a restart', async () => {
    await rider.restart();

    rider.network.connect();
    await waitForEndedReport();

    expect(await readStates()).toEqual(['resolved']);
  });

  describe('while the functions are unreachable', () => {
    beforeEach(async () => {
      rider.network.connect();
      rider.network.proxies.functions.setMode('refuse');
      await waitUntil(() => getToastKeys(rider).length > 0);
    });

    it('is shown as still visible', () => {
      expect(getToastKeys(rider)).toEqual(['report.pending.withdrawDelayed']);
    });

    it('is resolved by a later attempt, which removes that message', async () => {
      rider.network.proxies.functions.setMode('forward');
      await waitUntil(() => getToastKeys(rider).length === 0);

      expect(await readStates()).toEqual(['resolved']);
    });
  });
});
