import { STATIONS } from '@gleisfunk/dev/seed/berlin';
import type { ReportSeed } from '@gleisfunk/dev/seed/reports';
import { getCenter, getEnclosingBounds } from '@gleisfunk/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { createPrivateProject } from '../support/projects';
import { launchApp } from '../support/renderApp';
import { createReportContent } from '../support/reportData';
import { pressButton } from '../support/screenActions';
import { launchWithReports } from './testing/launchOnlineApp';

const { alexanderplatz, jannowitzbruecke, stadtmitte } = STATIONS;
const RIDER_POSITION = { lat: 52.4991234, lon: 13.4176543 };
const TEMPELHOFER_FELD = { pointLat: 52.474, pointLon: 13.403 };
const CITY_BOUNDS = getEnclosingBounds([{ lat: 52.51, lon: 13.4 }], 30_000);
const MANUAL_SEARCH_MESSAGE = 'You can search for a station by name or pick it on the map.';

const getCameraBounds = () => screen.getByTestId('map-surface').props.bounds;
const moveCamera = (bounds: object) =>
  fireEvent(screen.getByTestId('map-surface'), 'cameraMove', bounds);

function getListedStationIds() {
  return screen
    .queryAllByTestId(/^report-group-/)
    .map(({ props }) => props.testID.replace('report-group-station:', ''));
}

describe('Locate me', () => {
  async function denyLocation() {
    const { rider } = await launchWithReports();
    rider.location.setPromptAnswer('denied');
    await pressButton('Locate me');
    return rider;
  }

  it('check 2: explains the manual search if the permission is denied', async () => {
    await denyLocation();

    expect(await screen.findByText(MANUAL_SEARCH_MESSAGE)).toBeOnTheScreen();
  });

  it('check 2: keeps the map usable after the denial', async () => {
    await denyLocation();
    await screen.findByText(MANUAL_SEARCH_MESSAGE);

    await pressButton('Alexanderplatz');

    expect(await screen.findByTestId('station-screen')).toBeOnTheScreen();
  });

  it('asks for no permission before the tap', async () => {
    const { rider } = await launchWithReports();

    expect(rider.location.getPromptCount()).toBe(0);
  });

  it('centers the map without tracking or storing the position', async () => {
    const { rider } = await launchWithReports();
    rider.location.setPosition(RIDER_POSITION);

    await pressButton('Locate me');

    await waitFor(() =>
      expect(getCenter(getCameraBounds()).lat).toBeCloseTo(RIDER_POSITION.lat, 6),
    );
    const storeStates = Object.values(rider.stores).map(
      (store) => 'getState' in store && store !== rider.stores.timetable && store.getState(),
    );
    expect(rider.location.isTracking()).toBe(false);
    expect(JSON.stringify([...rider.storage.values, storeStates])).not.toContain('52.49912');
  });

  it('offers the system settings if the permission is blocked', async () => {
    const { rider } = await launchWithReports();
    rider.location.setPermission('blocked');

    await pressButton('Locate me');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('says so if no position is available', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    await launchWithReports();

    await pressButton('Locate me');

    expect(await screen.findByText('Couldn’t find your location')).toBeOnTheScreen();
    warn.mockRestore();
  });

  it('leaves the camera in the city if the rider is outside the network', async () => {
    const { rider } = await launchWithReports();
    const initialBounds = getCameraBounds();
    rider.location.setPosition({ lat: 48.137, lon: 11.575 });

    await pressButton('Locate me');

    await screen.findByText('No stations near you');
    expect(getCameraBounds()).toEqual(initialBounds);
  });

  it('counts the answer to the prompt once', async () => {
    const { rider } = await launchWithReports();
    rider.stores.usage.getState().setConsent(true);
    rider.location.setPosition(RIDER_POSITION);

    await rider.stores.location.getState().requestPosition();
    await rider.stores.location.getState().requestPosition();

    expect(rider.analytics.events.filter(({ name }) => name === 'permissionAnswered')).toEqual([
      { name: 'permissionAnswered', permission: 'location', outcome: 'granted' },
    ]);
  });
});

describe('markers', () => {
  it('splits a cluster into its stations on a tap', async () => {
    await launchWithReports([{ stationId: alexanderplatz }, { stationId: jannowitzbruecke }]);
    moveCamera(CITY_BOUNDS);

    await pressButton('Around Alexanderplatz, 2 reports');

    expect(
      await screen.findByRole('button', { name: /^Jannowitzbrücke, .*1 report$/ }),
    ).toBeOnTheScreen();
  });

  it('opens the only report of a map point directly', async () => {
    await launchWithReports([{ ...TEMPELHOFER_FELD, comment: 'Road closed' }]);
    moveCamera(CITY_BOUNDS);

    await pressButton('Point on the map, 1 report');

    expect(await screen.findByText('Road closed')).toBeOnTheScreen();
  });

  it('lists the reports of a map point that has several', async () => {
    await launchWithReports([
      { ...TEMPELHOFER_FELD, delayMin: 5 },
      { ...TEMPELHOFER_FELD, delayMin: 15 },
    ]);
    moveCamera(CITY_BOUNDS);

    await pressButton('Point on the map, 2 reports');

    expect(await screen.findByText('5 min late')).toBeOnTheScreen();
    expect(screen.getByText('15 min late')).toBeOnTheScreen();
  });
});

describe('Happening now', () => {
  const REPORTS: ReportSeed[] = [
    { stationId: alexanderplatz, type: 'delay', ageMinutes: 20 },
    { stationId: stadtmitte, type: 'inspection', ageMinutes: 2, confirmCount: 4 },
    { stationId: jannowitzbruecke, type: 'delay', ageMinutes: 1 },
  ];

  async function filterByInspection() {
    await launchWithReports(REPORTS);
    await pressButton('Filter by type');
    fireEvent.press(screen.getByRole('radio', { name: 'Inspection' }));
  }

  it('ranks stations by their best report', async () => {
    await launchWithReports(REPORTS);

    expect(getListedStationIds()).toEqual([stadtmitte, jannowitzbruecke, alexanderplatz]);
  });

  it('filters the list and the badges by type', async () => {
    await filterByInspection();

    expect(getListedStationIds()).toEqual([stadtmitte]);
    expect(screen.getByTestId(`marker-station:${alexanderplatz}`)).toHaveAccessibleName(
      'Alexanderplatz',
    );
  });

  it('resets the filter when its chips are hidden', async () => {
    await filterByInspection();

    await pressButton('Remove filter');

    expect(getListedStationIds()).toHaveLength(3);
  });

  it('reads "No reports" if there are none', async () => {
    await launchWithReports();

    expect(screen.getByText('No reports')).toBeOnTheScreen();
  });

  it('keeps the list offline, with the time of the last update', async () => {
    const { rider } = await launchWithReports(REPORTS);

    rider.network.disconnect();

    await screen.findByText(/^Offline – last updated \d\d:\d\d$/);
    expect(getListedStationIds()).toHaveLength(3);
  });

  it('says in its header that a queued report is not sent yet', async () => {
    const { rider } = await launchWithReports(REPORTS);
    rider.network.disconnect();

    await rider.stores.outbox.getState().submitReport(randomUUID(), createReportContent());

    expect(await screen.findByText('Not sent yet')).toBeOnTheScreen();
  });

  it('does not claim "No reports" on a first start offline', async () => {
    await launchApp(await createPrivateProject(), {
      beforeStart: ({ network }) => network.disconnect(),
    });

    await screen.findByText(/^Offline/);
    expect(screen.queryByText('No reports')).toBeNull();
  });
});
