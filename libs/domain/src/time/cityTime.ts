import { TZDateMini } from '@date-fns/tz/date/mini';

import { DAY_MS } from './durations';

/** The wall-clock time in the city. */
export interface CityTime {
  /** `YYYY-MM-DD`. */
  date: string;
  /** 0 is Monday. */
  weekday: number;
  hour: number;
}

/** Uses `Intl` directly because it also runs on the phone, where `TZDate` needs a polyfill. */
export function getCityTime(instant: number, timeZone: string): CityTime {
  const parts = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    hourCycle: 'h23',
  }).formatToParts(instant);
  const { year, month, day, hour } = Object.fromEntries(
    parts.map((part) => [part.type, part.value]),
  );
  const date = `${year}-${month}-${day}`;
  // Hermes on Android formats `h23` with the ICU symbol `k`, which returns 24 for hour 0.
  return { date, weekday: (new Date(date).getUTCDay() + 6) % 7, hour: Number(hour) % 24 };
}

/** Returns the instant at which `hour` starts on `date` in the city. For the server only. */
export function getCityInstant(date: string, hour: number, timeZone: string): number {
  const day = new Date(date);
  return new TZDateMini(
    day.getUTCFullYear(),
    day.getUTCMonth(),
    day.getUTCDate(),
    hour,
    timeZone,
  ).getTime();
}

/** `date` and the result are `YYYY-MM-DD`; `dayCount` can be negative. */
export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the date of the Monday that starts the city's week at `instant`. */
export function getWeekStart(instant: number, timeZone: string): string {
  const { date, weekday } = getCityTime(instant, timeZone);
  return addCalendarDays(date, -weekday);
}
