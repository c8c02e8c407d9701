import { buildTestTimetable, getPaths } from '../testing/buildTestTimetable';

const getIds = (items) => items.map(({ id }) => id);

describe('stations', () => {
  it('groups stops by national id', () => {
    const { stations } = buildTestTimetable(
      [{ patterns: { 'de:1:7::1 B': 1, 'B de:1:7:2:52': 1 } }],
      { stops: { 'de:1:7:2:52': { lat: 50.001 } } },
    );

    expect(stations).toMatchObject([
      { id: 'B' },
      { id: 'de:1:7', platformIds: ['de:1:7:2:52', 'de:1:7::1'] },
    ]);
  });

  it('does not take the common prefix of Swiss ids for a national id', () => {
    const path = 'ch:1:sloid:3000 ch:1:sloid:7000';
    const stops = { 'ch:1:sloid:7000': { lat: 50.005 } };

    expect(getPaths(buildTestTimetable([{ patterns: { [path]: 1 } }], { stops }))).toEqual([path]);
  });

  it('keeps a number in parentheses that is part of a name', () => {
    const stops = { A: { name: 'Terminal (2)' } };

    const { stations } = buildTestTimetable([{ patterns: { 'A B': 1 } }], { stops });

    expect(stations[0].name).toBe('Terminal (2)');
  });

  it('gives a merged station the id of its rail stop', () => {
    const { stations } = buildTestTimetable(
      [{ mode: 'bus', patterns: { 'A X': 100 } }, { patterns: { 'B Y': 1 } }],
      { stops: { A: { name: 'Markt', lat: 55 }, B: { name: 'Markt', lat: 55.002 } } },
    );

    expect(getIds(stations)).toEqual(['B', 'X', 'Y']);
  });

  it('keeps distant stations with the same name apart', () => {
    const stops = { A: { name: 'Markt' }, B: { name: 'Markt' } };

    expect(getPaths(buildTestTimetable([{ patterns: { 'A B': 1 } }], { stops }))).toEqual(['A B']);
  });

  it('merges a station that the source numbers for a second visit', () => {
    const stops = { A: { name: 'Barmbek', lat: 55 }, Z: { name: 'Barmbek(2)', lat: 55 } };

    expect(getPaths(buildTestTimetable([{ patterns: { 'Z B C A D': 1 } }], { stops }))).toEqual([
      'A B C A D',
    ]);
  });

  it('applies the name rules in order', () => {
    const nameRules = [
      { pattern: / \(City\)/g, replacement: '' },
      { pattern: / Stn$/g, replacement: '' },
    ];
    const { stations } = buildTestTimetable([{ patterns: { 'A B': 1 } }], {
      stops: { A: { name: 'Markt Stn (City)' } },
      city: { nameRules },
    });

    expect(stations[0].name).toBe('Markt');
  });

  it('skips excluded stops', () => {
    const city = { excludedStopPattern: /^Border/g };

    expect(getPaths(buildTestTimetable([{ patterns: { 'A Border B': 1 } }], { city }))).toEqual([
      'A B',
    ]);
  });
});

describe('walking transfers', () => {
  function getTransferIds(lat, transfers = []) {
    const stops = { A: { lat: 55 }, B: { lat } };
    const { stations } = buildTestTimetable([{ patterns: { 'A B': 1 } }], { stops, transfers });
    return stations[0].walkingTransfers.map(({ stationId }) => stationId);
  }

  it('links stations 390 m apart', () => {
    expect(getTransferIds(55.0035)).toEqual(['B']);
  });

  it('links stations 560 m apart only if the source declares a transfer', () => {
    expect(getTransferIds(55.005)).toEqual([]);
    expect(getTransferIds(55.005, [['B', 'A']])).toEqual(['B']);
  });

  it('ignores a declared transfer over kilometers', () => {
    expect(getTransferIds(55.02, [['A', 'B']])).toEqual([]);
  });
});

describe('lines', () => {
  it('merges connected routes with the same mode and name', () => {
    const { lines } = buildTestTimetable([{ patterns: { 'A B': 1 } }, { patterns: { 'B A': 1 } }]);

    expect(lines).toMatchObject([
      { id: 'subway:U1', directions: expect.arrayContaining(['A', 'B']) },
    ]);
  });

  it('keeps distant routes with the same mode and name apart', () => {
    const { lines } = buildTestTimetable([{ patterns: { 'A B': 1 } }, { patterns: { 'X Y': 9 } }]);

    expect(getIds(lines)).toEqual(['subway:U1', 'subway:U1~A']);
  });

  it('orders lines by mode, then by number', () => {
    const patterns = { 'A B': 1 };
    const { lines } = buildTestTimetable([
      { mode: 'bus', name: '1', patterns },
      { name: 'U10', patterns },
      { name: 'U2', patterns },
    ]);

    expect(getIds(lines)).toEqual(['subway:U2', 'subway:U10', 'bus:1']);
  });

  it('keeps a line whole if one stop is in the city, and drops other lines', () => {
    const routes = [{ patterns: { 'A B': 1 } }, { name: 'U2', patterns: { 'B C': 1 } }];
    const bounds = { south: 49.95, north: 50.05, west: 9, east: 11 };

    expect(getPaths(buildTestTimetable(routes, { city: { bounds } }))).toEqual(['A B']);
  });

  it('fails if no line stops in the city', () => {
    const city = { stopIdPrefix: 'de:11000:' };

    expect(() => buildTestTimetable([{ patterns: { 'A B': 1 } }], { city })).toThrow(
      'stopIdPrefix',
    );
  });

  it("prefers the city's line color to that of the source", () => {
    const { lines } = buildTestTimetable([{ color: '#111111', patterns: { 'A B': 1 } }], {
      city: { lineColors: { 'subway:U1': '#222222' } },
    });

    expect(lines[0].color).toBe('#222222');
  });
});

describe('ids', () => {
  it('qualifies the key of a second direction to the same terminus', () => {
    const { lines } = buildTestTimetable([{ patterns: { 'A C D E': 60, 'B C D E': 40 } }]);

    expect(lines[0].directions).toEqual(['E', 'E~B']);
  });

  it('makes ids with slashes or of any length fit a document id, and keeps them distinct', () => {
    const longId = 'x'.repeat(200);
    const { stations, lines } = buildTestTimetable([
      { name: `U1/${longId}`, patterns: { [`a/b a%2Fb ${longId}1 ${longId}2`]: 1 } },
    ]);
    const ids = [...getIds(stations), ...getIds(lines)];

    expect(new Set(ids).size).toBe(5);
    expect(ids.filter((id) => id.includes('/') || id.length >= 100)).toEqual([]);
  });
});
