import { STATIONS } from '@gleisfunk/dev/seed/berlin';
import { MINUTE_MS, getLegPlan } from '@gleisfunk/domain';
import { createBerlinTrip } from '@gleisfunk/domain/src/trip/testing/tripFixtures';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { enterText, openTab, pressButton, selectRadio } from '../support/screenActions';
import {
  advanceTime,
  getPresented,
  moveRider,
  receiveReport,
  startTrip,
} from '../support/tripActions';
import { U1_PLAN, U8_PLAN } from '../support/tripData';
import { waitForNextStop } from '../support/tripScreen';
import { launchOnlineApp } from './testing/launchOnlineApp';

let project;
let rider;

beforeEach(async () => {
  ({ project, rider } = await launchOnlineApp());
  await openTab('Trip');
});

function getPlan(lineId, originName, exitName) {
  return getLegPlan(createBerlinTrip(lineId, originName, exitName).leg);
}

/** Delivers a fix halfway to each stop and one at it, a minute apart. */
function rideStops(firstStopCount, lastStopCount) {
  for (let stopCount = firstStopCount - 0.5; stopCount <= lastStopCount; stopCount += 0.5) {
    advanceTime(rider, MINUTE_MS);
    moveRider(rider, stopCount);
  }
}

async function findSummaryText(text) {
  return within(await screen.findByTestId('trip-summary')).getByText(text);
}

async function restartApp() {
  await rider.restart();
  await renderApp(rider);
  await openTab('Trip');
}

it('rides a planned change with a restart on the platform', async () => {
  await startTrip(rider, U8_PLAN, U1_PLAN);
  rideStops(1, 4);
  await restartApp();
  await pressButton('Change to U1');
  await waitForNextStop('Görlitzer Bahnhof');
  rideStops(1, 3);
  expect(await findSummaryText('Alexanderplatz – Warschauer Str.')).toBeOnTheScreen();
});

it('walks from S Charlottenburg to the planned U7', async () => {
  const u7Plan = getPlan('subway:U7', 'Wilmersdorfer Str.', 'Adenauerplatz');
  await startTrip(rider, getPlan('suburban:S7', 'Zoologischer Garten', 'Charlottenburg'), u7Plan);
  rideStops(1, 2);
  await pressButton('Change to U7');
  expect(await screen.findByText('Waiting at Wilmersdorfer Str.')).toBeOnTheScreen();
});

it('rides the ring across Beusselstr.', async () => {
  await startTrip(rider, getPlan('suburban:S41', 'Westend', 'Wedding'));
  rideStops(1, 2);
  await waitForNextStop('Westhafen');
  rideStops(3, 4);
  expect(await findSummaryText('Westend – Wedding')).toBeOnTheScreen();
});

it('rides a bus that returns to its first stop', async () => {
  const { leg } = createBerlinTrip('bus:114', 'Wannsee');
  await startTrip(rider, getLegPlan(leg));
  rideStops(1, leg.exitIndex - 1);
  await waitForNextStop('Wannsee');
  rideStops(leg.exitIndex, leg.exitIndex);
  expect(await findSummaryText(String(leg.exitIndex))).toBeOnTheScreen();
});

it('alerts on the S85 for the other terminus on the shared section only', async () => {
  const frohnauLeg = createBerlinTrip('suburban:S85', 'Ostkreuz', 'Frohnau').leg;
  const pankowLeg = createBerlinTrip('suburban:S85', 'Ostkreuz', 'Pankow').leg;
  const toPankow = { lineId: 'suburban:S85', direction: pankowLeg.direction };
  await startTrip(rider, getLegPlan(frohnauLeg));
  for (const stopIndex of [pankowLeg.exitIndex, pankowLeg.boardingIndex + 1]) {
    const { stationId } = pankowLeg.stops[stopIndex];
    await receiveReport(project, rider, { ...toPankow, stationId });
  }
  expect(getPresented(rider, 'alerts')).toMatchObject([
    { title: 'Delay on your line', body: 'Frankfurter Allee · on your route' },
  ]);
});

it('lets a rider whose train stood in a tunnel go back to the true stop', async () => {
  await startTrip(rider);
  await pressButton('I’m on board');
  advanceTime(rider, 15 * MINUTE_MS);
  await pressButton('4 stops passed');
  await pressButton('Jannowitzbrücke');
  await waitFor(() =>
    expect(screen.getByTestId('next-stop')).toHaveTextContent('Heinrich-Heine-Str.'),
  );
});

it('turns a rider in the wrong direction around, with the same exit and change', async () => {
  await startTrip(rider, U8_PLAN, U1_PLAN);
  await pressButton('I’m on board');
  advanceTime(rider, 2 * MINUTE_MS);
  moveRider(rider, -1);
  await screen.findByText('Not on this route?');
  await pressButton('Update trip');
  await selectRadio('Weinmeisterstr.');
  await pressButton(/^U-Bahn U8 toward Hermannstr/);
  await waitForNextStop('Alexanderplatz');
  expect(screen.getByText('Kottbusser Tor · change')).toBeOnTheScreen();
});

it('keeps the exit when a diversion puts the rider on another line that serves it', async () => {
  await startTrip(rider);
  await pressButton('Change line');
  await pressButton('Change current station');
  await enterText('Search stations', 'warschauer str');
  fireEvent.press(await screen.findByTestId(`station-row-${STATIONS.warschauerStrasse}`));
  await pressButton(/^U-Bahn U1 toward Uhlandstr/);
  await waitForNextStop('Schlesisches Tor');
  expect(screen.getByText('Kottbusser Tor · get off')).toBeOnTheScreen();
});

it('leads a rider who missed the exit back to it', async () => {
  await startTrip(rider);
  await pressButton('I’m on board');
  advanceTime(rider, 8 * MINUTE_MS);
  moveRider(rider, 5);
  await screen.findByText('Missed stop');
  await pressButton('Update trip');
  await selectRadio('Schönleinstr.');
  await pressButton(/^U-Bahn U8 toward Wittenau/);
  await screen.findByText('Waiting at Schönleinstr.');
  rideStops(1, 1);
  expect(await findSummaryText('Alexanderplatz – Kottbusser Tor')).toBeOnTheScreen();
});

it('offers the location prompt when a one-time permission has expired in a restart', async () => {
  await startTrip(rider);
  rider.location.setPermission('undetermined');
  await restartApp();
  expect(await screen.findByRole('button', { name: 'Allow location' })).toBeOnTheScreen();
});
