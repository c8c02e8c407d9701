import { millisecondsInDay } from 'date-fns/constants';

import { sumBy } from '../builder/aggregates';
import type { FeedReader } from './feedReader';
import type { Row } from './Row';

/** In the order of `Date.getUTCDay`. */
const WEEKDAY_COLUMNS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
];

const ADDED_EXCEPTION_TYPE = 1;
const REMOVED_EXCEPTION_TYPE = 2;

interface WeeklySchedule {
  weekdays: number[];
  start: Date;
  end: Date;
}

export interface Service {
  schedule: WeeklySchedule | null;
  dayCount: number;
  /** Epoch milliseconds of the schedule's start or the first added day. `Infinity` without both. */
  startTime: number;
}

function parseSchedule(row: Row): WeeklySchedule {
  const start = row.getDate('start_date');
  const end = row.getDate('end_date');
  if (end < start) {
    throw row.createError('end_date', 'a date that is not before start_date');
  }
  const weekdays = WEEKDAY_COLUMNS.flatMap((column, weekday) =>
    row.getInteger(column, 0, 1) === 1 ? [weekday] : [],
  );
  return { weekdays, start, end };
}

function countDays({ weekdays, start, end }: WeeklySchedule): number {
  const periodDays = (end.getTime() - start.getTime()) / millisecondsInDay + 1;
  return sumBy(weekdays, (weekday) => {
    const daysUntilFirst = (weekday - start.getUTCDay() + 7) % 7;
    return Math.ceil((periodDays - daysUntilFirst) / 7);
  });
}

function includesDate({ weekdays, start, end }: WeeklySchedule, date: Date): boolean {
  return date >= start && date <= end && weekdays.includes(date.getUTCDay());
}

/** Returns the services by id. */
export async function readServices(reader: FeedReader): Promise<Map<string, Service>> {
  const servicesById = new Map<string, Service>();

  const calendarColumns = ['service_id', ...WEEKDAY_COLUMNS, 'start_date', 'end_date'];
  await reader.readRows('calendar.txt', calendarColumns, (row) => {
    const schedule = parseSchedule(row);
    servicesById.set(row.getUniqueId('service_id', servicesById), {
      schedule,
      dayCount: countDays(schedule),
      startTime: schedule.start.getTime(),
    });
  });

  const exceptionsByServiceId = new Map<string, Map<number, number>>();
  await reader.readRows('calendar_dates.txt', ['service_id', 'date', 'exception_type'], (row) => {
    const id = row.getText('service_id');
    const date = row.getDate('date');
    const type = row.getInteger('exception_type', ADDED_EXCEPTION_TYPE, REMOVED_EXCEPTION_TYPE);
    const typesByDay = exceptionsByServiceId.get(id) ?? new Map<number, number>();
    const day = date.getTime() / millisecondsInDay;
    if (typesByDay.get(day) === type) {
      reader.countOmission('repeated rows of calendar_dates.txt');
      return;
    }
    if (typesByDay.has(day)) {
      throw row.createError('exception_type', 'the type of the earlier row for this date');
    }
    exceptionsByServiceId.set(id, typesByDay.set(day, type));

    const service = servicesById.get(id) ?? { schedule: null, dayCount: 0, startTime: Infinity };
    const isScheduled = service.schedule !== null && includesDate(service.schedule, date);
    if (type === ADDED_EXCEPTION_TYPE && !isScheduled) {
      service.dayCount++;
      service.startTime = Math.min(service.startTime, date.getTime());
    } else if (type === REMOVED_EXCEPTION_TYPE && isScheduled) {
      service.dayCount--;
    }
    servicesById.set(id, service);
  });

  return servicesById;
}
