import type { EventNoticeDraft, NoticeText } from '../notice';
import type { Locale } from '../profile';
import { getExpiresAt, type Report, type ReportContent } from '../report';

export const CREATED_AT = Date.parse('2026-07-08T15:30:00Z');

/** A delay at station A, unless `fields` say otherwise. */
export function createTestContent(fields: Partial<ReportContent> = {}): ReportContent {
  return {
    type: 'delay',
    stationId: 'A',
    pointLat: null,
    pointLon: null,
    lineId: null,
    direction: null,
    delayMin: null,
    comment: null,
    ...fields,
  };
}

/** An active delay report at station A, unless `fields` say otherwise. */
export function createTestReport(fields: Partial<Report> = {}): Report {
  const report: Omit<Report, 'expiresAt'> = {
    id: 'report',
    authorEmoji: '🦊',
    ...createTestContent(),
    createdAt: CREATED_AT,
    confirmCount: 0,
    denyCount: 0,
    flagCount: 0,
    state: 'active',
    ...fields,
  };
  return { expiresAt: getExpiresAt(report), ...report };
}

interface NoticeFields extends Partial<Omit<EventNoticeDraft, 'texts'>> {
  texts?: Partial<Record<Locale, NoticeText>>;
}

/** A valid notice in German only, unless `fields` say otherwise. */
export function createNoticeDraft({ texts, ...fields }: NoticeFields = {}): EventNoticeDraft {
  const emptyText = { title: '', body: '' };
  const germanText = { title: 'Marathon', body: 'Die Innenstadt ist gesperrt.' };
  return {
    date: '2026-07-25',
    stationIds: ['A'],
    texts: { de: germanText, en: emptyText, es: emptyText, tr: emptyText, ...texts },
    ...fields,
  };
}
