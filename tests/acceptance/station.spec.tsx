import { STATIONS, U8_SOUTHBOUND } from '@gleisfunk/dev/seed/berlin';
import { seedInspectionStats } from '@gleisfunk/dev/seed/inspectionStats';
import { navigationRef } from '@gleisfunk/mobile-app/src/navigation/navigationRef';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { pressButton } from '../support/screenActions';
import { launchWithReports } from './testing/launchOnlineApp';

const stationId = STATIONS.alexanderplatz;
const CHARLOTTENBURG = 'de:11000:900024101';
const SEGLERWEG = 'de:11000:900053251';
const WILMERSDORFER_STRASSE = 'de:11000:900024202';

const openStation = (id: string) => act(() => navigationRef.navigate('Station', { stationId: id }));
const openLine = (lineId: string) => act(() => navigationRef.navigate('Line', { lineId }));

function getDelayTitles() {
  return screen.getAllByText(/^\d+ min late$/).map(({ props }) => props.children);
}

describe('Station', () => {
  it('lists its own reports by score', async () => {
    await launchWithReports([
      { stationId, delayMin: 1, ageMinutes: 25 },
      { stationId, delayMin: 2, ageMinutes: 5, confirmCount: 5 },
      { stationId, delayMin: 3, ageMinutes: 1 },
      { stationId: STATIONS.stadtmitte, delayMin: 4 },
    ]);

    openStation(stationId);

    expect(getDelayTitles()).toEqual(['2 min late', '3 min late', '1 min late']);
  });

  it('shows ten reports, and the others on request', async () => {
    await launchWithReports(Array.from({ length: 12 }, () => ({ stationId, delayMin: 5 })));
    openStation(stationId);

    await pressButton('Show 2 more reports');

    expect(getDelayTitles()).toHaveLength(12);
  });

  it('starts a trip with the line and direction of a platform row', async () => {
    await launchWithReports();
    openStation(stationId);

    await pressButton(/U-Bahn U8 toward Hermannstr\./);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'StartTrip',
      params: { stationId, ...U8_SOUTHBOUND },
    });
  });

  it('does not assume the first visit of a line that stops twice', async () => {
    await launchWithReports();
    openStation(SEGLERWEG);

    await pressButton(/114 .*Next: Conradstr\./);

    expect(navigationRef.getCurrentRoute()?.params).toEqual({
      stationId: SEGLERWEG,
      lineId: 'bus:114',
    });
  });

  it('links to a walking transfer', async () => {
    await launchWithReports();
    openStation(CHARLOTTENBURG);

    fireEvent.press(screen.getByTestId(`station-row-${WILMERSDORFER_STRASSE}`));

    expect(await screen.findByRole('heading', { name: 'Wilmersdorfer Str.' })).toBeOnTheScreen();
  });

  it('explains an unknown stationId', async () => {
    await launchWithReports();

    openStation('removed');

    expect(screen.getByText('Station not found')).toBeOnTheScreen();
  });
});

describe('Line', () => {
  const getFirstStop = () => screen.getAllByTestId(/^line-stop-/)[0];

  it('opens from a station with the reports on the line', async () => {
    await launchWithReports([
      { stationId: STATIONS.moritzplatz, lineId: 'subway:U8', delayMin: 8 },
      { stationId, lineId: 'subway:U2', delayMin: 2 },
    ]);
    openStation(stationId);

    fireEvent.press(screen.getByTestId('station-line-subway:U8'));

    await screen.findByTestId('line-screen');
    expect(getDelayTitles()).toEqual(['8 min late']);
  });

  it.each([
    ['Hermannstr.', /Wittenau/],
    ['Wittenau', /Hermannstr/],
  ])('lists the stops toward %s from the other terminus', async (directionName, expectedName) => {
    await launchWithReports();
    openLine('subway:U8');

    fireEvent.press(screen.getByRole('radio', { name: directionName }));

    expect(getFirstStop()).toHaveTextContent(expectedName);
  });

  it("marks a stop only in its report's direction", async () => {
    await launchWithReports([{ stationId, ...U8_SOUTHBOUND }]);
    openLine('subway:U8');
    const findBadgeToward = (name: string) => {
      fireEvent.press(screen.getByRole('radio', { name }));
      return within(screen.getByTestId(`line-stop-${stationId}`)).queryByLabelText('1 report');
    };

    expect(findBadgeToward('Hermannstr.')).not.toBeNull();
    expect(findBadgeToward('Wittenau')).toBeNull();
  });

  it('explains an unknown lineId', async () => {
    await launchWithReports();

    openLine('removed');

    expect(screen.getByText('Line not found')).toBeOnTheScreen();
  });
});

describe('Inspection history', () => {
  async function launchWithInspections(inspectionCount: number) {
    const { project, rider } = await launchWithReports();
    await seedInspectionStats(project.firestore, stationId, inspectionCount);
    await seedInspectionStats(project.firestore, STATIONS.stadtmitte, 9);
    openStation(stationId);
    return rider;
  }

  it('check 10: shows "Not enough data" for 4 inspections', async () => {
    await launchWithInspections(4);

    await pressButton('Inspection history');

    expect(await screen.findByText('Not enough data')).toBeOnTheScreen();
    expect(screen.queryByText('By hour of day')).toBeNull();
  });

  it('check 10: shows both charts for 5 inspections', async () => {
    await launchWithInspections(5);

    await pressButton('Inspection history');

    expect(await screen.findByText('5 confirmed reports in the last 8 weeks')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^By hour of day\. Most reports: /)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^By weekday\. Most reports: /)).toBeOnTheScreen();
  });

  it.each([0, 5])('reminds of a valid ticket with %i inspections', async (inspectionCount) => {
    await launchWithInspections(inspectionCount);

    await pressButton('Inspection history');

    await screen.findByText(/^(Not enough data|By weekday)$/);
    expect(screen.getByText('Always travel with a valid ticket.')).toBeOnTheScreen();
  });

  it('reports a lost connection instead of "Not enough data"', async () => {
    const rider = await launchWithInspections(5);
    rider.network.proxies.firestore.setMode('refuse');

    await pressButton('Inspection history');

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });

  it('loads by itself after a reconnect', async () => {
    const rider = await launchWithInspections(5);
    rider.network.disconnect();
    await pressButton('Inspection history');
    await screen.findByText('You’re offline');

    rider.network.connect();

    expect(await screen.findByText('By weekday')).toBeOnTheScreen();
  });
});
