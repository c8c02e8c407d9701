import * as Notifications from 'expo-notifications';

import { createExpoLocalNotifier } from './createExpoLocalNotifier';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TARGET = { kind: 'report', reportId: 'report-1' };
const NOTIFICATION = {
  id: 'id-1',
  channel: 'alerts',
  title: 'Title',
  body: 'Body',
  target: TARGET,
};

let notifier;
let listener;

beforeEach(() => {
  jest.resetAllMocks();
  notifier = createExpoLocalNotifier();
  listener = jest.fn();
});

function getRequest() {
  return Notifications.scheduleNotificationAsync.mock.calls[0][0];
}

function createResponse(data) {
  return { notification: { request: { content: { data } } } };
}

it('shows no system banner in the foreground', async () => {
  const [handler] = Notifications.setNotificationHandler.mock.calls[0];
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: false,
    shouldPlaySound: false,
  });
});

it('presents at once on the channel, with the id and the target', async () => {
  await notifier.present(NOTIFICATION);
  expect(getRequest()).toEqual({
    identifier: 'id-1',
    content: { title: 'Title', body: 'Body', data: TARGET, sound: true },
    trigger: { channelId: 'alerts' },
  });
});

it('updates a notification without sound', async () => {
  await notifier.present({ ...NOTIFICATION, isSilent: true });
  expect(getRequest().content.sound).toBe(false);
});

it.each([
  [90_000, 90],
  [100, 1],
])('schedules a delay of %d ms as %d s', async (delayMs, seconds) => {
  await notifier.schedule(NOTIFICATION, delayMs);
  expect(getRequest().trigger).toEqual({ type: 'timeInterval', seconds, channelId: 'alerts' });
});

it.each([
  ['id-1', true],
  ['id-2', false],
])('reports whether %s is scheduled: %s', async (notificationId, expected) => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'id-1' }]);
  expect(await notifier.isScheduled(notificationId)).toBe(expected);
});

it('cancels by id', async () => {
  await notifier.cancel('id-1');
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('id-1');
});

it('creates both channels with heads-up importance and vibration', async () => {
  await notifier.setChannelNames({ alerts: 'Alerts', reminders: 'Reminders' });
  const importance = Notifications.AndroidImportance.HIGH;
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual([
    ['alerts', { name: 'Alerts', importance, enableVibrate: true }],
    ['reminders', { name: 'Reminders', importance, enableVibrate: true }],
  ]);
});

it('reports the tap that launched the app, and clears it', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse(TARGET));
  notifier.onOpen(listener);
  expect(listener).toHaveBeenCalledWith(TARGET);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it.each([
  ['a known target', TARGET, [[TARGET]]],
  ['unknown data', { kind: 'other' }, []],
])('handles a later tap with %s', (_description, data, expectedCalls) => {
  notifier.onOpen(listener);
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](createResponse(data));
  expect(listener.mock.calls).toEqual(expectedCalls);
});
