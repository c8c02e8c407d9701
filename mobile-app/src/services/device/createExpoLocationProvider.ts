import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { LocationFix, LocationProvider, TrackingOptions } from '../../ports';
import { logError } from '../logError';
import { getPermissionStatus } from './getPermissionStatus';

const TASK_NAME = 'trip-location';

/**
 * In the background, Android runs timers only during a task callback, and Firestore delivers each
 * snapshot through a timer. An app that was started for the task alone is destroyed 2 s after its
 * last callback. A callback therefore stays open for most of `timeInterval`.
 */
const KEEP_ALIVE_MS = 4000;

/** Without a distance filter, a standing vehicle keeps its callbacks, which wake the app. */
const TRACKING_OPTIONS = {
  accuracy: Location.Accuracy.High,
  timeInterval: 5000,
  distanceInterval: 0,
};

function createFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  // iOS reports a negative accuracy for an invalid position.
  const { accuracy } = coords;
  const accuracyMeters = accuracy === null || accuracy < 0 ? Infinity : accuracy;
  return { lat: coords.latitude, lon: coords.longitude, accuracyMeters, timestamp };
}

const foregroundAccess = {
  getPermission: async () => getPermissionStatus(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    getPermissionStatus(await Location.requestForegroundPermissionsAsync()),
  getCurrentFix: async () =>
    createFix(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })),
};

/**
 * Tracks with the screen locked, on the when-in-use permission. Call it while the entry module
 * loads: the system can start the app for the task alone.
 */
export function createExpoLocationProvider(): LocationProvider {
  let onFix: TrackingOptions['onFix'] | null = null;
  let keepAlive: Promise<void> | null = null;

  /** Overlapping callbacks end together: the system stops timers after 10 minutes without a gap. */
  function waitForKeepAlive(): Promise<void> {
    return (keepAlive ??= new Promise((resolve) => {
      setTimeout(() => {
        keepAlive = null;
        resolve();
      }, KEEP_ALIVE_MS);
    }));
  }

  defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    if (error) {
      logError('Receiving a location update', error.message);
      return;
    }
    data.locations.forEach((location) => onFix?.(createFix(location)));
    await waitForKeepAlive();
  });

  return {
    ...foregroundAccess,
    supportsBackgroundTracking: true,
    async startTracking(options) {
      // Set first: Android refuses a start from the background, but a restored task still runs.
      onFix = options.onFix;
      // Unlike iOS, Android accepts the start and then delivers nothing.
      if (!(await Location.hasServicesEnabledAsync())) {
        throw new Error('Location services are disabled');
      }
      await Location.startLocationUpdatesAsync(TASK_NAME, {
        ...TRACKING_OPTIONS,
        activityType: Location.ActivityType.OtherNavigation,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: options.notificationTitle,
          notificationBody: options.notificationBody,
        },
      });
    },
    async stopTracking() {
      onFix = null;
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    },
  };
}

/** For Expo Go, which has no background location. */
export function createForegroundLocationProvider(): LocationProvider {
  let subscription: Location.LocationSubscription | null = null;

  return {
    ...foregroundAccess,
    supportsBackgroundTracking: false,
    async startTracking({ onFix }) {
      subscription?.remove();
      subscription = await Location.watchPositionAsync(TRACKING_OPTIONS, (location) =>
        onFix(createFix(location)),
      );
    },
    async stopTracking() {
      subscription?.remove();
      subscription = null;
    },
  };
}
