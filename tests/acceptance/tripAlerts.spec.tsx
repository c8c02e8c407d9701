import { STATIONS } from '@gleisfunk/dev/seed/berlin';
import { navigationRef } from '@gleisfunk/mobile-app/src/navigation/navigationRef';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { randomUUID } from 'node:crypto';
import { Linking } from 'react-native';

import { renderApp } from '../support/renderApp';
import { createOnlineRider, createReportContent } from '../support/reportData';
import { openTab, pressButton } from '../support/screenActions';
import { DELAY_AHEAD, getPresented, receiveReport, startTrip } from '../support/tripActions';
import { waitUntil } from '../support/waitUntil';
import { launchOnlineApp } from './testing/launchOnlineApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: async () => undefined,
}));

let project;
let rider;

beforeEach(async () => {
  ({ project, rider } = await launchOnlineApp());
});

async function waitForReportDetail() {
  await waitUntil(() => navigationRef.getCurrentRoute().name === 'ReportDetail');
  return navigationRef.getCurrentRoute().params;
}

it('check 7: notifies a rider on U8 of a delay ahead within 30 seconds, and lists it', async () => {
  navigationRef.navigate('Station', { stationId: STATIONS.alexanderplatz });
  await pressButton('Start trip');
  await pressButton(/^U-Bahn U8 toward Hermannstr/);
  fireEvent.press(await screen.findByTestId('start-trip'));
  const timeline = within(await screen.findByTestId('trip-timeline'));

  const otherRider = await createOnlineRider(project);
  void otherRider.stores.outbox
    .getState()
    .submitReport(randomUUID(), createReportContent(DELAY_AHEAD));

  const notification = await waitUntil(() => getPresented(rider, 'alerts')[0], 30_000);
  expect(notification.title).toBe('8 min delay on your line');
  expect(await timeline.findByText('8 min delay on your line')).toBeOnTheScreen();
});

describe('the in-app banner', () => {
  it('opens the report', async () => {
    await startTrip(rider);
    const { id } = await receiveReport(project, rider, DELAY_AHEAD);
    fireEvent.press(await screen.findByTestId('alert-banner'));
    expect(await waitForReportDetail()).toEqual({ reportId: id });
  });

  it('comes with a haptic', async () => {
    await startTrip(rider);
    Haptics.notificationAsync.mockClear();
    await receiveReport(project, rider, DELAY_AHEAD);
    await waitUntil(() => Haptics.notificationAsync.mock.calls.length);
    expect(Haptics.notificationAsync.mock.calls).toEqual([
      [Haptics.NotificationFeedbackType.Warning],
    ]);
  });

  it('starts no timeout while a sheet covers it', async () => {
    await startTrip(rider);
    await openTab('Trip');
    await pressButton('End trip');
    await screen.findByText('End this trip?');
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
    const { dismissBanner } = rider.stores.alerts.getState();
    const hasTimeout = () =>
      setTimeoutSpy.mock.calls.some(([handler]) => handler === dismissBanner);
    await receiveReport(project, rider, DELAY_AHEAD);
    await waitUntil(() => screen.queryByTestId('alert-banner', { includeHiddenElements: true }));
    expect(hasTimeout()).toBe(false);
    fireEvent.press(screen.getByRole('button', { name: 'Keep riding' }));
    await waitFor(() => expect(hasTimeout()).toBe(true));
    setTimeoutSpy.mockRestore();
  });

  it('works with notifications denied', async () => {
    rider.notifier.setPromptAnswer('blocked');
    await startTrip(rider);
    await receiveReport(project, rider, DELAY_AHEAD);
    expect(await screen.findByTestId('alert-banner')).toHaveTextContent(/8 min delay on your line/);
  });
});

it('leads to the system settings when notifications are blocked', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue(undefined);
  rider.notifier.setPromptAnswer('blocked');
  await startTrip(rider);
  await openTab('Trip');
  await screen.findByText('Notifications are off');
  await pressButton('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('says that alerts need the app open when location updates cannot start', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(rider.location, 'startTracking').mockRejectedValue(new Error('Services are off'));
  await startTrip(rider);
  await openTab('Trip');
  expect(await screen.findByText(/Check that location services are on/)).toBeOnTheScreen();
});

it('opens the report of a notification that was tapped before the app had a screen', async () => {
  await startTrip(rider);
  const { id } = await receiveReport(project, rider, DELAY_AHEAD);
  await rider.restart();
  rider.notifier.open(getPresented(rider, 'alerts')[0].target);
  await renderApp(rider);
  expect(await waitForReportDetail()).toEqual({ reportId: id });
});

it('raises no alert for a type that is turned off in the settings', async () => {
  navigationRef.navigate('NotificationSettings');
  const settings = within(await screen.findByTestId('trip-alert-settings'));
  fireEvent.press(settings.getByRole('switch', { name: 'Delay' }));
  await startTrip(rider);
  await receiveReport(project, rider, DELAY_AHEAD);
  expect(getPresented(rider, 'alerts')).toEqual([]);
});
