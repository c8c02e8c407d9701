import type { Coordinates } from '@gleisfunk/timetable';

import type { PermissionStatus } from './PermissionStatus';

/** A raw position. It must never be stored, logged or sent. */
export interface LocationFix extends Coordinates {
  accuracyMeters: number;
  /** Epoch milliseconds on the device clock. */
  timestamp: number;
}

export interface TrackingOptions {
  /** Text of the notification that Android shows while location updates run. */
  notificationTitle: string;
  notificationBody: string;
  onFix(fix: LocationFix): void;
}

export interface LocationProvider {
  /** Whether tracking keeps the app running with the screen locked. */
  supportsBackgroundTracking: boolean;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Rejects if no position is available. */
  getCurrentFix(): Promise<LocationFix>;
  startTracking(options: TrackingOptions): Promise<void>;
  stopTracking(): Promise<void>;
}
