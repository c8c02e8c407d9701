import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import {
  createExpoLocationProvider,
  createForegroundLocationProvider,
} from './createExpoLocationProvider';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location/build/Location.types'),
  Accuracy: jest.requireActual('expo-location/build/Location.types').LocationAccuracy,
  ActivityType: jest.requireActual('expo-location/build/Location.types').LocationActivityType,
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const LOCATION = { coords: { latitude: 52.5, longitude: 13.4, accuracy: 12 }, timestamp: 1000 };
const FIX = { lat: 52.5, lon: 13.4, accuracyMeters: 12, timestamp: 1000 };

let options;

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  options = { notificationTitle: 'Title', notificationBody: 'Body', onFix: jest.fn() };
});

afterEach(() => jest.useRealTimers());

function startTask(locations) {
  const [, executeTask] = defineTask.mock.calls[0];
  return executeTask({ data: { locations }, error: null });
}

async function runTask(locations) {
  await Promise.all([startTask(locations), jest.runAllTimersAsync()]);
}

describe('createExpoLocationProvider', () => {
  it('starts the task that it has defined, with the options that a locked screen needs', async () => {
    await createExpoLocationProvider().startTracking(options);
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
      defineTask.mock.calls[0][0],
      expect.objectContaining({
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: { notificationTitle: 'Title', notificationBody: 'Body' },
      }),
    );
  });

  it('delivers every location of a task callback', async () => {
    await createExpoLocationProvider().startTracking(options);
    await runTask([LOCATION, LOCATION]);
    expect(options.onFix.mock.calls).toEqual([[FIX], [FIX]]);
  });

  it('delivers the locations of a restored task although the start is refused', async () => {
    Location.startLocationUpdatesAsync.mockRejectedValue(new Error('App is in the background'));
    await expect(createExpoLocationProvider().startTracking(options)).rejects.toThrow('background');
    await runTask([LOCATION]);
    expect(options.onFix).toHaveBeenCalledWith(FIX);
  });

  it('keeps a callback open for 4 s, also while the stores are still loading', async () => {
    createExpoLocationProvider();
    const onFinish = jest.fn();
    void startTask([LOCATION]).then(onFinish);
    await jest.advanceTimersByTimeAsync(3999);
    expect(onFinish).not.toHaveBeenCalled();
  });

  it('ends overlapping callbacks together', async () => {
    createExpoLocationProvider();
    const onFinish = jest.fn();
    void startTask([LOCATION]).then(onFinish);
    await jest.advanceTimersByTimeAsync(3000);
    void startTask([LOCATION]).then(onFinish);
    await jest.advanceTimersByTimeAsync(1000);
    expect(onFinish).toHaveBeenCalledTimes(2);
  });

  it('rejects the start while location services are off', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    await expect(createExpoLocationProvider().startTracking(options)).rejects.toThrow('disabled');
  });

  it('delivers nothing after stopping', async () => {
    const provider = createExpoLocationProvider();
    await provider.startTracking(options);
    await provider.stopTracking();
    await runTask([LOCATION]);
    expect(options.onFix).not.toHaveBeenCalled();
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with a task of an earlier process %s, stops %d tasks', async (hasStarted, expectedCount) => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);
    await createExpoLocationProvider().stopTracking();
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCount);
  });

  it.each([null, -1])('treats the accuracy %s as unusable', async (accuracy) => {
    Location.getCurrentPositionAsync.mockResolvedValue({
      ...LOCATION,
      coords: { ...LOCATION.coords, accuracy },
    });
    expect((await createExpoLocationProvider().getCurrentFix()).accuracyMeters).toBe(Infinity);
  });

  it.each([
    ['undetermined', true, 'undetermined'],
    ['granted', true, 'granted'],
    ['denied', true, 'denied'],
    ['denied', false, 'blocked'],
  ])('maps the status %s with canAskAgain %s to %s', async (status, canAskAgain, expected) => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });
    expect(await createExpoLocationProvider().requestPermission()).toBe(expected);
  });
});

describe('createForegroundLocationProvider', () => {
  it('delivers watched positions without a task', async () => {
    await createForegroundLocationProvider().startTracking(options);
    Location.watchPositionAsync.mock.calls[0][1](LOCATION);
    expect([options.onFix.mock.calls, defineTask.mock.calls]).toEqual([[[FIX]], []]);
  });

  it('ends the watch on stopping', async () => {
    const remove = jest.fn();
    Location.watchPositionAsync.mockResolvedValue({ remove });
    const provider = createForegroundLocationProvider();
    await provider.startTracking(options);
    await provider.stopTracking();
    expect(remove).toHaveBeenCalledTimes(1);
  });
});
