import type { Clock } from '@gleisfunk/mobile-app/src/ports';

export interface FakeClock extends Clock {
  /** Simulates elapsed time, which moves the uptime too. Timers are not affected. */
  advance(durationMs: number): void;
  /** Simulates a change in the device's date settings, which leaves the uptime as it is. */
  shiftDeviceTime(shiftMs: number): void;
}

/** Runs at real speed, `offsetMs` ahead of the real time, which the emulators use. */
export function createFakeClock(offsetMs = 0): FakeClock {
  let deviceOffsetMs = offsetMs;
  let uptimeOffsetMs = -Date.now();
  return {
    getNow: () => Date.now() + deviceOffsetMs,
    getUptimeMs: () => Date.now() + uptimeOffsetMs,
    advance(durationMs) {
      deviceOffsetMs += durationMs;
      uptimeOffsetMs += durationMs;
    },
    shiftDeviceTime(shiftMs) {
      deviceOffsetMs += shiftMs;
    },
  };
}
