import { getCityToday } from '@gleisfunk/dev/seed/usageTotals';
import { DAY_MS } from '@gleisfunk/domain';
import type { User } from 'firebase/auth';

import { acquireSharedProject, createPrivateProject, type TestProject } from '../support/projects';
import { createOnlineRider, readDocuments, waitUntilOnline } from '../support/reportData';
import type { Rider } from '../support/rider';
import { waitUntil } from '../support/waitUntil';
import { startFunctionsRecorder, type FunctionsRecorder } from './functionsRecorder';
import {
  cycleBackground,
  getProductionOptions,
  getUsageStorageKeys,
  readUsageTotals,
} from './usageData';

const COUNTS = { 'deviceActive:en:ios': 1, tierReached: 1 };

let recorder: FunctionsRecorder;

beforeEach(async () => {
  recorder = await startFunctionsRecorder();
});

async function createConsentingRider(project: TestProject) {
  const rider = await createOnlineRider(project, getProductionOptions(recorder));
  rider.stores.usage.getState().setConsent(true);
  rider.stores.usage.getState().track({ name: 'tierReached' });
  return rider;
}

function getBatchRequests() {
  return recorder.getRequests('recordUsageBatch');
}

function sendUntilEmpty(rider: Rider) {
  return waitUntil(async () => {
    await cycleBackground(rider);
    return Object.keys(rider.stores.usage.getState().pendingCounts).length === 0;
  });
}

it('puts nothing but counts, a day, a batch id and the consent version in the body', async () => {
  const rider = await createConsentingRider(await createPrivateProject());
  recorder.isAvailable = false;
  rider.lifecycle.setForeground(false);

  const { body } = await waitUntil(() => getBatchRequests()[0]);
  expect(JSON.parse(body)).toEqual({
    data: { batchId: expect.any(String), consentVersion: 1, days: { [getCityToday()]: COUNTS } },
  });
});

it('sends no installation id and no SDK heartbeat with a batch', async () => {
  const rider = await createConsentingRider(await createPrivateProject());
  recorder.isAvailable = false;
  rider.lifecycle.setForeground(false);

  const { headers } = await waitUntil(() => getBatchRequests()[0]);
  expect(Object.keys(headers).filter((name) => name.includes('firebase'))).toEqual([]);
});

it('counts a batch once although its response was lost and the app restarted', async () => {
  const project = await acquireSharedProject();
  const rider = await createConsentingRider(project);
  rider.network.proxies.functions.setMode('dropResponses');
  rider.lifecycle.setForeground(false);
  await waitUntil(async () => (await readDocuments(project, 'usageTotals')).length > 0);

  await rider.restart(() => rider.network.proxies.functions.setMode('forward'));
  await sendUntilEmpty(rider);

  expect(getBatchRequests()).toHaveLength(2);
  expect(await readUsageTotals(project)).toEqual(COUNTS);
});

it('sends nothing after a withdrawal offline with a batch pending', async () => {
  const project = await createPrivateProject();
  const rider = await createConsentingRider(project);
  rider.network.disconnect();
  await cycleBackground(rider);

  rider.stores.usage.getState().setConsent(false);
  await rider.restart(() => rider.network.connect());
  await waitUntilOnline(rider);
  await cycleBackground(rider);

  expect(getBatchRequests()).toEqual([]);
  expect(getUsageStorageKeys(rider)).toEqual([]);
});

it('stops retrying after a withdrawal during a retry', async () => {
  const rider = await createConsentingRider(await createPrivateProject());
  recorder.isAvailable = false;
  await waitUntil(async () => {
    await cycleBackground(rider);
    return getBatchRequests().length >= 2;
  });

  rider.stores.usage.getState().setConsent(false);
  await cycleBackground(rider);
  const requestCount = getBatchRequests().length;
  recorder.isAvailable = true;
  await cycleBackground(rider);
  await rider.restart();
  await cycleBackground(rider);

  expect(getBatchRequests()).toHaveLength(requestCount);
  expect(getUsageStorageKeys(rider)).toEqual([]);
});

it('sends nothing after a withdrawal while the ID token is being refreshed', async () => {
  const rider = await createConsentingRider(await createPrivateProject());
  const user = rider.firebase.auth.currentUser as User;
  const idToken = await user.getIdToken();
  jest.spyOn(user, 'getIdToken').mockImplementationOnce(async () => {
    rider.stores.usage.getState().setConsent(false);
    return idToken;
  });

  rider.lifecycle.setForeground(false);
  await waitUntil(() => rider.stores.usage.getState().consent === null);
  await cycleBackground(rider);

  expect(getBatchRequests()).toEqual([]);
});

it('mirrors a choice made offline to the stored profile', async () => {
  const project = await createPrivateProject();
  const rider = await createConsentingRider(project);
  const readMirror = async () => (await readDocuments(project, 'profiles'))[0]?.analyticsConsent;
  await waitUntil(readMirror);

  rider.network.disconnect();
  rider.stores.usage.getState().setConsent(false);
  await rider.restart(() => rider.network.connect());

  await waitUntil(async () => !(await readMirror()));
  expect(await readMirror()).toBe(false);
});

it('erases the consent and the pending counts with the account', async () => {
  const rider = await createConsentingRider(await createPrivateProject());

  await rider.stores.account.getState().deleteAccount('');

  expect(rider.stores.usage.getState()).toMatchObject({ consent: null, pendingCounts: {} });
  expect(getUsageStorageKeys(rider)).toEqual([]);
});

it('counts the device again when the app is opened on the next day', async () => {
  const rider = await createConsentingRider(await createPrivateProject());
  rider.network.disconnect();
  rider.lifecycle.setForeground(false);

  rider.clock.advance(1.1 * DAY_MS);
  rider.lifecycle.setForeground(true);

  expect(rider.stores.usage.getState().pendingCounts['deviceActive:en:ios']).toBe(2);
});
