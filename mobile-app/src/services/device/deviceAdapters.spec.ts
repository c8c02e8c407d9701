import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { appLifecycle, createNetworkMonitor, getDeviceInfo } from './deviceAdapters';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'pl' }, { languageCode: null }, { languageCode: 'tr' }],
}));

it.each([
  [true, true],
  [false, false],
  [null, true],
])('maps the NetInfo state isConnected %s to %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenLastCalledWith(expected);
});

it('refreshes the network state when the app returns to the foreground', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  createNetworkMonitor().subscribe(jest.fn());

  addEventListener.mock.lastCall[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it('turns off the reachability requests of NetInfo', () => {
  createNetworkMonitor();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('maps the AppState status %s to isForeground %s', (status, expected) => {
  const listener = jest.fn();
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  appLifecycle.subscribe(listener);

  addEventListener.mock.lastCall[1](status);

  expect(listener).toHaveBeenLastCalledWith(expected);
});

it('lists the known language codes in order', () => {
  expect(getDeviceInfo().languageCodes).toEqual(['pl', 'tr']);
});
