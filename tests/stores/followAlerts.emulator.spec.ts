import { getEmulatorAddresses } from '@gleisfunk/dev/emulators/config';
import { connectToFakeSender } from '@gleisfunk/dev/fakePush';
import { STATIONS, U8_SOUTHBOUND } from '@gleisfunk/dev/seed/berlin';
import { seedReport } from '@gleisfunk/dev/seed/reports';
import { timetableIndex } from '@gleisfunk/dev/seed/timetable';
import { DEFAULT_FOLLOW_ALERT_PREFERENCES, findLeg, getCityTime } from '@gleisfunk/domain';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  createRegisteredRider,
  followTargets,
  readPushTokens,
  signInOnNewDevice,
  MORITZPLATZ_TARGET,
  U8_TARGET,
} from '../support/accounts';
import { addCleanup } from '../support/cleanup';
import { acquireSharedProject, createPrivateProject } from '../support/projects';
import { createReportContent, waitUntilOnline } from '../support/reportData';
import { waitUntil } from '../support/waitUntil';

const U8_DELAY = { ...U8_SOUTHBOUND, stationId: STATIONS.moritzplatz, delayMin: 8 };
/** Longer than the delay between a report's arrival and its alert. */
const SETTLE_MS = 600;

const getAlerts = (rider) => rider.stores.alerts.getState();

async function createFollower(project, options?) {
  const { rider, account } = await createRegisteredRider(project, options);
  await followTargets(rider, U8_TARGET, MORITZPLATZ_TARGET);
  return { rider, account };
}

/** Waits until the report has reached the rider and any alert for it has been raised. */
async function waitForReport(rider, reportId) {
  await waitUntil(() => rider.stores.reports.getState().reports.some(({ id }) => id === reportId));
  await sleep(SETTLE_MS);
}

function setPreferences(rider, changes) {
  const followAlerts = { ...DEFAULT_FOLLOW_ALERT_PREFERENCES, ...changes };
  rider.stores.profile.getState().updatePreferences({ followAlerts });
}

it('raises one alert for a report on a followed line at a followed station', async () => {
  const project = await createPrivateProject();
  const { rider } = await createFollower(project);

  const report = await seedReport(project.firestore, U8_DELAY);
  await waitForReport(rider, report.id);

  expect(getAlerts(rider).recentAlerts).toMatchObject([
    {
      source: 'follow',
      texts: { en: { title: '8 min late on U8 toward Hermannstr.', body: 'Moritzplatz' } },
    },
  ]);
});

it('does not alert again after a confirmation, a push message and a restart', async () => {
  const project = await createPrivateProject();
  const { rider } = await createFollower(project);
  rider.stores.usage.getState().setConsent(true);
  const report = await seedReport(project.firestore, U8_DELAY);
  await waitUntil(() => getAlerts(rider).banner);

  await rider.restart();
  await project.firestore.doc(`reports/${report.id}`).update({ confirmCount: 1 });
  rider.push.fireMessage({ reportId: report.id, title: 'Delay', body: 'U8' });
  await waitUntilOnline(rider);
  await waitForReport(rider, report.id);

  expect(getAlerts(rider).banner).toBeNull();
  expect(rider.analytics.getCounts()['alertRaised:follow']).toBe(1);
});

it.each([
  ['elsewhere', { stationId: STATIONS.stadtmitte }],
  ['that is older than the follow', { ...U8_DELAY, ageMinutes: 5 }],
])('raises no alert for a report %s', async (_description, seed) => {
  const project = await createPrivateProject();
  const { rider } = await createFollower(project);

  await waitForReport(rider, (await seedReport(project.firestore, seed)).id);

  expect(getAlerts(rider).recentAlerts).toEqual([]);
});

it('raises no alert on any device of the author', async () => {
  const project = await createPrivateProject();
  const { rider, account } = await createFollower(project);
  const otherDevice = await signInOnNewDevice(project, account);
  await sleep(SETTLE_MS);
  const reportId = randomUUID();

  await rider.stores.outbox.getState().submitReport(reportId, createReportContent(U8_DELAY));
  await Promise.all([waitForReport(rider, reportId), waitForReport(otherDevice, reportId)]);

  expect([getAlerts(rider).recentAlerts, getAlerts(otherDevice).recentAlerts]).toEqual([[], []]);
});

it('does not repeat an alert of the trip', async () => {
  const project = await createPrivateProject();
  const { rider } = await createFollower(project);
  const leg = findLeg({ ...U8_SOUTHBOUND, stationId: STATIONS.alexanderplatz }, timetableIndex);
  rider.stores.usage.getState().setConsent(true);
  rider.stores.trip.getState().startTrip({ leg, nextLeg: null }, 'station');

  await waitForReport(rider, (await seedReport(project.firestore, U8_DELAY)).id);

  expect(rider.analytics.events.filter(({ name }) => name === 'alertRaised')).toEqual([
    { name: 'alertRaised', source: 'trip' },
  ]);
});

it('alerts only for the enabled report types', async () => {
  const project = await createPrivateProject();
  const { rider } = await createFollower(project);
  setPreferences(rider, { reportTypes: ['crowding'] });

  await seedReport(project.firestore, U8_DELAY);
  const seed = { type: 'crowding', stationId: STATIONS.moritzplatz };
  await waitForReport(rider, (await seedReport(project.firestore, seed)).id);

  expect(getAlerts(rider).recentAlerts).toMatchObject([{ reportType: 'crowding' }]);
});

it('raises no alert in the quiet hours', async () => {
  const project = await createPrivateProject();
  const { rider } = await createFollower(project);
  const { hour } = getCityTime(Date.now(), 'Europe/Berlin');
  setPreferences(rider, { quietHours: { startHour: hour, endHour: (hour + 2) % 24 } });

  await waitForReport(rider, (await seedReport(project.firestore, U8_DELAY)).id);

  expect(getAlerts(rider).recentAlerts).toEqual([]);
});

it('shows the banner on resume for a report that arrived in the background', async () => {
  const project = await createPrivateProject();
  const { rider } = await createFollower(project);
  rider.lifecycle.setForeground(false);
  const report = await seedReport(project.firestore, U8_DELAY);

  rider.lifecycle.setForeground(true);

  const banner = await waitUntil(() => getAlerts(rider).banner);
  expect(banner.target).toEqual({ kind: 'report', reportId: report.id });
});

it('lists a dispatched push message and shows no second banner on resume', async () => {
  const project = await acquireSharedProject();
  const { rider, account } = await createFollower(project);
  await waitUntil(async () => (await readPushTokens(project, account.userId)).length === 1);
  addCleanup(connectToFakeSender(rider.push, project.projectId, getEmulatorAddresses().firestore));
  rider.lifecycle.setForeground(false);

  const report = await seedReport(project.firestore, U8_DELAY);
  await waitUntil(() => getAlerts(rider).recentAlerts.length === 1);
  rider.lifecycle.setForeground(true);
  await waitForReport(rider, report.id);

  expect(rider.push.sends).toMatchObject([{ reportId: report.id }]);
  expect(getAlerts(rider).banner).toBeNull();
});
