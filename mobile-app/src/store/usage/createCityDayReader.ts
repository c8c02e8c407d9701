import { getCityTime, MINUTE_MS } from '@gleisfunk/domain';

import type { CoreStores } from '../createCoreStores';

/** The returned function caches the city's day for a minute: `Intl` is too slow for each event. */
export function createCityDayReader({
  clock,
  timetable,
}: Pick<CoreStores, 'clock' | 'timetable'>): () => string {
  let cache: { minuteIndex: number; day: string } | null = null;

  return () => {
    const now = clock.getState().getNow();
    const minuteIndex = Math.floor(now / MINUTE_MS);
    if (cache?.minuteIndex !== minuteIndex) {
      const { timeZone } = timetable.getState().index.timetable.metadata;
      cache = { minuteIndex, day: getCityTime(now, timeZone).date };
    }
    return cache.day;
  };
}
