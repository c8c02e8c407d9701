import snapshot from '../data/berlin.json';
import { createTimetableIndex, decodeTimetable, getDistanceMeters } from '.';

const timetable = decodeTimetable(snapshot);
const index = createTimetableIndex(timetable);

const findStations = (name) => timetable.stations.filter((station) => station.name === name);
const getStopNames = (sequence) => sequence.stationIds.map((id) => index.getStation(id).name);
const getTermini = (lineId) =>
  index
    .getStopSequences(lineId)
    .map((sequence) => getStopNames(sequence).at(-1))
    .sort();

describe('subway lines', () => {
  it.each([
    ['U1', 13, 'Uhlandstr.', 'Warschauer Str.'],
    ['U2', 29, 'Pankow', 'Ruhleben'],
    ['U3', 24, 'Krumme Lanke', 'Warschauer Str.'],
    ['U4', 5, 'Innsbrucker Platz', 'Nollendorfplatz'],
    ['U5', 26, 'Berlin Hauptbahnhof', 'Hönow'],
    // The section to Alt-Tegel was closed at the data date.
    ['U6', 24, 'Alt-Mariendorf', 'Kurt-Schumacher-Platz'],
    ['U7', 40, 'Rathaus Spandau', 'Rudow'],
    ['U8', 24, 'Hermannstr.', 'Wittenau'],
    ['U9', 18, 'Osloer Str.', 'Rathaus Steglitz'],
  ])('%s has two directions of %i stations, to %s and %s', (name, stationCount, ...termini) => {
    const sequences = index.getStopSequences(`subway:${name}`);

    expect(sequences.map(({ stationIds }) => stationIds.length)).toEqual([
      stationCount,
      stationCount,
    ]);
    expect(getTermini(`subway:${name}`)).toEqual(termini);
  });
});

describe('the ring', () => {
  it.each([
    ['S41', 'clockwise'],
    ['S42', 'counterclockwise'],
  ])('%s is one %s loop of 27 stations', (name, rotation) => {
    const sequences = index.getStopSequences(`suburban:${name}`);

    expect(sequences).toHaveLength(1);
    expect(new Set(sequences[0].stationIds).size).toBe(27);
    expect(index.getDirectionLabel(`suburban:${name}`, sequences[0].direction)).toEqual({
      kind: 'loop',
      rotation,
    });
  });

  it('does not serve Warschauer Str., through which 3 trips are diverted', () => {
    expect(getStopNames(index.getStopSequences('suburban:S42')[0])).not.toContain(
      'Warschauer Str.',
    );
  });
});

describe('other lines', () => {
  it.each([
    ['suburban:S1', ['Oranienburg', 'Wannsee']],
    ['suburban:S5', ['Strausberg Nord', 'Westkreuz']],
    ['suburban:S7', ['Ahrensfelde', 'Potsdam Hauptbahnhof']],
    ['tram:M1', ['Am Kupfergraben', 'Am Kupfergraben', 'Rosenthal Nord', 'Schillerstr.']],
    ['tram:M10', ['Turmstr.', 'Warschauer Str.']],
    ['bus:100', ['Memhardstr.', 'Zoologischer Garten']],
    ['bus:M29', ['Hermannplatz/Urbanstr.', 'Roseneck']],
    ['ferry:F10', ['Alt-Kladow', 'Wannsee']],
  ])('%s runs to %j', (lineId, termini) => {
    expect(getTermini(lineId)).toEqual(termini);
  });

  it.each([
    ['U2', 'subway'],
    ['U7', 'subway'],
    ['S41', 'suburban'],
    ['M10', 'tram'],
  ])('keeps the bus %s apart from the %s line', (name, railMode) => {
    const lines = timetable.lines.filter(({ shortName }) => shortName === name);

    expect(lines.map(({ mode }) => mode)).toEqual([railMode, 'bus']);
  });

  it('gives the directions of every line distinct labels', () => {
    const ambiguousLines = timetable.lines.filter(({ id, directions }) => {
      const labels = directions.map((key) => JSON.stringify(index.getDirectionLabel(id, key)));
      return new Set(labels).size < labels.length;
    });

    expect(ambiguousLines).toEqual([]);
  });
});

describe('stations', () => {
  it('merges the three ids of Stadtmitte into one station with U2 and U6', () => {
    const stations = findStations('Stadtmitte');

    expect(stations).toHaveLength(1);
    expect(stations[0].lineIds).toEqual(
      expect.arrayContaining(['subway:U2', 'subway:U6', 'bus:200']),
    );
  });

  it('links Charlottenburg and Wilmersdorfer Str. as a walking transfer', () => {
    const [suburbanStation] = findStations('Charlottenburg');
    const [subwayStation] = findStations('Wilmersdorfer Str.');

    expect(suburbanStation.walkingTransfers.map(({ stationId }) => stationId)).toContain(
      subwayStation.id,
    );
  });

  it('groups stops without a parent by their national id', () => {
    const berlinIds = timetable.stations
      .map(({ id }) => id)
      .filter((id) => id.startsWith('de:11000:'));

    expect(berlinIds.filter((id) => id.split(':').length !== 3)).toEqual([]);
  });

  it('keeps same-name stations that are over a kilometer apart separate', () => {
    const [first, second] = findStations('Gehrenseestr.');

    expect(getDistanceMeters(first, second)).toBeGreaterThan(1000);
    expect(first.lineIds).not.toEqual(second.lineIds);
  });

  it('has no operator prefix or suffix in a name', () => {
    const pattern = /^[SU] |S\+U|\(Berlin|^Berlin,|Bhf|\[/;

    expect(timetable.stations.filter(({ name }) => pattern.test(name))).toEqual([]);
  });
});

it('uses only ids that can be part of a Firestore document id', () => {
  const ids = [
    ...timetable.stations.map(({ id }) => id),
    ...timetable.lines.flatMap(({ id, directions }) => [id, ...directions]),
  ];

  expect(ids.filter((id) => id.includes('/') || id.length >= 100)).toEqual([]);
});

it('carries the attribution, marked as modified, and the data date', () => {
  expect(timetable.metadata).toMatchObject({
    attribution: {
      publisher: 'VBB Verkehrsverbund Berlin-Brandenburg GmbH',
      license: 'CC BY 3.0',
      isModified: true,
    },
    dataDate: expect.stringMatching(/^2025-10/),
  });
});
