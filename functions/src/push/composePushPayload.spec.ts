import { locateReport, type Locale, type Report } from '@gleisfunk/domain';
import { createTestReport } from '@gleisfunk/domain/src/testing/fixtures';
import { createTimetableIndex, decodeTimetable } from '@gleisfunk/timetable';
import snapshot from '@gleisfunk/timetable/data/berlin.json';

import { HERMANNPLATZ_ID, U8_ID } from '../../testing/fixtures';
import { composePushPayload } from './composePushPayload';

const timetableIndex = createTimetableIndex(decodeTimetable(snapshot));

function composePayload(fields: Partial<Report>, locale: Locale = 'en') {
  const report = createTestReport({ stationId: HERMANNPLATZ_ID, ...fields });
  return composePushPayload(locateReport(report, timetableIndex), locale, timetableIndex);
}

it.each<[Locale, string, string]>([
  ['de', 'Verspätung · U8 · +5 Min.', 'Hermannplatz · Von einem Fahrgast gemeldet'],
  ['en', 'Delay · U8 · +5 min', 'Hermannplatz · Reported by a rider'],
  ['es', 'Retraso · U8 · +5 min', 'Hermannplatz · Aviso de un viajero'],
  ['tr', 'Gecikme · U8 · +5 dk', 'Hermannplatz · Bir yolcu bildirdi'],
])('names the type, line, delay and station in %s', (locale, title, body) => {
  expect(composePayload({ lineId: U8_ID, delayMin: 5 }, locale)).toEqual({
    reportId: 'report',
    title,
    body,
  });
});

it('marks a replacement bus as a bus', () => {
  expect(composePayload({ lineId: 'bus:U2' }).title).toBe('Delay · Bus U2');
});

it('holds no text that the author chose', () => {
  const payload = composePayload({ comment: 'Typed', lineId: 'Typed', stationId: 'Typed' });
  expect(payload).toEqual({ reportId: 'report', title: 'Delay', body: 'Reported by a rider' });
});
