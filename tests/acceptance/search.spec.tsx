import { STATIONS } from '@gleisfunk/dev/seed/berlin';
import { getEnclosingBounds } from '@gleisfunk/domain';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createPrivateProject } from '../support/projects';
import { launchApp, renderApp } from '../support/renderApp';
import type { Rider } from '../support/rider';
import { pressButton } from '../support/screenActions';

const KOTTBUSSER_TOR_ROW = `station-row-${STATIONS.kottbusserTor}`;

async function launchAndPress(buttonName: string) {
  const rider = await launchApp(await createPrivateProject());
  await pressButton(buttonName);
  return rider;
}

async function typeQuery(query: string) {
  fireEvent.changeText(
    await screen.findByPlaceholderText(/^(Station or line|Search stations)$/),
    query,
  );
}

async function openKottbusserTor() {
  await typeQuery('kotbusser');
  fireEvent.press(await screen.findByTestId(KOTTBUSSER_TOR_ROW));
}

async function restartIntoSearch(rider: Rider) {
  await rider.restart();
  await renderApp(rider);
  await pressButton('Search stations');
  await screen.findByText('Main stations');
}

describe('Search', () => {
  it('opens the station of a misspelled query, also offline', async () => {
    const rider = await launchAndPress('Search stations');
    rider.network.disconnect();

    await openKottbusserTor();

    expect(await screen.findByRole('heading', { name: 'Kottbusser Tor' })).toBeOnTheScreen();
  });

  it('opens a line by its name', async () => {
    await launchAndPress('Search stations');
    await typeQuery('u8');

    fireEvent.press(await screen.findByTestId('line-row-subway:U8'));

    expect(await screen.findByText('24 stops')).toBeOnTheScreen();
  });

  it('says that nothing was found', async () => {
    await launchAndPress('Search stations');

    await typeQuery('xyzzy');

    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  });

  it('lists an opened station as a recent search after a restart', async () => {
    const rider = await launchAndPress('Search stations');
    await openKottbusserTor();

    await restartIntoSearch(rider);

    expect(screen.getByTestId(KOTTBUSSER_TOR_ROW)).toBeOnTheScreen();
  });

  it.each(['Clear all', 'Remove Kottbusser Tor from recent searches'])(
    'erases a recent search with "%s"',
    async (buttonName) => {
      const rider = await launchAndPress('Search stations');
      await openKottbusserTor();
      await restartIntoSearch(rider);

      await pressButton(buttonName);

      expect(screen.queryByText('Recent searches')).toBeNull();
      expect(rider.storage.values.get('gleisfunk.recentSearches')).not.toContain(
        STATIONS.kottbusserTor,
      );
    },
  );

  it('keeps the six newest searches, each once', async () => {
    const { stores } = await launchAndPress('Search stations');

    for (const id of ['1', '2', '3', '4', '5', '6', '7', '4']) {
      stores.search.getState().addRecentSearch({ type: 'station', id });
    }

    expect(stores.search.getState().recentSearches.map(({ id }) => id)).toEqual([
      '4',
      '7',
      '6',
      '5',
      '3',
      '2',
    ]);
  });

  it('counts a search once, not once per keystroke', async () => {
    const rider = await launchAndPress('Search stations');
    rider.stores.usage.getState().setConsent(true);
    const field = await screen.findByPlaceholderText('Station or line');
    const getSearchEvents = () =>
      rider.analytics.events.filter(({ name }) => name === 'searchCompleted');

    ['k', 'ko', 'kot', 'kotti'].forEach((query) => fireEvent.changeText(field, query));
    await waitFor(() => expect(getSearchEvents()).toHaveLength(1));
    fireEvent.press(screen.getByTestId(KOTTBUSSER_TOR_ROW));

    expect(getSearchEvents()).toEqual([{ name: 'searchCompleted', outcome: 'result' }]);
  });
});

describe('the Report button', () => {
  const waitForReportForm = () => screen.findByRole('button', { name: 'Send report' });

  it('starts a report at a station found by search', async () => {
    await launchAndPress('Report');

    await openKottbusserTor();

    await waitForReportForm();
    expect(screen.getByText('Kottbusser Tor')).toBeOnTheScreen();
  });

  it('leads to the station of the sent report', async () => {
    await launchAndPress('Report');
    await openKottbusserTor();
    fireEvent.press(await screen.findByRole('radio', { name: 'Crowding' }));

    await pressButton('Send report');

    const station = within(await screen.findByTestId('station-screen'));
    expect(await station.findByRole('button', { name: /^Crowding/ })).toBeOnTheScreen();
  });

  it('offers the nearest station first', async () => {
    const rider = await launchAndPress('Report');
    rider.location.setPosition({ lat: 52.4991, lon: 13.4181 });

    await pressButton(/Show nearby stations/);

    expect((await screen.findAllByTestId(/^station-row-/))[0]).toHaveProp(
      'testID',
      KOTTBUSSER_TOR_ROW,
    );
  });

  it('refuses a point outside the network', async () => {
    await launchAndPress('Report');
    await pressButton(/Pick a point on the map/);

    const munichBounds = getEnclosingBounds([{ lat: 48.137, lon: 11.575 }], 500);
    fireEvent(await screen.findByTestId('map-surface'), 'cameraMove', munichBounds);

    await screen.findByText('This point is outside the network.');
    expect(screen.getByRole('button', { name: 'Use this point' })).toBeDisabled();
  });

  it('changes the location of a started report and keeps its type', async () => {
    await launchAndPress('Report');
    await openKottbusserTor();
    fireEvent.press(await screen.findByRole('radio', { name: 'Crowding' }));

    await pressButton(/Change/);
    await typeQuery('stadtmitte');
    fireEvent.press(await screen.findByTestId(`station-row-${STATIONS.stadtmitte}`));

    await waitForReportForm();
    expect(screen.getByText('Stadtmitte')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Crowding' })).toBeChecked();
  });
});
