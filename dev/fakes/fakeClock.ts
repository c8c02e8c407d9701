import type { Clock } from '@gleisfunk/mobile-app/src/ports';

export interface FakeClock extends Clock {
  /** A negative `durationMs` sets the clock back. Timers are not affected. */
  advance(durationMs: number): void;
}

/** Runs at real speed, `offsetMs` ahead of the real time, which the emulators use. */
export function createFakeClock(offsetMs = 0): FakeClock {
  let currentOffsetMs = offsetMs;
  return {
    getNow: () => Date.now() + currentOffsetMs,
    advance(durationMs) {
      currentOffsetMs += durationMs;
    },
  };
}
