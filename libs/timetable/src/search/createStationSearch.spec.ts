import snapshot from '../../data/berlin.json';
import { decodeTimetable } from '../snapshot';
import { createTestTimetable } from '../testing/createTestTimetable';
import { createIncrementalStationSearch, createStationSearch } from './createStationSearch';

const timetable = decodeTimetable(snapshot);
const search = createStationSearch(timetable);

describe('createStationSearch', () => {
  it.each([
    ['Schönhauser', 'Schönhauser Allee'],
    ['schoenhauser', 'Schönhauser Allee'],
    ['schonhauser', 'Schönhauser Allee'],
    ['warschauer straße', 'Warschauer Str.'],
    ['Warschauer Strasse', 'Warschauer Str.'],
    ['warschauer str', 'Warschauer Str.'],
    ['hbf', 'Berlin Hauptbahnhof'],
    ['U Kottbusser', 'Kottbusser Tor'],
    ['kotbusser tor', 'Kottbusser Tor'],
    ['tor kottbusser', 'Kottbusser Tor'],
    ['WİTTENAU', 'Wittenau'],
    ['wıttenau', 'Wittenau'],
    ['alex', 'Alexanderplatz'],
    ['pankow', 'Pankow'],
  ])('finds "%s" as %s', (query, expectedName) => {
    expect(search(query)[0]?.name).toBe(expectedName);
  });

  it.each([
    ['a decomposed umlaut', 'Scho\u0308nleinstr', 'Schönleinstr.'],
    ['an abbreviation at the end of a word', 'Hansapl.', 'Hansaplatz'],
    ['a name that ends like an abbreviation', 'buch', 'Buch'],
    ['a word that starts like an abbreviation', 'ch', 'Charlottenburg'],
    ['a split compound', 'mehring damm', 'Mehringdamm'],
    ['joined words', 'schlesischestor', 'Schlesisches Tor'],
    ['an abbreviated ignored word', 'S-Bhf. Tegel', 'Tegel'],
    ['joined ignored words', 'ubahnhof zitadelle', 'Zitadelle'],
    ['a line name', 'U8 Boddinstraße', 'Boddinstr.'],
    ['swapped letters', 'Wittenua', 'Wittenau'],
    ['a typo in an unfinished word', 'gesundv', 'Gesundbrunnen'],
    ['an ignored word that is part of the name', 'ost bahnhof', 'Ostbahnhof'],
    ['a name among unknown words', 'nach hermannplatz bitte', 'Hermannplatz'],
    ['a nickname with an apostrophe', 'Ku’damm', 'Kurfürstendamm'],
    ['a translated name', 'central station', 'Berlin Hauptbahnhof'],
    ['a translated word', 'friedrich street', 'Friedrichstr.'],
    ['a translated word in another order', 'BER airport', 'Flughafen BER'],
    ['a mode of transport', 'tram hackescher markt', 'Hackescher Markt'],
    ['an unfinished ignored word', 'anhalter bahnh', 'Anhalter Bahnhof'],
  ])('handles %s', (_title, query, expectedName) => {
    expect(search(query)[0]?.name).toBe(expectedName);
  });

  it('puts an exact name before a more important station that contains it', () => {
    expect(search('Friedrichsfelde')[0]?.name).toBe('Friedrichsfelde');
  });

  it('lists every station for its own name', () => {
    const missingStations = timetable.stations.filter(
      (station) => !search(station.name).includes(station),
    );

    expect(missingStations).toEqual([]);
  });

  it.each(['', '   ', '.*[(', '🚇', 'xyzzy', '__proto__ constructor'])(
    'finds nothing for "%s"',
    (query) => {
      expect(search(query)).toEqual([]);
    },
  );

  it('returns at most 20 stations', () => {
    expect(search('s')).toHaveLength(20);
  });

  it('ignores text after 80 characters', () => {
    expect(search('Wittenau'.padEnd(80) + 'x'.repeat(100_000))[0]?.name).toBe('Wittenau');
  });

  it("uses the timetable's own name rules", () => {
    const searchOtherCity = createStationSearch(
      createTestTimetable({
        lines: [{ id: 'A', directions: { east: ['Union Square', 'Union Park'] } }],
        metadata: { searchRules: { abbreviations: { pk: 'park' }, ignoredWords: ['metro'] } },
      }),
    );

    expect(searchOtherCity('metro union pk').map(({ name }) => name)).toEqual(['Union Park']);
  });
});

describe('createIncrementalStationSearch', () => {
  it('is complete once it has indexed every station', () => {
    const { indexStations } = createIncrementalStationSearch(timetable);

    expect([indexStations(timetable.stations.length - 1), indexStations(1)]).toEqual([false, true]);
  });

  it('finds a station that has not been indexed yet', () => {
    const { indexStations, searchStations } = createIncrementalStationSearch(timetable);
    indexStations(1);

    expect(searchStations('Waldeckpark')[0]?.name).toBe('Waldeckpark');
  });
});
