import { seedReport } from '@gleisfunk/dev/seed/reports';
import { navigationRef } from '@gleisfunk/mobile-app/src/navigation/navigationRef';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildTestTimetable } from '../../tools/timetable/testing/buildTestTimetable';
import { createPrivateProject } from '../support/projects';
import { launchApp } from '../support/renderApp';
import { openTab, pressButton } from '../support/screenActions';
import { bundleTimetable, forcePublish } from '../support/timetableData';
import { waitUntil } from '../support/waitUntil';

/** Like Hamburg's U3: once around the ring, then through Barmbek again and out. */
const U3_PATH =
  'Barmbek Saarlandstraße Mundsburg Dehnhaide Barmbek Habichtstraße Wandsbek-Gartenstadt';

const hamburg = buildTestTimetable([{ name: 'U3', patterns: { [U3_PATH]: 1 } }], {
  city: { cityName: 'Hamburg' },
});

const getStationId = (name) =>
  hamburg.stations.find((station) => station.name === name && station.lineIds.includes('subway:U3'))
    .id;

const queryTimelineStops = (name) =>
  within(screen.getByTestId('trip-timeline')).queryAllByLabelText(new RegExp(`^${name}, `));

async function launchInHamburg(options = {}) {
  const project = await createPrivateProject();
  return { project, rider: await launchApp(project, { ...bundleTimetable(hamburg), ...options }) };
}

async function startTripAtBarmbek(nextStationName) {
  navigationRef.navigate('StartTrip', { stationId: getStationId('Barmbek') });
  await pressButton(new RegExp(`U3 toward Wandsbek-Gartenstadt.*Next: ${nextStationName}`));
  fireEvent.press(await screen.findByTestId('start-trip'));
  await screen.findByText('Waiting at Barmbek');
}

describe("a trip on another city's timetable", () => {
  it('lists both visits of a station', async () => {
    await launchInHamburg();

    await startTripAtBarmbek('Saarlandstraße');

    expect(queryTimelineStops('Barmbek')).toHaveLength(2);
  });

  it('lists only the stops after the second visit for a rider who boards there', async () => {
    await launchInHamburg();

    await startTripAtBarmbek('Habichtstraße');

    expect(queryTimelineStops('Habichtstraße')).toHaveLength(1);
    expect(queryTimelineStops('Mundsburg')).toEqual([]);
  });

  it('alerts the rider to a report past the second visit', async () => {
    const { project, rider } = await launchInHamburg();
    await startTripAtBarmbek('Saarlandstraße');
    rider.lifecycle.setForeground(false);

    await seedReport(project.firestore, {
      type: 'delay',
      stationId: getStationId('Habichtstraße'),
    });

    const notification = await waitUntil(() => rider.notifier.presented[0]);
    expect(`${notification.title} ${notification.body}`).toContain('Habichtstraße');
  });
});

describe('a refresh that removes stations and lines', () => {
  const reducedTimetable = buildTestTimetable([
    { name: 'U1', patterns: { 'Wandsbek-Markt Wartenau': 1 } },
  ]);

  /** Postpones the refresh at app start until `refreshTimetable`. */
  const launchOffline = () =>
    launchInHamburg({ beforeStart: ({ network }) => network.disconnect() });

  async function refreshTimetable(project, rider) {
    const metadata = { ...reducedTimetable.metadata, dataDate: '2026-03-15' };
    await forcePublish(project, { ...reducedTimetable, metadata });
    rider.network.connect();
    await waitUntil(() => rider.stores.timetable.getState().index.getLine('subway:U1'));
  }

  it('leaves the stops of the active trip', async () => {
    const { project, rider } = await launchOffline();
    await startTripAtBarmbek('Saarlandstraße');

    await refreshTimetable(project, rider);

    expect(queryTimelineStops('Mundsburg')).toHaveLength(1);
  });

  it('still shows a report on a removed station and line', async () => {
    const { project, rider } = await launchOffline();
    const { id: reportId } = await seedReport(project.firestore, {
      stationId: getStationId('Mundsburg'),
      lineId: 'subway:U3',
      direction: getStationId('Wandsbek-Gartenstadt'),
      comment: 'Doors are stuck',
    });

    await refreshTimetable(project, rider);
    navigationRef.navigate('ReportDetail', { reportId });

    expect(await screen.findByText('Doors are stuck')).toBeOnTheScreen();
  });

  it('shows the new data date in Settings', async () => {
    const { project, rider } = await launchOffline();

    await refreshTimetable(project, rider);
    await openTab('Settings');

    expect(await screen.findByText(/March 15, 2026|15 March 2026/)).toBeOnTheScreen();
  });
});
