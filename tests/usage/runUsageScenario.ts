import { STATIONS, U8_SOUTHBOUND } from '@gleisfunk/dev/seed/berlin';
import { seedEventNotice } from '@gleisfunk/dev/seed/notices';
import { seedReport } from '@gleisfunk/dev/seed/reports';
import { navigationRef } from '@gleisfunk/mobile-app/src/navigation/navigationRef';
import { CommonActions } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { signInAsModerator } from '../support/moderator';
import type { TestProject } from '../support/projects';
import { waitForEmptyOutbox, waitUntilOnline } from '../support/reportData';
import type { Rider } from '../support/rider';
import { enterText, openTab, pressButton, selectRadio } from '../support/screenActions';
import { waitUntil } from '../support/waitUntil';

const stationId = STATIONS.alexanderplatz;

async function waitForRoute(name: string): Promise<void> {
  await waitUntil(() => navigationRef.getCurrentRoute()?.name === name);
}

/** `act` renders each navigation, so that two of them never merge into one screen view. */
async function openRoute(name: string, params?: object): Promise<void> {
  act(() => navigationRef.dispatch(CommonActions.navigate(name, params)));
  await waitForRoute(name);
}

async function findStation(rider: Rider): Promise<void> {
  rider.location.setPosition({ lat: 52.5222, lon: 13.4126 });
  await pressButton('Locate me');
  await waitUntil(() => rider.location.getPromptCount() === 1);
  await openRoute('Search');
  await enterText('Search stations', 'Jannowitzbrücke');
  await pressButton(/^Jannowitzbrücke/);
  await waitForRoute('Station');
}

async function postReport(rider: Rider): Promise<void> {
  await pressButton('New report');
  await selectRadio('Crowding');
  await pressButton('Send report');
  await waitForRoute('Station');
  await waitForEmptyOutbox(rider);
}

async function startTrip(rider: Rider): Promise<void> {
  await openRoute('StartTrip', { stationId, ...U8_SOUTHBOUND });
  await selectRadio('Kottbusser Tor');
  fireEvent.press(await screen.findByTestId('start-trip'));
  await waitForRoute('Trip');
  await waitUntil(() => rider.notifier.getPromptCount() === 1);
  await pressButton('I’m on board');
}

async function confirmAlertedReport(rider: Rider, { firestore }: TestProject): Promise<void> {
  await seedReport(firestore, { ...U8_SOUTHBOUND, stationId: STATIONS.moritzplatz });
  const notification = await waitUntil(() => rider.notifier.presented[0]);
  act(() => rider.notifier.open(notification.target));
  await waitForRoute('ReportDetail');
  await pressButton('Confirm');
  await waitUntil(async () => !(await firestore.collection('votes').get()).empty);
  await waitForEmptyOutbox(rider);
  await pressButton('Back');
  await waitForRoute('Trip');
}

async function changeLineAndEndTrip(rider: Rider): Promise<void> {
  await pressButton('Change line');
  await pressButton(/Continue by replacement bus/);
  await waitForRoute('Trip');
  await pressButton('End trip');
  await screen.findByText('End this trip?');
  await pressButton('End trip');
  await waitUntil(() => rider.stores.trip.getState().trip === null);
}

/** Each screen is pushed onto the one before, so it is viewed once. */
async function openRemainingScreens(rider: Rider, project: TestProject): Promise<void> {
  for (const tab of ['Saved', 'Badges', 'Settings']) {
    await openTab(tab);
    await waitForRoute(tab);
  }
  await openRoute('SignIn');
  await pressButton('Back');
  await waitForRoute('Settings');
  await signInAsModerator(project, rider);
  rider.stores.follows.getState().setFollowed({ targetType: 'station', targetId: stationId }, true);
  rider.stores.weeklyRanking.getState().setOptIn(true);

  const routes = {
    Account: undefined,
    Line: { lineId: U8_SOUTHBOUND.lineId },
    InspectionHistory: { stationId },
    PickReportLocation: { mode: 'start' },
    EventNotice: { noticeId: await seedEventNotice(project.firestore) },
    RecentAlerts: undefined,
    NotificationSettings: undefined,
    UsageStatistics: undefined,
    UsageCatalog: undefined,
    About: undefined,
    Privacy: undefined,
    Licenses: undefined,
    License: { packageName: 'zustand' },
    Admin: undefined,
    NoticeEditor: {},
    NoticeStationSearch: { stationIds: [] },
    UsageDashboard: undefined,
  };
  for (const [name, params] of Object.entries(routes)) {
    await openRoute(name, params);
  }
}

/**
 * Takes a fresh install from onboarding through a search, a report, a trip with an alert and all
 * other screens. Returns the names of the navigators' routes that it did not visit.
 */
export async function runUsageScenario(
  rider: Rider,
  project: TestProject,
  { hasConsent }: { hasConsent: boolean },
): Promise<string[]> {
  const visitedNames = new Set<string | undefined>(['Tabs']);
  const unsubscribe = navigationRef.addListener('state', () =>
    visitedNames.add(navigationRef.getCurrentRoute()?.name),
  );
  await waitUntilOnline(rider);
  if (hasConsent) {
    fireEvent.press(await screen.findByRole('switch', { name: 'Share usage statistics' }));
  }
  await pressButton('Open the map');

  await findStation(rider);
  await postReport(rider);
  await startTrip(rider);
  await confirmAlertedReport(rider, project);
  await changeLineAndEndTrip(rider);
  await openRemainingScreens(rider, project);

  await waitUntil(() => visitedNames.has('UsageDashboard'));
  unsubscribe();
  const state = navigationRef.getRootState();
  const tabNames = state?.routes[0]?.state?.routeNames ?? [];
  return [...(state?.routeNames ?? []), ...tabNames].filter((name) => !visitedNames.has(name));
}
