import { STATIONS, U8_SOUTHBOUND } from '@gleisfunk/dev/seed/berlin';
import { seedReport, seedReports } from '@gleisfunk/dev/seed/reports';
import { navigationRef } from '@gleisfunk/mobile-app/src/navigation/navigationRef';
import { unconfiguredPushGateway } from '@gleisfunk/mobile-app/src/services/device/unconfiguredPushGateway';
import { LIGHT_THEME } from '@gleisfunk/mobile-app/src/theme/themes';
import { createTimetableIndex } from '@gleisfunk/timetable';
import { createTestTimetable } from '@gleisfunk/timetable/src/testing/createTestTimetable';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import {
  createCredentials,
  createRegisteredRider,
  followTargets,
  MORITZPLATZ_TARGET,
  U8_TARGET,
} from '../support/accounts';
import { createPrivateProject } from '../support/projects';
import { launchApp, renderApp } from '../support/renderApp';
import { readDocuments, waitUntilOnline } from '../support/reportData';
import { enterText, openTab, pressButton, selectRadio } from '../support/screenActions';
import { waitUntil } from '../support/waitUntil';

const STADTMITTE = { targetType: 'station', targetId: STATIONS.stadtmitte };
const EMPTY_TEXT = 'Follow a line or station to see it here.';

async function launchFollower(targets, options?) {
  const project = await createPrivateProject();
  const { rider, account } = await createRegisteredRider(project, options);
  await followTargets(rider, ...targets);
  await renderApp(rider);
  return { project, rider, account };
}

function waitForFollowCount(project, followCount) {
  return waitUntil(async () => {
    const follows = await readDocuments(project, 'follows');
    return follows.length === followCount && follows;
  });
}

describe('the Follow button', () => {
  it.each([
    ['Station', { stationId: STATIONS.moritzplatz }, MORITZPLATZ_TARGET],
    ['Line', { lineId: 'subway:U8' }, U8_TARGET],
  ])('follows and unfollows on %s', async (routeName, params, target) => {
    const { project } = await launchFollower([]);
    navigationRef.navigate(routeName, params);

    await pressButton('Follow');
    expect(await waitForFollowCount(project, 1)).toMatchObject([target]);

    await pressButton('Following');
    expect(await waitForFollowCount(project, 0)).toEqual([]);
  });

  it.each(['Create account', 'Sign in'])(
    'tells an anonymous rider what an account adds, and follows after "%s"',
    async (actionName) => {
      const project = await createPrivateProject();
      const credentials = createCredentials();
      if (actionName === 'Sign in') {
        await project.auth.createUser(credentials);
      }
      await waitUntilOnline(await launchApp(project));
      navigationRef.navigate('Station', { stationId: STATIONS.moritzplatz });

      await pressButton('Follow');
      await screen.findByText('Follow lines and stations');
      await pressButton(actionName);
      await enterText('Email', credentials.email);
      await enterText('Password', credentials.password);
      await pressButton(actionName);

      expect(await screen.findByRole('button', { name: 'Following' })).toBeOnTheScreen();
      expect(await waitForFollowCount(project, 1)).toMatchObject([MORITZPLATZ_TARGET]);
    },
  );
});

describe('Saved', () => {
  it('shows the empty state', async () => {
    await launchFollower([]);

    await openTab('Saved');

    expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
  });

  it('moves an item to the top and outlines it when it gets a report', async () => {
    const { project } = await launchFollower([U8_TARGET, MORITZPLATZ_TARGET, STADTMITTE]);
    await openTab('Saved');
    await screen.findAllByTestId('saved-item');

    const seed = { type: 'disruption', stationId: STATIONS.stadtmitte, ageMinutes: 4.2 };
    await seedReport(project.firestore, { ...seed, confirmCount: 6 });
    await screen.findByText('Active reports');

    const [firstItem] = screen.getAllByTestId('saved-item');
    expect(firstItem).toHaveTextContent(/Stadtmitte.*4 min ago · 6 confirmed · Station/);
    expect(firstItem).toHaveStyle({ outlineColor: LIGHT_THEME.colors.disruption });
  });

  it('counts each report for followed items once on the tab', async () => {
    const { project } = await launchFollower([U8_TARGET, MORITZPLATZ_TARGET]);

    await seedReports(project.firestore, [
      { ...U8_SOUTHBOUND, stationId: STATIONS.moritzplatz },
      { ...U8_SOUTHBOUND, stationId: STATIONS.hermannplatz },
      { stationId: STATIONS.stadtmitte },
    ]);

    expect(await screen.findByLabelText('Saved, 2 reports')).toBeOnTheScreen();
  });

  it('shows the follows after an offline start', async () => {
    const { rider } = await launchFollower([MORITZPLATZ_TARGET]);

    await rider.restart(rider.network.disconnect);
    await renderApp(rider);
    await openTab('Saved');

    expect(await screen.findByTestId('saved-item')).toHaveTextContent(/^Moritzplatz/);
    expect(screen.getByText(/^Offline – /)).toBeOnTheScreen();
  });

  it('shows a station that a refresh removed as unavailable, and removes it', async () => {
    const { project, rider } = await launchFollower([MORITZPLATZ_TARGET]);
    await openTab('Saved');
    const timetable = createTestTimetable({ lines: [{ id: 'U1', directions: { a: ['A', 'B'] } }] });

    rider.stores.timetable.setState({ index: createTimetableIndex(timetable) });
    await screen.findByText('Not in the current timetable');
    await pressButton('Remove Moritzplatz');

    expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
    expect(await waitForFollowCount(project, 0)).toEqual([]);
  });
});

it('ranks a report on a followed line above a fresher report', async () => {
  const { project } = await launchFollower([U8_TARGET]);
  const stationId = STATIONS.alexanderplatz;
  // The scores are 1.5 × 0.6, 1 × 1 and 1.5 × 0.8.
  await seedReports(project.firestore, [
    { stationId, lineId: 'subway:U8', ageMinutes: 12, delayMin: 3 },
    { stationId, lineId: 'subway:U2', ageMinutes: 0, delayMin: 2 },
    { stationId, lineId: 'subway:U8', ageMinutes: 6, delayMin: 1 },
  ]);

  navigationRef.navigate('Station', { stationId });

  const station = within(await screen.findByTestId('station-screen'));
  const titles = await station.findAllByText(/^\d min late$/);
  expect(titles.map((title) => title.props.children)).toEqual([
    '1 min late',
    '2 min late',
    '3 min late',
  ]);
});

it('shows a banner for a followed line, and opens the report from the recent alerts', async () => {
  const { project } = await launchFollower([U8_TARGET]);
  const title = '8 min late on U8 toward Hermannstr.';

  const seed = { ...U8_SOUTHBOUND, stationId: STATIONS.moritzplatz, delayMin: 8 };
  await seedReport(project.firestore, seed);
  await pressButton('Dismiss alert');
  await openTab('Saved');
  await pressButton('Recent alerts');
  await screen.findByText('Still active');
  await pressButton(title);

  expect(await screen.findByText('Still true?')).toBeOnTheScreen();
});

it('shows a recent alert in the language chosen after it was raised', async () => {
  const { project, rider } = await launchFollower([U8_TARGET]);
  const seed = { ...U8_SOUTHBOUND, stationId: STATIONS.moritzplatz, delayMin: 8 };
  await seedReport(project.firestore, seed);
  await pressButton('Dismiss alert');
  await openTab('Saved');
  await pressButton('Recent alerts');

  await act(() => rider.stores.settings.getState().setLocale('de'));

  expect(await screen.findByText(/^8 Min.* U8 Richtung Hermannstr\.$/)).toBeOnTheScreen();
});

it('does not count a row of the recent alerts as an opened alert', async () => {
  const { project, rider } = await launchFollower([U8_TARGET]);
  rider.stores.usage.getState().setConsent(true);
  await seedReport(project.firestore, {
    ...U8_SOUTHBOUND,
    stationId: STATIONS.moritzplatz,
    delayMin: 8,
  });
  await pressButton('Dismiss alert');
  navigationRef.navigate('RecentAlerts');

  await pressButton('8 min late on U8 toward Hermannstr.');
  await screen.findByText('Still true?');

  expect(rider.analytics.getCounts()).not.toHaveProperty('alertOpened:follow');
});

describe('the follow alert settings', () => {
  async function openSettings(options?) {
    const follower = await launchFollower([], options);
    navigationRef.navigate('NotificationSettings');
    await screen.findByText('Quiet hours');
    return follower;
  }

  async function readPreferences({ project, rider, account }) {
    await waitUntil(() => !('followAlerts' in rider.stores.profile.getState().pendingChanges));
    return (await project.firestore.doc(`profiles/${account.userId}`).get()).get('followAlerts');
  }

  it('offers no push switch without a token', async () => {
    await openSettings({ dependencies: { pushGateway: unconfiguredPushGateway } });

    expect(screen.queryByText('Push notifications')).not.toBeOnTheScreen();
    expect(screen.getByText(/these alerts appear while the app is open/)).toBeOnTheScreen();
  });

  it('stores the push switch', async () => {
    const follower = await openSettings();

    fireEvent.press(await screen.findByRole('switch', { name: 'Push notifications' }));

    expect(await readPreferences(follower)).toMatchObject({ isPushEnabled: false });
  });

  it('stores the report types', async () => {
    const follower = await openSettings();
    const typeSwitches = within(screen.getByTestId('follow-alert-types'));

    fireEvent.press(typeSwitches.getByRole('switch', { name: 'Crowding' }));

    expect(await readPreferences(follower)).toMatchObject({
      reportTypes: ['disruption', 'delay', 'inspection'],
    });
  });

  it('stores the quiet hours', async () => {
    const follower = await openSettings();

    fireEvent.press(screen.getByRole('switch', { name: 'Quiet hours' }));
    await pressButton('22:00');
    await selectRadio('23:00');

    expect(await readPreferences(follower)).toMatchObject({
      quietHours: { startHour: 23, endHour: 7 },
    });
  });
});
