import { addCalendarDays, getCityInstant, getCityTime, getWeekStart } from './cityTime';

const BERLIN = 'Europe/Berlin';

afterEach(() => {
  jest.restoreAllMocks();
});

it.each([
  ['2026-07-05T22:30:00Z', { date: '2026-07-06', weekday: 0, hour: 0 }],
  ['2026-10-25T00:30:00Z', { date: '2026-10-25', weekday: 6, hour: 2 }],
  ['2026-10-25T01:30:00Z', { date: '2026-10-25', weekday: 6, hour: 2 }],
  ['2026-03-29T01:30:00Z', { date: '2026-03-29', weekday: 6, hour: 3 }],
  ['2026-12-31T23:30:00Z', { date: '2027-01-01', weekday: 4, hour: 0 }],
])('getCityTime of %s is %j', (time, expected) => {
  expect(getCityTime(Date.parse(time), BERLIN)).toEqual(expected);
});

it('getCityTime returns hour 0 if Intl formats it as 24', () => {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementationOnce(
      (locale, options) => new DateTimeFormat(locale, { ...options, hourCycle: 'h24' }),
    );

  expect(getCityTime(Date.parse('2026-07-06T00:30:00+02:00'), BERLIN).hour).toBe(0);
});

it.each([
  ['2026-07-05T21:59:59Z', '2026-06-29'],
  ['2026-07-05T22:30:00Z', '2026-07-06'],
  ['2026-10-25T22:59:59Z', '2026-10-19'],
  ['2026-10-25T23:00:00Z', '2026-10-26'],
  ['2027-01-01T12:00:00Z', '2026-12-28'],
])('getWeekStart of %s is %s', (time, expected) => {
  expect(getWeekStart(Date.parse(time), BERLIN)).toBe(expected);
});

it.each([
  [BERLIN, '2026-07-06T04:00:00+02:00'],
  ['America/Santiago', '2026-07-06T04:00:00-04:00'],
])('getCityInstant uses the offset of %s', (timeZone, expected) => {
  expect(getCityInstant('2026-07-06', 4, timeZone)).toBe(Date.parse(expected));
});

it.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2026-03-30', -2, '2026-03-28'],
])('addCalendarDays of %s and %d is %s', (date, dayCount, expected) => {
  expect(addCalendarDays(date, dayCount)).toBe(expected);
});
