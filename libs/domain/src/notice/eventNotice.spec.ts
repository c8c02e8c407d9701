import { createNoticeDraft } from '../testing/fixtures';
import { getNoticePeriod, getNoticeText, isNoticeActive, selectActiveNotices } from './eventNotice';

const BERLIN = 'Europe/Berlin';

describe.each([
  ['a summer day', '2026-07-25', '2026-07-25T00:00+02:00', '2026-07-26T04:00+02:00'],
  ['the eve of summer time', '2026-03-28', '2026-03-28T00:00+01:00', '2026-03-29T04:00+02:00'],
  [
    'the first day of summer time',
    '2026-03-29',
    '2026-03-29T00:00+01:00',
    '2026-03-30T04:00+02:00',
  ],
  ['the eve of winter time', '2026-10-24', '2026-10-24T00:00+02:00', '2026-10-25T04:00+01:00'],
  [
    'the first day of winter time',
    '2026-10-25',
    '2026-10-25T00:00+02:00',
    '2026-10-26T04:00+01:00',
  ],
  ["New Year's Eve", '2026-12-31', '2026-12-31T00:00+01:00', '2027-01-01T04:00+01:00'],
])('a notice on %s', (_name, date, start, end) => {
  const isActiveAround = (time: string) =>
    [-1, 0].map((offset) =>
      isNoticeActive(getNoticePeriod(date, BERLIN), Date.parse(time) + offset),
    );

  it(`starts at ${start}`, () => {
    expect(isActiveAround(start)).toEqual([false, true]);
  });

  it(`ends at ${end}`, () => {
    expect(isActiveAround(end)).toEqual([true, false]);
  });
});

describe('selectActiveNotices', () => {
  function createNotice(id: string, date: string, stationIds: string[]) {
    return { id, ...createNoticeDraft({ date, stationIds }), ...getNoticePeriod(date, BERLIN) };
  }

  const notices = [
    createNotice('atA', '2026-07-25', ['A']),
    createNotice('citywide', '2026-07-25', []),
    createNotice('tomorrow', '2026-07-26', ['A']),
  ];

  it.each([
    [undefined, ['atA', 'citywide']],
    [['B', 'A'], ['atA']],
    [['B'], []],
  ])('for the stations %j returns %j', (stationIds, expected) => {
    const selected = selectActiveNotices(notices, Date.parse('2026-07-25T12:00Z'), stationIds);
    expect(selected.map(({ id }) => id)).toEqual(expected);
  });
});

describe('getNoticeText', () => {
  const notice = createNoticeDraft({ texts: { tr: { title: 'Maraton', body: 'Merkez kapalı.' } } });

  it("returns the rider's language", () => {
    expect(getNoticeText(notice, 'tr').title).toBe('Maraton');
  });

  it('falls back to German', () => {
    expect(getNoticeText(notice, 'es').body).toBe('Die Innenstadt ist gesperrt.');
  });
});
