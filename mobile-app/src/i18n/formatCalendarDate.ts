import type { Locale } from '@gleisfunk/domain';

const FORMATS = {
  /** "Monday, January 11" */
  weekdayAndDate: { weekday: 'long', day: 'numeric', month: 'long' },
  /** "Monday, January 11, 2027" */
  fullDate: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** "January 11, 2027" */
  date: { day: 'numeric', month: 'long', year: 'numeric' },
  monthAndYear: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short' },
  shortWeekday: { weekday: 'short' },
  day: { day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Formats `date` (`YYYY-MM-DD`) as that calendar day, whatever the device's time zone is. */
export function formatCalendarDate(
  date: string,
  locale: Locale,
  format: keyof typeof FORMATS,
): string {
  return new Date(date).toLocaleDateString(locale, { ...FORMATS[format], timeZone: 'UTC' });
}
