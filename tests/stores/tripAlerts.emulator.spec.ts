import { STATIONS } from '@gleisfunk/dev/seed/berlin';
import { seedReports } from '@gleisfunk/dev/seed/reports';
import { timetableIndex } from '@gleisfunk/dev/seed/timetable';
import { HOUR_MS, MINUTE_MS } from '@gleisfunk/domain';
import { randomUUID } from 'node:crypto';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { createPrivateProject } from '../support/projects';
import { createOnlineRider, createReportContent, waitUntilOnline } from '../support/reportData';
import {
  DELAY_AHEAD,
  advanceTime,
  getPresented,
  receiveConfirmations,
  receiveReport,
  startTrip,
  waitForReport,
} from '../support/tripActions';
import { U1_PLAN, U8_PLAN, getLeg } from '../support/tripData';
import { waitUntil } from '../support/waitUntil';

let project;
let rider;

beforeEach(async () => {
  project = await createPrivateProject();
  rider = await createOnlineRider(project);
});

function getAlerts() {
  return getPresented(rider, 'alerts');
}

describe('during a trip', () => {
  beforeEach(() => startTrip(rider));

  it('says why a new report matters and where it is, and opens it', async () => {
    const { id } = await receiveReport(project, rider, DELAY_AHEAD);
    expect(getAlerts()).toMatchObject([
      {
        title: '8 min delay on your line',
        body: 'Heinrich-Heine-Str. · on your route',
        target: { kind: 'report', reportId: id },
      },
    ]);
  });

  it('schedules the get-off reminder again in a newly chosen language', async () => {
    rider.stores.trip.getState().boardVehicle();

    rider.stores.settings.getState().setLocale('de');
    await flushPromises();

    expect([...rider.notifier.scheduled.values()]).toMatchObject([
      { notification: { title: 'Am nächsten Halt aussteigen' } },
    ]);
  });

  it('leaves the comment out of the notification', async () => {
    await receiveReport(project, rider, { ...DELAY_AHEAD, comment: 'Doors are stuck' });
    expect(getAlerts()).toHaveLength(1);
    expect(JSON.stringify(getAlerts())).not.toContain('Doors');
  });

  it('alerts once for a report, two confirmations, a reconnect and a restart', async () => {
    const { id } = await receiveReport(project, rider, DELAY_AHEAD);
    await receiveConfirmations(project, rider, { id, confirmCount: 1 });
    rider.network.disconnect();
    rider.network.connect();
    await receiveConfirmations(project, rider, { id, confirmCount: 2 });
    await rider.restart();
    await waitUntilOnline(rider);
    await waitForReport(rider, id, 2);
    expect(getAlerts()).toHaveLength(1);
  });

  it('groups eight reports that arrive together after a tunnel', async () => {
    rider.network.disconnect();
    await seedReports(project.firestore, Array(8).fill(DELAY_AHEAD));
    rider.network.connect();
    await waitUntil(() => rider.stores.reports.getState().reports.length === 8);
    expect(getAlerts()).toMatchObject([
      { title: '8 reports on your trip', target: { kind: 'trip' } },
    ]);
  });

  it('silently updates the notification for a second report within seconds', async () => {
    const report = await receiveReport(project, rider, DELAY_AHEAD);
    rider.stores.feed.setState({ serverReports: [report, { ...report, id: randomUUID() }] });
    expect(getAlerts()).toMatchObject([
      { isSilent: false },
      { id: getAlerts()[0].id, isSilent: true, title: '2 reports on your trip' },
    ]);
  });

  it('alerts separately for a second report a minute later', async () => {
    await receiveReport(project, rider, DELAY_AHEAD);
    advanceTime(rider, MINUTE_MS);
    const { id } = await receiveReport(project, rider, DELAY_AHEAD);
    expect(getAlerts()[1]).toMatchObject({ isSilent: false, target: { reportId: id } });
  });

  it('alerts in the background, without a banner', async () => {
    rider.lifecycle.setForeground(false);
    await receiveReport(project, rider, DELAY_AHEAD);
    expect([getAlerts().length, rider.stores.alerts.getState().banner]).toEqual([1, null]);
  });

  it('alerts for a stop that only the estimate has passed while the train stands in a tunnel', async () => {
    rider.stores.trip.getState().boardVehicle();
    advanceTime(rider, 15 * MINUTE_MS);
    await receiveReport(project, rider, {
      type: 'inspection',
      stationId: STATIONS.jannowitzbruecke,
    });
    expect(getAlerts()).toMatchObject([{ title: 'Inspection at a stop ahead' }]);
  });

  it('lists a report of a muted type without an alert', async () => {
    rider.stores.tripPreferences.getState().setAlertEnabled('delay', false);
    const { id } = await receiveReport(project, rider, DELAY_AHEAD);
    expect([getAlerts(), rider.stores.trip.getState().matchesByReportId.has(id)]).toEqual([
      [],
      true,
    ]);
  });

  it('does not alert for the own report, also after its confirmation', async () => {
    const id = randomUUID();
    await rider.stores.outbox.getState().submitReport(id, createReportContent(DELAY_AHEAD));
    await waitForReport(rider, id);
    await receiveConfirmations(project, rider, { id, confirmCount: 1 });
    expect(getAlerts()).toEqual([]);
  });

  it('does not alert for a U8 delay elsewhere after a change to U1', async () => {
    rider.stores.trip.getState().changeLine(getLeg(U1_PLAN));
    await receiveReport(project, rider, DELAY_AHEAD);
    expect(getAlerts()).toEqual([]);
  });

  it('alerts for U1 after a change to U1', async () => {
    rider.stores.trip.getState().changeLine(getLeg(U1_PLAN));
    await receiveReport(project, rider, {
      lineId: 'subway:U1',
      stationId: STATIONS.warschauerStrasse,
    });
    expect(getAlerts()).toMatchObject([{ title: 'Delay on your line' }]);
  });

  it('does not alert after End trip', async () => {
    rider.stores.trip.getState().endTrip();
    await receiveReport(project, rider, DELAY_AHEAD);
    expect(getAlerts()).toEqual([]);
  });

  it('does not alert after 3 hours, even if no timer has run', async () => {
    rider.clock.advance(3 * HOUR_MS);
    await receiveReport(project, rider, { ...DELAY_AHEAD, ageMinutes: -180 });
    expect(getAlerts()).toEqual([]);
  });

  it('raises no follow alert for a report that the trip has alerted', async () => {
    const { id } = await receiveReport(project, rider, DELAY_AHEAD);
    expect(rider.stores.alerts.getState().canRaiseAlert('follow', id)).toBe(false);
  });

  it('keeps the identity of the matches when an unrelated report arrives', async () => {
    await receiveReport(project, rider, DELAY_AHEAD);
    const { matchesByReportId } = rider.stores.trip.getState();
    await receiveReport(project, rider, { stationId: STATIONS.hauptbahnhof });
    expect(rider.stores.trip.getState().matchesByReportId).toBe(matchesByReportId);
  });
});

it('names the planned next line in its alert', async () => {
  await startTrip(rider, U8_PLAN, U1_PLAN);
  await receiveReport(project, rider, {
    type: 'disruption',
    lineId: 'subway:U1',
    stationId: STATIONS.warschauerStrasse,
  });
  expect(getAlerts()).toMatchObject([{ title: 'Disruption on U1, your next line' }]);
});

it('names the planned next line in an alert for its other direction', async () => {
  await startTrip(rider, U8_PLAN, U1_PLAN);
  const { direction } = timetableIndex
    .getStopSequences(U1_PLAN.lineId)
    .find((sequence) => sequence.direction !== U1_PLAN.direction);
  await receiveReport(project, rider, { ...U1_PLAN, direction });
  expect(getAlerts()).toMatchObject([{ title: 'Delay on U1 in the other direction' }]);
});

describe('a report already listed at the start', () => {
  let id;

  beforeEach(async () => {
    ({ id } = await receiveReport(project, rider, { ...DELAY_AHEAD, confirmCount: 1 }));
    await startTrip(rider);
  });

  it('does not alert, also after a restart', async () => {
    await rider.restart();
    await waitForReport(rider, id);
    expect(getAlerts()).toEqual([]);
  });

  it('alerts when it is then confirmed', async () => {
    await receiveConfirmations(project, rider, { id, confirmCount: 2 });
    expect(getAlerts()).toHaveLength(1);
  });

  it('alerts when it is confirmed after the rider has denied it', async () => {
    await rider.stores.outbox.getState().submitVote(id, 'deny');
    await receiveConfirmations(project, rider, { id, confirmCount: 2 });
    expect(getAlerts()).toHaveLength(1);
  });

  it('does not alert when the rider confirms it', async () => {
    await rider.stores.outbox.getState().submitVote(id, 'confirm');
    await receiveConfirmations(project, rider, { id, confirmCount: 2 });
    expect(getAlerts()).toEqual([]);
  });
});
