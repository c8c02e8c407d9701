import { STATIONS, U8_SOUTHBOUND } from '@gleisfunk/dev/seed/berlin';
import { timetableIndex } from '@gleisfunk/dev/seed/timetable';
import { MINUTE_MS } from '@gleisfunk/domain';
import { createTimetableIndex } from '@gleisfunk/timetable';
import { createTestTimetable } from '@gleisfunk/timetable/src/testing/createTestTimetable';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { openTab, pressButton } from '../support/screenActions';
import {
  DELAY_AHEAD,
  advanceTime,
  moveRider,
  receiveReport,
  startTrip,
} from '../support/tripActions';
import { TestMapSurface } from '../support/TestMapSurface';
import { U1_PLAN, U8_PLAN } from '../support/tripData';
import { waitForNextStop } from '../support/tripScreen';
import { waitUntil } from '../support/waitUntil';
import { launchOnlineApp } from './testing/launchOnlineApp';
import { waitForDocument } from './testing/reportSteps';

let project;
let rider;

beforeEach(async () => {
  ({ project, rider } = await launchOnlineApp());
  await openTab('Trip');
});

async function findWithin(testId) {
  return within(await screen.findByTestId(testId));
}

describe('the timeline', () => {
  beforeEach(() => startTrip(rider));

  it('shows the stops and approximate minutes left', async () => {
    expect(await screen.findByText(/^4 stops · about \d+ min$/)).toBeOnTheScreen();
  });

  it('collapses passed stops until the rider expands them', async () => {
    moveRider(rider, 2);
    await screen.findByText('2 stops passed');
    const timeline = await findWithin('trip-timeline');
    expect(timeline.queryByText('Jannowitzbrücke')).toBeNull();
    await pressButton('2 stops passed');
    expect(await timeline.findByText('Jannowitzbrücke')).toBeOnTheScreen();
  });

  it('shows the lines of a transfer and the distance of a walking transfer', async () => {
    const timeline = await findWithin('trip-timeline');
    expect(timeline.getByLabelText('U-Bahn U1')).toBeOnTheScreen();
    expect(timeline.getByText(/^\d+ m · Adalbertstr/)).toBeOnTheScreen();
  });

  it('shows a report with its reason, age, confirmations and origin', async () => {
    const fields = { stationId: STATIONS.kottbusserTor, lineId: 'subway:U1', confirmCount: 6 };
    await receiveReport(project, rider, { type: 'disruption', ageMinutes: 4.5, ...fields });
    const name = 'Disruption at the U1 transfer, 4 min ago · 6 confirmed · Station';
    expect(
      await (await findWithin('trip-timeline')).findByRole('button', { name }),
    ).toBeOnTheScreen();
  });

  it('marks a transfer line that has a delay anywhere on it', async () => {
    await receiveReport(project, rider, {
      lineId: 'subway:U1',
      stationId: STATIONS.warschauerStrasse,
    });
    expect(
      await (await findWithin('trip-timeline')).findByLabelText(/has reports/),
    ).toBeOnTheScreen();
  });

  it('lists reports elsewhere on the line in their own section, by score', async () => {
    const elsewhere = { ...U8_SOUTHBOUND, stationId: STATIONS.hermannplatz };
    await receiveReport(project, rider, { ...elsewhere, type: 'crowding' });
    await receiveReport(project, rider, { ...elsewhere, ageMinutes: 5, confirmCount: 4 });
    const section = await findWithin('reports-elsewhere');
    await section.findByText(/^Delay/);
    expect(section.getAllByText(/on your line/).map(({ props }) => props.children)).toEqual([
      'Delay on your line · Hermannplatz',
      'Crowding on your line · Hermannplatz',
    ]);
  });

  it('keeps its position after a restart', async () => {
    moveRider(rider, 2);
    await rider.restart();
    await renderApp(rider);
    await openTab('Trip');
    await waitFor(() => expect(screen.getByTestId('next-stop')).toHaveTextContent('Moritzplatz'));
  });

  it('stays usable after a timetable refresh that removes its line and stations', async () => {
    await receiveReport(project, rider, DELAY_AHEAD);
    const lines = [{ id: 'X1', directions: { east: ['A', 'B'] } }];
    rider.stores.timetable.setState({
      index: createTimetableIndex(createTestTimetable({ lines })),
    });
    await pressButton(/^Jannowitzbrücke, /);
    await waitForNextStop('Heinrich-Heine-Str.');
    await pressButton('Change line');
    expect(await screen.findByText('Doesn’t stop at Jannowitzbrücke')).toBeOnTheScreen();
  });
});

describe('with location denied', () => {
  beforeEach(async () => {
    rider.location.setPromptAnswer('blocked');
    await startTrip(rider);
  });

  it('says that alerts need the app open', async () => {
    expect(await screen.findByText('Keep the app open for alerts')).toBeOnTheScreen();
  });

  it('estimates the position after boarding, and labels it', async () => {
    await pressButton('I’m on board');
    advanceTime(rider, 2 * MINUTE_MS);
    await waitForNextStop('Heinrich-Heine-Str.');
    expect(screen.getByText('Next stop · estimated, no GPS here')).toBeOnTheScreen();
  });

  it('corrects the position by a tap on a stop', async () => {
    await pressButton(/^Moritzplatz, /);
    await waitFor(() =>
      expect(screen.getByTestId('next-stop')).toHaveTextContent('Kottbusser Tor'),
    );
  });

  it('asks for the arrival when the estimate reaches the exit', async () => {
    await pressButton('I’m on board');
    advanceTime(rider, 20 * MINUTE_MS);
    await pressButton('I’ve arrived');
    expect(await screen.findByText('You’ve arrived')).toBeOnTheScreen();
  });

  it('asks before a tap on the exit ends the trip', async () => {
    await pressButton(/^Kottbusser Tor · get off/);
    await pressButton('Not yet');
    expect(rider.stores.trip.getState().trip).not.toBeNull();
  });
});

it('reports in two taps, with the station, line and direction filled in', async () => {
  await startTrip(rider);
  moveRider(rider, 1);
  await waitForNextStop('Heinrich-Heine-Str.');
  await pressButton('Report: Crowding');
  await pressButton('Send report');
  expect(await waitForDocument(project, 'reports')).toMatchObject({
    ...U8_SOUTHBOUND,
    type: 'crowding',
    stationId: STATIONS.jannowitzbruecke,
  });
});

describe('"Still true?"', () => {
  beforeEach(async () => {
    await receiveReport(project, rider, DELAY_AHEAD);
    await startTrip(rider);
  });

  it('is not asked before the stop of the report', async () => {
    moveRider(rider, 1);
    await waitForNextStop('Heinrich-Heine-Str.');
    expect(screen.queryByText('Still true?')).toBeNull();
  });

  it.each([
    ['Confirm', 'confirm'],
    ['No longer true', 'deny'],
  ])('sends "%s" as a vote', async (label, kind) => {
    moveRider(rider, 2);
    await pressButton(label);
    expect(await waitForDocument(project, 'votes')).toMatchObject({
      kind,
    });
  });

  it('answers only one of two reports on a double tap, and then asks about the other', async () => {
    await receiveReport(project, rider, { ...DELAY_AHEAD, type: 'crowding', delayMin: null });
    moveRider(rider, 2);
    const confirmButton = await screen.findByRole('button', { name: 'Confirm' });

    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);

    await waitForDocument(project, 'votes');
    await waitFor(() => expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled());
    expect((await project.firestore.collection('votes').get()).size).toBe(1);
  });

  it('is asked once, also across a restart', async () => {
    moveRider(rider, 2);
    await pressButton('Can’t tell');
    await rider.restart();
    await renderApp(rider);
    await openTab('Trip');
    await screen.findByText('8 min delay at your platform');
    expect(screen.queryByText('Still true?')).toBeNull();
  });
});

it('shows the trip bar on another tab, and opens the trip from it', async () => {
  await startTrip(rider, U8_PLAN, U1_PLAN);
  await openTab('Saved');
  fireEvent.press(
    await screen.findByRole('button', { name: /^Your trip, U-Bahn U8, Next: Jannowitzbrücke/ }),
  );
  await waitFor(() => expect(screen.queryByTestId('trip-bar')).toBeNull());
});

it('highlights the route on the map, from boarding to exit', async () => {
  const MapSurface = jest.fn(TestMapSurface);
  await startTrip(rider);
  await renderApp(rider, MapSurface);
  const { points } = await waitUntil(() =>
    MapSurface.mock.lastCall?.[0].polylines.find(({ id }) => id === 'trip'),
  );
  const findStationName = (point) =>
    timetableIndex
      .findNearbyStations(point, 300)
      .find(({ station }) => station.lineIds.includes('subway:U8')).station.name;
  expect([points[0], points.at(-1)].map(findStationName)).toEqual([
    'Alexanderplatz',
    'Kottbusser Tor',
  ]);
});

it('shows a summary after End trip', async () => {
  await startTrip(rider);
  moveRider(rider, 2);
  await pressButton('End trip');
  await screen.findByText('End this trip?');
  await pressButton('End trip');
  const summary = await findWithin('trip-summary');
  expect(summary.getByText('Alexanderplatz – Heinrich-Heine-Str.')).toBeOnTheScreen();
});
