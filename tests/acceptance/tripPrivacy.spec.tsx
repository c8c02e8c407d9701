import { STATIONS } from '@gleisfunk/dev/seed/berlin';
import { timetableIndex } from '@gleisfunk/dev/seed/timetable';
import { SECOND_MS } from '@gleisfunk/domain';
import { getRoutePoint, movePoint } from '@gleisfunk/domain/src/trip/testing/tripFixtures';
import { screen } from '@testing-library/react-native';

import { createPrivateProject } from '../support/projects';
import { launchApp } from '../support/renderApp';
import { waitUntilOnline } from '../support/reportData';
import { startRequestRecorder } from '../support/requestRecorder';
import { openTab, pressButton } from '../support/screenActions';
import { DELAY_AHEAD, getTrip, receiveReport, startTrip } from '../support/tripActions';
import { U1_PLAN, U8_PLAN, getLeg } from '../support/tripData';
import { publishReport } from './testing/reportSteps';

const ROUTE_LEGS = [getLeg(U8_PLAN), getLeg(U1_PLAN)];
const ROUTE_TERMS = ROUTE_LEGS.flatMap(({ line, stops }) => [
  line.id,
  ...stops.flatMap(({ stationId, name }) => [stationId, name]),
]);

let project;
let recorder;
let rider;
let storageWrites;
let logLines;

beforeEach(async () => {
  project = await createPrivateProject();
  recorder = await startRequestRecorder();
  rider = await launchApp(project, { addresses: recorder.addresses });
  storageWrites = jest.spyOn(rider.storage, 'setItem').mock.calls;
  logLines = ['log', 'info', 'warn', 'error'].map((name) => jest.spyOn(console, name).mock.calls);
  rider.stores.usage.getState().setConsent(true);
  await waitUntilOnline(rider);
});

afterEach(() => jest.restoreAllMocks());

/** Delivers fixes 25 m beside the current leg up to its exit, and returns their coordinates. */
function rideLeg() {
  const { leg } = getTrip(rider);
  const coordinates = [];
  for (let position = leg.boardingIndex; position <= leg.exitIndex; position += 0.25) {
    const point = movePoint(getRoutePoint(leg, position, timetableIndex), 17, 19);
    rider.clock.advance(5 * SECOND_MS);
    rider.location.setPosition(point);
    coordinates.push(point.lat, point.lon);
  }
  return coordinates;
}

/** Rides U8 and U1 with an alert and a reconnect on the way. */
async function rideTrip() {
  await startTrip(rider, U8_PLAN, U1_PLAN);
  await openTab('Trip');
  rider.network.disconnect();
  rider.network.connect();
  await receiveReport(project, rider, DELAY_AHEAD);
  const firstCoordinates = rideLeg();
  await pressButton('Change to U1');
  const secondCoordinates = rideLeg();
  await screen.findByText('You’ve arrived');
  return [...firstCoordinates, ...secondCoordinates];
}

/** Looks for the value as a protobuf double, and as text cut or rounded to 3 decimals. */
function containsCoordinate(bytes, coordinate) {
  const doubleBytes = Buffer.alloc(8);
  doubleBytes.writeDoubleLE(coordinate);
  const texts = [String(coordinate).slice(0, 6), coordinate.toFixed(3)];
  // A preceding digit or colon belongs to another number or to the seconds of a timestamp.
  const patterns = texts.map((text) => new RegExp(`(?<!\\d|\\d:)${text.replace('.', '\\.')}`));
  return (
    bytes.includes(doubleBytes) ||
    patterns.some((pattern) => pattern.test(bytes.toString('latin1')))
  );
}

it('puts no coordinate of the trace in a request, storage write, log line or event', async () => {
  const coordinates = await rideTrip();
  const localData = JSON.stringify([
    storageWrites,
    logLines,
    rider.analytics.events,
    rider.notifier.presented,
  ]);
  const bytes = Buffer.concat([recorder.getSentBytes(), Buffer.from(localData)]);
  expect(storageWrites.map(([key]) => key)).toContain('gleisfunk.trip');
  expect(coordinates.filter((coordinate) => containsCoordinate(bytes, coordinate))).toEqual([]);
});

it('names no line or stop of the trip in a request or event', async () => {
  await rideTrip();
  const bytes = Buffer.concat([
    recorder.getSentBytes(),
    Buffer.from(JSON.stringify(rider.analytics.events)),
  ]);
  expect(ROUTE_TERMS.filter((term) => bytes.includes(term))).toEqual([]);
});

describe('the recording shows what the rider does send', () => {
  async function sendReport(fields) {
    await publishReport(rider, fields);
    return recorder.getSentBytes();
  }

  it('the station of a report', async () => {
    const bytes = await sendReport({ stationId: STATIONS.moritzplatz });
    expect(bytes.includes(STATIONS.moritzplatz)).toBe(true);
  });

  it('the rounded point of a report', async () => {
    const bytes = await sendReport({ stationId: null, pointLat: 52.503, pointLon: 13.411 });
    expect(containsCoordinate(bytes, 52.503)).toBe(true);
  });
});
