import {
  getInspectionBucket,
  getInspectionStatId,
  summarizeInspectionStats,
} from './inspectionHistory';

const NOW = Date.parse('2026-07-08T17:30:00+02:00');

function createStat(time: string, count: number) {
  return { ...getInspectionBucket('A', Date.parse(time), 'Europe/Berlin'), count };
}

describe('getInspectionBucket', () => {
  it('puts 2026-07-05T22:30Z on Monday, hour 0, of the new week', () => {
    expect(createStat('2026-07-05T22:30:00Z', 1)).toMatchObject({
      windowStart: '2026-07-06',
      weekday: 0,
      hour: 0,
    });
  });

  it('puts both occurrences of the repeated autumn hour in one bucket', () => {
    const stats = [createStat('2026-10-25T00:30:00Z', 1), createStat('2026-10-25T01:30:00Z', 1)];
    expect(stats.map(getInspectionStatId)).toEqual(['A_2026-10-19_6_2', 'A_2026-10-19_6_2']);
  });
});

describe('summarizeInspectionStats', () => {
  it('returns null for 4 reports', () => {
    expect(summarizeInspectionStats([createStat('2026-07-06T08:10:00+02:00', 4)], NOW)).toBeNull();
  });

  it('sums 5 reports by hour and by weekday across weeks', () => {
    const stats = [
      createStat('2026-07-06T08:10:00+02:00', 2),
      createStat('2026-06-29T17:10:00+02:00', 1),
      createStat('2026-06-28T08:10:00+02:00', 2),
    ];
    expect(summarizeInspectionStats(stats, NOW)).toEqual({
      totalCount: 5,
      countsByHour: Object.assign(Array(24).fill(0), { 8: 4, 17: 1 }),
      countsByWeekday: [3, 0, 0, 0, 0, 0, 2],
    });
  });

  it('leaves out a count that is more than 8 weeks old but not deleted yet', () => {
    const stats = [
      createStat('2026-05-13T17:10:00+02:00', 9),
      createStat('2026-05-13T18:10:00+02:00', 5),
    ];
    expect(summarizeInspectionStats(stats, NOW)?.totalCount).toBe(5);
  });
});
