import type { Locale } from '@gleisfunk/domain';
import { isSameDay } from 'date-fns/isSameDay';
import { lightFormat } from 'date-fns/lightFormat';

/** Returns "08:09" in the device's time zone, with the date if `time` is not on the day of `now`. */
export function formatLastUpdate(time: number, now: number, locale: Locale): string {
  const clockTime = lightFormat(time, 'HH:mm');
  if (isSameDay(time, now)) {
    return clockTime;
  }
  const date = new Date(time).toLocaleDateString(locale, { day: 'numeric', month: 'short' });
  return `${clockTime}, ${date}`;
}
