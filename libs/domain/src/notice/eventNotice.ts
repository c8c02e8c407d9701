import * as z from 'zod/mini';

import { LOCALES, type Locale } from '../profile';
import { addCalendarDays, getCityInstant, instantSchema } from '../time';

/** The language that every notice has. */
export const REQUIRED_NOTICE_LOCALE = 'de' satisfies Locale;
/** A notice stays until this hour of the following day, for the ride home. */
export const NOTICE_END_HOUR = 4;
export const MAX_LISTED_NOTICE_COUNT = 100;

const MAX_STATION_ID_LENGTH = 200;

const noticeTextSchema = z.object({
  title: z.string().check(z.trim()),
  body: z.string().check(z.trim()),
});
export type NoticeText = z.infer<typeof noticeTextSchema>;

/** What the editor holds and sends. `validateEventNotice` checks the values. */
export const eventNoticeDraftSchema = z.object({
  /** `YYYY-MM-DD` in the city's time zone. */
  date: z.string(),
  /** A language without a translation has an empty title and body. */
  texts: z.record(z.enum(LOCALES), noticeTextSchema),
  stationIds: z.array(z.string().check(z.maxLength(MAX_STATION_ID_LENGTH))),
});
export type EventNoticeDraft = z.infer<typeof eventNoticeDraftSchema>;

/** The document `eventNotices/{id}` has no `id` field and adds `schemaVersion`. */
export const eventNoticeSchema = z.extend(eventNoticeDraftSchema, {
  id: z.string(),
  startsAt: instantSchema,
  endsAt: instantSchema,
});
export type EventNotice = z.infer<typeof eventNoticeSchema>;
export type NoticePeriod = Pick<EventNotice, 'startsAt' | 'endsAt'>;

/** From 00:00 on `date` to 04:00 on the following day. For the server only. */
export function getNoticePeriod(date: string, timeZone: string): NoticePeriod {
  return {
    startsAt: getCityInstant(date, 0, timeZone),
    endsAt: getCityInstant(addCalendarDays(date, 1), NOTICE_END_HOUR, timeZone),
  };
}

export function isNoticeActive(period: NoticePeriod, now: number): boolean {
  return period.startsAt <= now && now < period.endsAt;
}

/** Returns the active notices; with `stationIds`, only those that name one of these stations. */
export function selectActiveNotices(
  notices: readonly EventNotice[],
  now: number,
  stationIds?: readonly string[],
): EventNotice[] {
  return notices.filter(
    (notice) =>
      isNoticeActive(notice, now) &&
      (stationIds === undefined || notice.stationIds.some((id) => stationIds.includes(id))),
  );
}

/** Falls back to German if `locale` has no translation. */
export function getNoticeText(notice: Pick<EventNoticeDraft, 'texts'>, locale: Locale): NoticeText {
  const text = notice.texts[locale];
  return text.title.trim() === '' ? notice.texts[REQUIRED_NOTICE_LOCALE] : text;
}
