import { addCalendarDays, getWeekStart } from '@gleisfunk/domain';
import { daysInWeek } from 'date-fns/constants';

/** Returns the first day of the month that is `monthCount` months after that of `date`. */
export function getMonthStart(date: string, monthCount = 0): string {
  const day = new Date(date);
  const monthStart = Date.UTC(day.getUTCFullYear(), day.getUTCMonth() + monthCount, 1);
  return new Date(monthStart).toISOString().slice(0, 10);
}

/** Returns the weeks, Monday to Sunday, that overlap the month. All dates are `YYYY-MM-DD`. */
export function getMonthWeeks(monthStart: string): string[][] {
  const nextMonthStart = getMonthStart(monthStart, 1);
  const weeks: string[][] = [];
  let monday = getWeekStart(Date.parse(monthStart), 'UTC');
  while (monday < nextMonthStart) {
    weeks.push(Array.from({ length: daysInWeek }, (_, index) => addCalendarDays(monday, index)));
    monday = addCalendarDays(monday, daysInWeek);
  }
  return weeks;
}
