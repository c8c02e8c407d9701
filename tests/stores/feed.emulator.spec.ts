import { seedReport } from '@gleisfunk/dev/seed/reports';
import { MINUTE_MS, getAgeMinutes } from '@gleisfunk/domain';

import { createPrivateProject } from '../support/projects';
import { ALEXANDERPLATZ_ID, createOnlineRider, waitUntilOnline } from '../support/reportData';
import { createRider } from '../support/rider';
import { waitUntil } from '../support/waitUntil';

let project;

beforeEach(async () => {
  project = await createPrivateProject();
});

function seedStationReport(fields?) {
  return seedReport(project.firestore, { stationId: ALEXANDERPLATZ_ID, ...fields });
}

function getReports(rider) {
  return rider.stores.reports.getState().reports;
}

function waitForReportCount(rider, count) {
  return waitUntil(() => getReports(rider).length === count);
}

it('lists the cached reports after a cold start offline, without the expired ones', async () => {
  const freshReport = await seedStationReport({ ageMinutes: 1 });
  await seedStationReport({ ageMinutes: 25 });
  const rider = await createRider(project);
  await waitForReportCount(rider, 2);
  rider.network.disconnect();

  await rider.restart(() => rider.clock.advance(10 * MINUTE_MS));

  expect(getReports(rider).map(({ id }) => id)).toEqual([freshReport.id]);
});

it('keeps the cached reports when the connection fails unnoticed by the device', async () => {
  await seedStationReport();
  const rider = await createRider(project);
  await waitForReportCount(rider, 1);
  rider.lifecycle.setForeground(false);
  rider.lifecycle.setForeground(true);

  await rider.restart(() => rider.network.proxies.firestore.setMode('refuse'));
  await waitUntil(() => rider.stores.feed.getState().status === 'offline');

  expect(getReports(rider)).toHaveLength(1);
});

it('discards a corrupt cache and loads the reports from the server', async () => {
  await seedStationReport();
  const rider = await createRider(project);
  const warn = jest.spyOn(console, 'warn').mockImplementation();

  await rider.restart(() => rider.storage.values.set('gleisfunk.reportFeed', '{"version":1,"da'));
  await waitUntilOnline(rider);

  expect(getReports(rider)).toHaveLength(1);
  warn.mockRestore();
});

it('lists a report from the time in the background on resume', async () => {
  const rider = await createOnlineRider(project);
  rider.lifecycle.setForeground(false);
  const report = await seedStationReport();
  expect(rider.stores.feed.getState().status).not.toBe('live');

  rider.lifecycle.setForeground(true);
  await waitForReportCount(rider, 1);

  expect(getReports(rider)[0].id).toBe(report.id);
});

it('does not report being offline while it reconnects on resume', async () => {
  await seedStationReport();
  const rider = await createOnlineRider(project);
  rider.lifecycle.setForeground(false);
  const statuses = new Set();
  rider.stores.feed.subscribe(({ status }) => statuses.add(status));

  rider.lifecycle.setForeground(true);
  await waitUntilOnline(rider);

  expect(statuses).not.toContain('offline');
});

it('reports being offline if the server does not answer on resume', async () => {
  await seedStationReport();
  const rider = await createOnlineRider(project);
  rider.lifecycle.setForeground(false);
  rider.network.proxies.firestore.setMode('stall');

  rider.lifecycle.setForeground(true);
  await waitUntil(() => rider.stores.feed.getState().status === 'offline');

  expect(getReports(rider)).toHaveLength(1);
});

it('receives a report from the time offline on reconnect', async () => {
  const rider = await createOnlineRider(project);
  rider.network.disconnect();
  await seedStationReport();

  rider.network.connect();
  await waitForReportCount(rider, 1);

  expect(rider.stores.feed.getState().status).toBe('live');
});

it('keeps the identity of an unchanged report when another one arrives', async () => {
  await seedStationReport();
  const rider = await createRider(project);
  await waitForReportCount(rider, 1);
  const [firstReport] = getReports(rider);

  await seedStationReport();
  await waitForReportCount(rider, 2);

  expect(getReports(rider)).toContain(firstReport);
});

it('keeps the identity of an unchanged report after a return to the foreground', async () => {
  await seedStationReport();
  const rider = await createRider(project);
  await waitForReportCount(rider, 1);
  const [firstReport] = getReports(rider);
  rider.lifecycle.setForeground(false);
  await seedStationReport();

  rider.lifecycle.setForeground(true);
  await waitForReportCount(rider, 2);

  expect(getReports(rider)).toContain(firstReport);
});

it.each([4, -20])('computes ages with a device clock off by %i minutes', async (minutes) => {
  const report = await seedStationReport({ ageMinutes: 7.2 });
  const rider = await createRider(project, {
    beforeStart: ({ clock }) => clock.advance(minutes * MINUTE_MS),
  });

  await rider.stores.clock.getState().waitForSynchronization();

  expect(getAgeMinutes(report, rider.stores.clock.getState().getNow())).toBe(7);
});

it('counts a map point for the nearest station', async () => {
  await seedReport(project.firestore, { pointLat: 52.522, pointLon: 13.411 });
  const rider = await createRider(project);

  await waitForReportCount(rider, 1);

  expect(getReports(rider)).toMatchObject([
    { stationId: null, resolvedStationId: ALEXANDERPLATZ_ID },
  ]);
});
