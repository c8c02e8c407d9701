import { getPaths } from '../testing/buildTestTimetable';
import {
  BASE_FEED,
  CALENDAR_HEADER,
  joinRows,
  STOP_TIMES_HEADER,
  writeFeedDirectory,
} from '../testing/testFeed';
import { importGtfs } from './importGtfs';

const importTimetable = async (overrides) =>
  (await importGtfs(await writeFeedDirectory(overrides))).timetable;

describe('weights', () => {
  /** Trip t runs daily for 13 weeks to C. Trip u runs on the service "other" to D. */
  const importFork = async (overrides) =>
    getPaths(
      await importTimetable({
        'trips.txt': joinRows(
          'route_id,service_id,trip_id,direction_id',
          'r,daily,t,',
          'r,other,u,',
        ),
        'stop_times.txt': joinRows(
          STOP_TIMES_HEADER,
          't,8:00:00,,A,1',
          'u,9:00:00,,A,1',
          't,8:02:00,,B,2',
          'u,9:02:00,,B,2',
          't,8:05:00,,C,3',
          'u,9:06:00,,D,3',
        ),
        ...overrides,
      }),
    );
  const addService = (row) => ({ 'calendar.txt': `${BASE_FEED['calendar.txt']}other,${row}\n` });
  const addDates = (...rows) => ({
    'calendar_dates.txt': joinRows('service_id,date,exception_type', ...rows),
  });

  it('keeps a branch that runs on every weekday', async () => {
    expect(await importFork(addService('1,1,1,1,1,0,0,20260105,20260405'))).toEqual([
      'A B C',
      'A B D',
    ]);
  });

  it('drops a branch that runs on one day', async () => {
    expect(await importFork(addDates('other,20260214,1'))).toEqual(['A B C']);
  });

  it('counts a repeated date once', async () => {
    expect(await importFork(addDates(...Array(300).fill('other,20260214,1')))).toEqual(['A B C']);
  });

  it('refuses a date that is both added and removed', async () => {
    await expect(importFork(addDates('other,20260214,1', 'other,20260214,2'))).rejects.toThrow(
      'calendar_dates.txt, line 3, column exception_type',
    );
  });

  it('counts each departure of a frequency', async () => {
    const frequencies = joinRows(
      'trip_id,start_time,end_time,headway_secs',
      'u,6:00:00,21:00:00,600',
    );

    expect(
      await importFork({ ...addDates('other,20260214,1'), 'frequencies.txt': frequencies }),
    ).toEqual(['A B C', 'A B D']);
  });

  it('drops a trip whose only day is removed', async () => {
    const calendar = joinRows(
      CALENDAR_HEADER,
      'daily,1,0,0,0,0,0,0,20260105,20260111',
      'other,0,1,0,0,0,0,0,20260105,20260111',
    );

    expect(await importFork({ 'calendar.txt': calendar, ...addDates('other,20260106,2') })).toEqual(
      ['A B C'],
    );
  });
});
