import type {
  Clock,
  LocationFix,
  LocationProvider,
  TrackingOptions,
} from '@gleisfunk/mobile-app/src/ports';
import type { Coordinates } from '@gleisfunk/timetable';

import { createFakePermission, type FakePermission } from './fakePermission';

const DEFAULT_ACCURACY_METERS = 15;

export interface FakeLocationProvider extends LocationProvider, FakePermission {
  /** Moves the device, and delivers a fix if tracking is on. `null` means no reception. */
  setPosition(position: Coordinates | null, accuracyMeters?: number): void;
  isTracking(): boolean;
}

/** Starts without a position. */
export function createFakeLocationProvider(clock: Clock): FakeLocationProvider {
  const permission = createFakePermission();
  let lastFix: LocationFix | null = null;
  let tracking: TrackingOptions | null = null;

  async function assertPermission(): Promise<void> {
    const status = await permission.getPermission();
    if (status !== 'granted') {
      throw new Error(`Location permission is ${status}, expected granted`);
    }
  }

  return {
    ...permission,
    supportsBackgroundTracking: true,
    async getCurrentFix() {
      await assertPermission();
      if (lastFix === null) {
        throw new Error('No position is available');
      }
      return { ...lastFix, timestamp: clock.getNow() };
    },
    async startTracking(options) {
      await assertPermission();
      tracking = options;
    },
    async stopTracking() {
      tracking = null;
    },
    setPosition(position, accuracyMeters = DEFAULT_ACCURACY_METERS) {
      if (position === null) {
        lastFix = null;
        return;
      }
      lastFix = { lat: position.lat, lon: position.lon, accuracyMeters, timestamp: clock.getNow() };
      tracking?.onFix(lastFix);
    },
    isTracking: () => tracking !== null,
  };
}
