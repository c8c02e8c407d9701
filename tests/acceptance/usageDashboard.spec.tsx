import { getCityToday, writeUsageTotals } from '@gleisfunk/dev/seed/usageTotals';
import { addCalendarDays } from '@gleisfunk/domain';
import { navigationRef } from '@gleisfunk/mobile-app/src/navigation/navigationRef';
import { fireEvent, screen } from '@testing-library/react-native';

import { findAccessibilityViolations } from '../support/findAccessibilityViolations';
import { signInAsModerator } from '../support/moderator';
import { acquireSharedProject, type TestProject } from '../support/projects';
import { launchApp } from '../support/renderApp';
import { waitUntilOnline } from '../support/reportData';
import type { Rider } from '../support/rider';
import { selectRadio } from '../support/screenActions';
import { waitUntil } from '../support/waitUntil';

let project: TestProject;
let rider: Rider;

beforeEach(async () => {
  project = await acquireSharedProject();
  await writeUsageTotals(project.firestore, {
    [addCalendarDays(getCityToday(), -20)]: { 'tripStarted:station:open': 1000 },
    [getCityToday()]: {
      'deviceActive:de:ios': 30,
      'deviceActive:en:ios': 10,
      'deviceActive:tr:android': 4,
      'tripStarted:station:open': 200,
      'tripBoarded:tap': 150,
      'reportStarted:map': 80,
      'outboxEntrySent:report:immediate': 20,
      'alertRaised:trip': 50,
      'alertOpened:trip': 20,
    },
  });
  rider = await launchApp(project);
  await waitUntilOnline(rider);
});

function hasDashboardRoute() {
  return navigationRef.getRootState()?.routeNames.includes('UsageDashboard');
}

async function openDashboard() {
  await signInAsModerator(project, rider);
  await waitUntil(hasDashboardRoute);
  navigationRef.navigate('UsageDashboard');
  await screen.findByText('Active devices');
}

function pressRefresh() {
  fireEvent.press(screen.getByRole('button', { name: 'Refresh' }));
}

it('gives every control a role and an accessible name', async () => {
  await openDashboard();

  expect(findAccessibilityViolations()).toEqual([]);
});

it('gives a rider neither the screen nor the totals', async () => {
  await rider.stores.usageDashboard.getState().loadSummaries();

  expect(hasDashboardRoute()).toBe(false);
  expect(rider.stores.usageDashboard.getState()).toMatchObject({
    failure: 'denied',
    summaries: null,
  });
});

it('shows a moderator the funnels, the alert open rate and the language split', async () => {
  await openDashboard();

  expect(screen.getByLabelText('Boarded: 150, 75%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Published: 20, 25%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Trip alerts: 20 of 50, 40%')).toBeOnTheScreen();
  expect(screen.getByLabelText('German: 30, 75%')).toBeOnTheScreen();
});

it('shows a value under 5 as "<5", in a chart too', async () => {
  await openDashboard();

  expect(screen.getByLabelText('Turkish: <5, too few to tell')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Trips\. .*: <5, Today: 200$/)).toBeOnTheScreen();
});

it('says that only consenting riders are counted', async () => {
  await openDashboard();

  expect(screen.getByText(/^Only riders who agreed to share are counted/)).toBeOnTheScreen();
});

it('includes older days in the period of 30 days', async () => {
  await openDashboard();

  await selectRadio('30 days');

  expect(await screen.findByLabelText('Started: 1,200, 100%')).toBeOnTheScreen();
});

it('shows new counts after a refresh', async () => {
  await openDashboard();
  await writeUsageTotals(project.firestore, { [getCityToday()]: { 'tripStarted:recent:open': 7 } });

  pressRefresh();

  expect(await screen.findByLabelText('Started: 7, 100%')).toBeOnTheScreen();
});

it('keeps the figures when a refresh fails offline', async () => {
  await openDashboard();
  rider.network.disconnect();

  pressRefresh();

  expect(await screen.findByText(/^Couldn’t refresh/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Boarded: 150, 75%')).toBeOnTheScreen();
});

it('forgets the figures on sign-out', async () => {
  await openDashboard();

  await rider.stores.account.getState().signOut();

  expect(rider.stores.usageDashboard.getState().summaries).toBeNull();
});
