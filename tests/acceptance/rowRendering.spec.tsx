import { STATIONS, U8_SOUTHBOUND } from '@gleisfunk/dev/seed/berlin';
import { seedReports } from '@gleisfunk/dev/seed/reports';
import { MINUTE_MS, SECOND_MS } from '@gleisfunk/domain';
import * as appTextModule from '@gleisfunk/mobile-app/src/components/AppText';
import { navigationRef } from '@gleisfunk/mobile-app/src/navigation/navigationRef';
import { act, screen } from '@testing-library/react-native';

import { followTargets, registerRider } from '../support/accounts';
import { createPrivateProject, type TestProject } from '../support/projects';
import { renderApp } from '../support/renderApp';
import { createRider, type Rider } from '../support/rider';
import { advanceTime, DELAY_AHEAD, receiveReport, startTrip } from '../support/tripActions';

// Every row shows its title in an AppText, which renders whenever the row does.
const appTextSpy = jest.spyOn(appTextModule, 'AppText');

const DELAY_ELSEWHERE = {
  type: 'delay',
  stationId: STATIONS.olympiastadion,
  lineId: 'subway:U4',
} as const;

let project: TestProject;
let rider: Rider;

beforeEach(async () => {
  project = await createPrivateProject();
  await seedReports(project.firestore, [
    { type: 'crowding', stationId: STATIONS.alexanderplatz },
    { type: 'crowding', stationId: STATIONS.moritzplatz, ...U8_SOUTHBOUND },
  ]);
  rider = await createRider(project);
  // mapRendering.spec.tsx covers the markers, whose labels would repeat the rows' titles.
  await renderApp(rider, () => null);
  await screen.findByText('Live · 2 reports');
});

async function getRenderedTexts(action: () => unknown) {
  await act(async () => undefined);
  appTextSpy.mockClear();
  await action();
  await act(async () => undefined);
  return appTextSpy.mock.calls
    .map(([{ children }]) => children)
    .filter((text) => typeof text === 'string');
}

function getTextsRenderedByReport(seed: Parameters<typeof receiveReport>[2]) {
  return getRenderedTexts(() => receiveReport(project, rider, seed));
}

async function openStation() {
  act(() => navigationRef.navigate('Station', { stationId: STATIONS.alexanderplatz }));
  await screen.findByTestId('station-screen');
}

async function openLine() {
  act(() => navigationRef.navigate('Line', { lineId: U8_SOUTHBOUND.lineId }));
  await screen.findByTestId('line-screen');
}

async function openSaved() {
  await registerRider(rider);
  await followTargets(
    rider,
    { targetType: 'station', targetId: STATIONS.alexanderplatz },
    { targetType: 'station', targetId: STATIONS.kottbusserTor },
  );
  act(() => navigationRef.navigate('Tabs', { screen: 'Saved' }));
  await screen.findByText('Kottbusser Tor');
}

async function openTrip() {
  await startTrip(rider);
  act(() => navigationRef.navigate('Tabs', { screen: 'Trip' }));
  await screen.findByTestId('trip-timeline');
}

describe('a new report', () => {
  it("renders only its station's row of the map sheet", async () => {
    const texts = await getTextsRenderedByReport({ stationId: STATIONS.moritzplatz });

    expect(texts).toContain('Moritzplatz');
    expect(texts).not.toContain('Alexanderplatz');
  });

  it("renders only its line's row of the Station screen", async () => {
    await openStation();

    const texts = await getTextsRenderedByReport({
      ...U8_SOUTHBOUND,
      stationId: STATIONS.alexanderplatz,
    });

    expect(texts).toContain('toward Hermannstr.');
    expect(texts).not.toContain('toward Wittenau');
  });

  it("renders only its stop's row of the Line screen", async () => {
    await openLine();

    const texts = await getTextsRenderedByReport({
      lineId: U8_SOUTHBOUND.lineId,
      stationId: STATIONS.hermannplatz,
    });

    expect(texts).toContain('Hermannplatz');
    expect(texts).not.toContain('Kottbusser Tor');
  });

  it("renders only its station's card of the Saved tab", async () => {
    await openSaved();

    const texts = await getTextsRenderedByReport({ stationId: STATIONS.alexanderplatz });

    expect(texts).toContain('Alexanderplatz');
    expect(texts).not.toContain('Kottbusser Tor');
  });

  it("renders only its stop's row of the trip timeline", async () => {
    await openTrip();

    const texts = await getTextsRenderedByReport(DELAY_AHEAD);

    expect(texts).toContain('Heinrich-Heine-Str.');
    expect(texts).not.toContain('Moritzplatz');
  });
});

describe.each([
  ['Station', openStation, 'Platforms'],
  ['Line', openLine, 'Kottbusser Tor'],
  ['Saved', openSaved, 'Kottbusser Tor'],
  ['Trip', openTrip, 'Jannowitzbrücke'],
])('the %s screen', (_name, openScreen, screenText) => {
  it('does not render for a report elsewhere', async () => {
    await openScreen();
    expect(screen.getAllByText(screenText)).not.toEqual([]);

    expect(await getTextsRenderedByReport(DELAY_ELSEWHERE)).not.toContain(screenText);
  });
});

it('renders no screen for a clock tick, with five screens mounted and a trip under way', async () => {
  await openSaved();
  await openTrip();
  await screen.findByText('Next stop');
  await openStation();
  await openLine();
  act(() => rider.stores.trip.getState().boardVehicle());

  const texts = await getRenderedTexts(() => advanceTime(rider, SECOND_MS));

  expect(texts).not.toContain('Next stop');
  expect(texts).not.toContain('Alexanderplatz');
});

it("renders a stop's time but not its transfers when a minute passes on a trip", async () => {
  await openTrip();
  act(() => rider.stores.trip.getState().boardVehicle());
  expect(screen.getAllByText('U1')).not.toEqual([]);

  const texts = await getRenderedTexts(() => advanceTime(rider, MINUTE_MS));

  expect(texts).toContain('Kottbusser Tor');
  expect(texts).not.toContain('U1');
});
