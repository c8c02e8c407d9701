import { runSchedule } from '@gleisfunk/dev/emulators/admin';
import { STATIONS } from '@gleisfunk/dev/seed/berlin';
import { seedReport, seedReports } from '@gleisfunk/dev/seed/reports';
import { RIDER_EMOJIS } from '@gleisfunk/domain';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { acquireSharedProject, createPrivateProject } from '../support/projects';
import { launchApp } from '../support/renderApp';
import { readDocuments } from '../support/reportData';
import { pressButton, selectRadio } from '../support/screenActions';
import { waitForDocument } from './testing/reportSteps';

const stationId = STATIONS.alexanderplatz;

async function openAlexanderplatz() {
  fireEvent.press(await screen.findByTestId(`marker-station:${stationId}`));
  return within(await screen.findByTestId('station-screen'));
}

async function sendCrowdingReport() {
  await selectRadio('Crowding');
  await pressButton('Send report');
}

/** Centers the picker's map on a point with the precision of a GPS fix, and posts a report. */
async function postAtPrecisePoint(project) {
  const [lat, lon] = [52.5218734, 13.4113298];
  await pressButton('Report');
  await pressButton(/^Pick a point on the map/);
  await screen.findByText('Move the map');
  fireEvent(screen.getAllByTestId('map-surface').at(-1), 'cameraMove', {
    south: lat - 0.001,
    north: lat + 0.001,
    west: lon - 0.001,
    east: lon + 0.001,
  });
  await pressButton('Use this point');
  await sendCrowdingReport();
  return waitForDocument(project, 'reports');
}

it('check 1: shows the reports of a station on a fresh install without a sign-in', async () => {
  const project = await createPrivateProject();
  await seedReport(project.firestore, { stationId, type: 'delay', delayMin: 8 });
  await launchApp(project, { isOnboarded: false });

  await pressButton('Open the map');
  const station = await openAlexanderplatz();

  expect(await station.findByText('8 min late')).toBeOnTheScreen();
  expect(screen.queryByText(/sign in|account/i)).toBeNull();
});

it('check 3: stores a map point with 3 decimals', async () => {
  const project = await createPrivateProject();
  await launchApp(project);

  const report = await postAtPrecisePoint(project);

  expect(report).toMatchObject({ stationId: null, pointLat: 52.522, pointLon: 13.411 });
});

it('check 3: stores nothing about the author in the report but an emoji', async () => {
  const project = await createPrivateProject();
  const rider = await launchApp(project);

  const report = await postAtPrecisePoint(project);

  expect(Object.keys(report).filter((key) => /author|name|user/i.test(key))).toEqual([
    'authorEmoji',
  ]);
  expect(RIDER_EMOJIS).toContain(report.authorEmoji);
  expect(JSON.stringify(report)).not.toContain(await rider.getUserId());
});

it('check 4: expires an unconfirmed inspection report that is 21 minutes old', async () => {
  const project = await acquireSharedProject();
  await seedReport(project.firestore, { stationId, type: 'inspection', ageMinutes: 21 });

  await runSchedule();

  expect(await readDocuments(project, 'reports')).toMatchObject([{ state: 'expired' }]);
});

it('check 4: omits that report from the station, even before the server has expired it', async () => {
  const project = await createPrivateProject();
  await seedReports(project.firestore, [
    { stationId, type: 'inspection', ageMinutes: 21 },
    { stationId, type: 'disruption', ageMinutes: 21 },
  ]);
  await launchApp(project);

  const station = await openAlexanderplatz();

  expect(await station.findByText('Disruption')).toBeOnTheScreen();
  expect(station.queryByText('Ticket inspection')).toBeNull();
});

it('check 6: disables Confirm for the author of a report', async () => {
  await launchApp(await createPrivateProject());
  await openAlexanderplatz();
  await pressButton('New report');
  await sendCrowdingReport();

  await pressButton(/^Crowding, Just now/);

  expect(await screen.findByRole('button', { name: 'Confirm' })).toBeDisabled();
});

it('check 6: enables Confirm for another rider', async () => {
  const project = await createPrivateProject();
  await seedReport(project.firestore, { stationId, type: 'crowding' });
  await launchApp(project);
  await openAlexanderplatz();

  await pressButton(/^Crowding, Just now/);

  expect(await screen.findByRole('button', { name: 'Confirm' })).toBeEnabled();
});
