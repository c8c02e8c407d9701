import * as z from 'zod/mini';

/** One instant on each of the three clocks that the app has. */
export const clockReadingSchema = z.object({
  deviceTime: z.number(),
  /** `deviceTime` plus the last known server offset. */
  serverTime: z.number(),
  uptimeMs: z.number(),
});
export type ClockReading = z.infer<typeof clockReadingSchema>;

/**
 * Returns the median of the three clocks' durations, so that one of them can be wrong: the device
 * time after a change between the readings, the server time after a change before `start` that no
 * synchronization had corrected, or the uptime after sleep or a reboot. The uptime never runs fast,
 * so it is also the minimum.
 */
export function getElapsedMs(start: ClockReading, end: ClockReading): number {
  return Math.max(
    0,
    end.uptimeMs - start.uptimeMs,
    Math.min(end.deviceTime - start.deviceTime, end.serverTime - start.serverTime),
  );
}
