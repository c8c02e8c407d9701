import * as z from 'zod/mini';

import { LOCALES, type Locale } from '../profile';
import { addCalendarDays, getCityTime } from '../time';
import {
  NOTICE_END_HOUR,
  REQUIRED_NOTICE_LOCALE,
  type EventNoticeDraft,
  type NoticeText,
} from './eventNotice';

export const MAX_NOTICE_TEXT_LENGTH: Record<keyof NoticeText, number> = { title: 80, body: 600 };
export const MAX_NOTICE_STATION_COUNT = 30;
export const MAX_NOTICE_LEAD_DAYS = 366;

export type NoticeField = 'date' | 'stationIds' | `${Locale}.${keyof NoticeText}`;
export type NoticeError =
  'invalidDate' | 'pastDate' | 'distantDate' | 'required' | 'tooLong' | 'tooManyStations';
export type NoticeErrors = Partial<Record<NoticeField, NoticeError>>;

/** Returns the error of each invalid field, so an empty object for a valid `draft`. */
export function validateEventNotice(
  draft: EventNoticeDraft,
  now: number,
  timeZone: string,
): NoticeErrors {
  const errors: NoticeErrors = {};
  const dateError = findDateError(draft.date, now, timeZone);
  if (dateError !== null) {
    errors.date = dateError;
  }
  if (draft.stationIds.length > MAX_NOTICE_STATION_COUNT) {
    errors.stationIds = 'tooManyStations';
  }
  for (const locale of LOCALES) {
    const text = draft.texts[locale];
    const isRequired = locale === REQUIRED_NOTICE_LOCALE || (text.title + text.body).trim() !== '';
    for (const field of ['title', 'body'] as const) {
      const { length } = text[field].trim();
      if (length > MAX_NOTICE_TEXT_LENGTH[field]) {
        errors[`${locale}.${field}`] = 'tooLong';
      } else if (length === 0 && isRequired) {
        errors[`${locale}.${field}`] = 'required';
      }
    }
  }
  return errors;
}

function findDateError(date: string, now: number, timeZone: string): NoticeError | null {
  if (!z.iso.date().safeParse(date).success) {
    return 'invalidDate';
  }
  const { date: today, hour } = getCityTime(now, timeZone);
  // The previous day's notice is editable while it still shows.
  const earliestDate = hour < NOTICE_END_HOUR ? addCalendarDays(today, -1) : today;
  if (date < earliestDate) {
    return 'pastDate';
  }
  return date > addCalendarDays(today, MAX_NOTICE_LEAD_DAYS) ? 'distantDate' : null;
}
