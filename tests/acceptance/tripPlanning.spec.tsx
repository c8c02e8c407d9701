import { STATIONS } from '@gleisfunk/dev/seed/berlin';
import { navigationRef } from '@gleisfunk/mobile-app/src/navigation/navigationRef';
import { screen, waitFor, within } from '@testing-library/react-native';

import { enterText, openTab, pressButton, selectRadio } from '../support/screenActions';
import { getTrip, moveRider, startTrip } from '../support/tripActions';
import { U1_PLAN, U8_PLAN } from '../support/tripData';
import { waitForNextStop } from '../support/tripScreen';
import { launchOnlineApp } from './testing/launchOnlineApp';

let rider;

beforeEach(async () => {
  ({ rider } = await launchOnlineApp());
  await openTab('Trip');
});

function getTimeline() {
  return within(screen.getByTestId('trip-timeline'));
}

describe('an exit chosen for the planned line', () => {
  beforeEach(async () => {
    navigationRef.navigate('StartTrip', U8_PLAN);
    await selectRadio('Kottbusser Tor');
    await pressButton(/Add a line/);
    await pressButton(/^U-Bahn U1 toward Warschauer/);
    await pressButton(/^Where to get off/);
    await selectRadio('Schlesisches Tor');
    await pressButton('Start trip');
    await screen.findByText('Kottbusser Tor – Schlesisches Tor');
  });

  it('is the exit after the change', async () => {
    await pressButton(/^Kottbusser Tor · change/);
    await pressButton('Change to U1');
    expect(await screen.findByText('Schlesisches Tor · get off')).toBeOnTheScreen();
  });

  it('is kept in the recent trips', async () => {
    rider.stores.trip.getState().endTrip();
    await pressButton(/^Start trip: U-Bahn U8, Alexanderplatz – Schlesisches Tor/);
    expect(await screen.findByText('Kottbusser Tor – Schlesisches Tor')).toBeOnTheScreen();
  });
});

describe('starting a trip', () => {
  it('is possible from the station search, with an exit and a planned change', async () => {
    await enterText('Search stations', 'alexanderplatz');
    await pressButton(/^Alexanderplatz(?![/\w])/);
    await pressButton(/^U-Bahn U8 toward Hermannstr/);
    await selectRadio('Kottbusser Tor');
    await pressButton(/Add a line/);
    await pressButton(/^U-Bahn U1 toward Warschauer/);
    await screen.findByText('From Kottbusser Tor');
    await pressButton('Start trip');

    await waitForNextStop('Jannowitzbrücke');
    expect(getTimeline().getByText('Kottbusser Tor · change')).toBeOnTheScreen();
    expect(
      within(screen.getByTestId('next-leg')).getByText('toward Warschauer Str.'),
    ).toBeOnTheScreen();
  });

  it('is possible from the nearby stations', async () => {
    rider.location.setPosition({ lat: 52.5037, lon: 13.4109 });
    await pressButton(/Show nearby stations/);
    await pressButton(/^Moritzplatz/);
    await pressButton(/^U-Bahn U8 toward Hermannstr/);
    await pressButton('Start trip');
    await waitFor(() =>
      expect(screen.getByTestId('next-stop')).toHaveTextContent('Kottbusser Tor'),
    );
  });

  it('takes one tap from the recent trips', async () => {
    await startTrip(rider);
    rider.stores.trip.getState().endTrip();
    await pressButton(/^Start trip: U-Bahn U8, Alexanderplatz – Kottbusser Tor/);
    expect(await screen.findByText('Kottbusser Tor · get off')).toBeOnTheScreen();
  });

  it('offers no recent trip after they are cleared', async () => {
    await startTrip(rider);
    rider.stores.trip.getState().endTrip();
    await pressButton('Clear');
    await pressButton('Clear trips');
    await waitFor(() => expect(screen.queryByText('Recent trips')).toBeNull());
  });

  it('explains a station that the timetable does not have', async () => {
    navigationRef.navigate('StartTrip', { stationId: 'removed' });
    expect(await screen.findByText('No departures here')).toBeOnTheScreen();
  });

  it.each([
    ['Keep current trip', 'subway:U8'],
    ['Start new trip', 'subway:U1'],
  ])('asks before replacing a trip: "%s" leaves %s', async (answer, expectedLineId) => {
    await startTrip(rider);
    navigationRef.navigate('StartTrip', U1_PLAN);
    await pressButton('Start trip');
    await pressButton(answer);
    expect(getTrip(rider).leg.line.id).toBe(expectedLineId);
  });
});

describe('changing the line', () => {
  async function openChangeLine(stopCount) {
    await startTrip(rider, { ...U8_PLAN, exitStationId: undefined });
    moveRider(rider, stopCount);
    await screen.findByText(/stops? passed/);
    await pressButton('Change line');
  }

  it('check 8: updates the upcoming stops to the new line at a transfer station', async () => {
    await openChangeLine(4);
    await pressButton(/^U-Bahn U1 toward Warschauer/);

    await waitForNextStop('Görlitzer Bahnhof');
    expect(getTimeline().getByText('Schlesisches Tor')).toBeOnTheScreen();
    expect(getTimeline().queryByText('Schönleinstr.')).toBeNull();
  });

  it('disables a line that does not serve the station, with the reason', async () => {
    await openChangeLine(4);
    const name = 'U-Bahn U2, Doesn’t stop at Kottbusser Tor';
    expect(await screen.findByRole('button', { name })).toBeDisabled();
  });

  it('offers the lines of a walking transfer', async () => {
    await openChangeLine(4);
    await screen.findByText(/m walk to Adalbertstr/);
    await pressButton(/^Bus M29 toward Roseneck/);
    await waitFor(() => expect(screen.getByTestId('next-stop')).toHaveTextContent('Oranienplatz'));
  });

  it('lets the rider correct the current station to a stop of the route', async () => {
    await openChangeLine(1);
    await pressButton('Change current station');
    await selectRadio('Hermannplatz');
    await pressButton(/^U-Bahn U7 toward Rudow/);
    await waitFor(() =>
      expect(screen.getByTestId('next-stop')).toHaveTextContent('Rathaus Neukölln'),
    );
  });

  it('lets the rider correct the current station to one off the route', async () => {
    await openChangeLine(1);
    await pressButton('Change current station');
    await enterText('Search stations', 'stadtmitte');
    await pressButton(/^Stadtmitte/);
    await pressButton(/^U-Bahn U2 toward Pankow/);
    await waitFor(() =>
      expect(screen.getByTestId('next-stop')).toHaveTextContent('Hausvogteiplatz'),
    );
  });

  it('continues by replacement bus with the same stops', async () => {
    await openChangeLine(1);
    await pressButton(/Continue by replacement bus/);
    await screen.findByText('Replacement bus');
    await waitFor(() =>
      expect(screen.getByTestId('next-stop')).toHaveTextContent('Heinrich-Heine-Str.'),
    );
  });

  it('offers a planned change with one tap on reaching it', async () => {
    await startTrip(rider, U8_PLAN, U1_PLAN);
    moveRider(rider, 1);
    moveRider(rider, 4);
    await pressButton('Change to U1');
    await waitFor(() =>
      expect(screen.getByTestId('next-stop')).toHaveTextContent('Görlitzer Bahnhof'),
    );
  });
});

it('lets the rider choose the exit during the trip', async () => {
  await startTrip(rider, { ...U8_PLAN, exitStationId: STATIONS.hermannplatz });
  await pressButton(/Where to get off/);
  await selectRadio('Moritzplatz');
  expect(await screen.findByText('Moritzplatz · get off')).toBeOnTheScreen();
});
