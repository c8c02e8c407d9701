import { getPaths } from '../testing/buildTestTimetable';
import {
  BASE_FEED,
  joinRows,
  STOP_TIMES_HEADER,
  writeFeedDirectory,
  writeFeedZip,
} from '../testing/testFeed';
import { importGtfs } from './importGtfs';

const importFeed = async (overrides = {}) => importGtfs(await writeFeedDirectory(overrides));
const importTimetable = async (overrides = {}) => (await importFeed(overrides)).timetable;
const importStopTimes = (...rows) =>
  importTimetable({ 'stop_times.txt': joinRows(STOP_TIMES_HEADER, ...rows) });

describe('containers', () => {
  it.each(['', 'export/'])('reads a zip with the prefix "%s" like a directory', async (prefix) => {
    expect(await importGtfs(await writeFeedZip(prefix))).toEqual(await importFeed());
  });

  it('reports progress up to the total size', async () => {
    const onProgress = jest.fn();
    await importGtfs(await writeFeedZip(''), { onProgress });

    const totalBytes = Buffer.byteLength(Object.values(BASE_FEED).join(''));
    expect(onProgress).toHaveBeenLastCalledWith({
      fileName: 'stop_times.txt',
      readBytes: totalBytes,
      totalBytes,
    });
  });
});

describe('files as spreadsheets save them', () => {
  it.each([
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
    ['mixed line endings', (text) => text.replace('\n', '\r\n')],
    [
      'quotes, a byte order mark and CRLF',
      (text) => `\uFEFF${text.replace(/[^,\n]+/g, '"$&"').replaceAll('\n', '\r\n')}`,
    ],
    ['padded cells', (text) => text.replace(/[^,\n]+/g, ' $& ')],
    ['blank rows', (text) => `\n${text.replaceAll('\n', '\n,,\n\n')}`],
    ['empty trailing columns', (text) => text.replaceAll('\n', ',,\n')],
    ['no final line break', (text) => text.trimEnd()],
    ['decomposed umlauts', (text) => text.normalize('NFD')],
  ])('gives the same result with %s', async (_description, convert) => {
    const files = Object.entries(BASE_FEED).map(([name, text]) => [name, convert(text)]);

    expect(await importFeed(Object.fromEntries(files))).toEqual(await importFeed());
  });
});

describe('metadata', () => {
  it('comes from the agency and the calendar', async () => {
    expect((await importTimetable()).metadata).toMatchObject({
      timeZone: 'Europe/Lisbon',
      attribution: {
        publisher: 'Harbor Transit',
        publisherUrl: 'https://transit.example',
        isModified: true,
      },
      bounds: { south: 50, north: 50.02, west: 10, east: 10 },
      dataDate: '2026-01-05',
    });
  });

  it('prefers feed_info.txt', async () => {
    const { metadata } = await importTimetable({
      'feed_info.txt': joinRows('feed_publisher_name,feed_start_date', 'Open Data Office,20260201'),
    });

    expect(metadata).toMatchObject({
      attribution: { publisher: 'Open Data Office' },
      dataDate: '2026-02-01',
    });
  });
});

describe('routes', () => {
  it.each([
    [0, 'tram'],
    [2, 'regional'],
    [3, 'bus'],
    [4, 'ferry'],
    [11, 'bus'],
    [106, 'regional'],
    [109, 'suburban'],
    [402, 'subway'],
    [702, 'bus'],
    [900, 'tram'],
    [1200, 'ferry'],
  ])('maps route_type %i to %s', async (type, mode) => {
    const { lines } = await importTimetable({
      'routes.txt': BASE_FEED['routes.txt'].replace(',1\n', `,${type}\n`),
    });

    expect(lines[0].mode).toBe(mode);
  });

  it('counts a route of an unsupported type as left out', async () => {
    const { omissions } = await importFeed({
      'routes.txt': `${BASE_FEED['routes.txt']}air,LH1,1100\n`,
    });

    expect(omissions['routes of the unsupported route_type 1100']).toBe(1);
  });

  it('reads the color, and the long name if there is no short one', async () => {
    const { lines } = await importTimetable({
      'routes.txt': joinRows(
        'route_id,route_long_name,route_type,route_color',
        'r,Harbor Line,1,007FFF',
      ),
    });

    expect(lines).toMatchObject([{ shortName: 'Harbor Line', color: '#007fff' }]);
  });
});

describe('stops', () => {
  const importStops = (...rows) =>
    importTimetable({
      'stops.txt': joinRows(
        'stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station,platform_code',
        'C,Campus,50.02,10',
        ...rows,
      ),
    });

  it('makes a stop a platform of its parent', async () => {
    const { stations, platforms } = await importStops(
      'A,Track 2,50,10,0,P,2',
      'P,Altona,50,10,1',
      'B,Börse,50.01,10',
    );

    expect(stations).toContainEqual(expect.objectContaining({ id: 'P', name: 'Altona' }));
    expect(platforms[0]).toMatchObject({ id: 'A', stationId: 'P', code: '2' });
  });

  it('groups stops whose parent has no row', async () => {
    expect(getPaths(await importStops('A,Altona,50,10,0,P', 'B,Altona ZOB,50.001,10,0,P'))).toEqual(
      ['P C'],
    );
  });

  it('ignores entrances and nodes, which need no name or position', async () => {
    const { stations } = await importStops(
      'A,Altona,50,10',
      'B,Börse,50.01,10',
      'E,Exit,50,10,2,A',
      'N,,,,3,A',
    );

    expect(stations.map(({ id }) => id)).toEqual(['A', 'B', 'C']);
  });

  it.each([
    [2, 1],
    [3, 0],
  ])('gives transfer_type %i over 560 m %i walking transfers', async (type, transferCount) => {
    const { stations } = await importTimetable({
      'stops.txt': BASE_FEED['stops.txt'].replace('50.01', '50.005'),
      'transfers.txt': joinRows(
        'from_stop_id,to_stop_id,transfer_type',
        `A,B,${type}`,
        'A,unknown,2',
      ),
    });

    expect(stations[0].walkingTransfers).toHaveLength(transferCount);
  });
});

describe('stop times', () => {
  it('sorts rows by stop_sequence as a number', async () => {
    expect(
      getPaths(await importStopTimes('t,,8:05:00,C,10', 't,,8:00:00,A,0', 't,,8:02:00,B,9')),
    ).toEqual(['A B C']);
  });

  it('reads times past 24:00', async () => {
    const { stopSequences } = await importStopTimes(
      't,23:59:00,23:59:00,A,1',
      't,24:01:30,24:01:30,B,2',
    );

    expect(stopSequences[0].runTimesSeconds).toEqual([150]);
  });

  it('interpolates blank times by distance', async () => {
    const { stopSequences } = await importStopTimes(
      't,8:00:00,8:00:00,A,1',
      't,,,B,2',
      't,8:06:00,8:06:00,D,3',
    );

    expect(stopSequences[0].runTimesSeconds).toEqual([120, 240]);
  });

  it('excludes the layovers at both ends from the run time', async () => {
    const { stopSequences } = await importStopTimes(
      't,7:50:00,8:00:00,A,1',
      't,8:02:00,8:15:00,B,2',
    );

    expect(stopSequences[0].runTimesSeconds).toEqual([120]);
  });

  it('reports a trip whose times decrease', async () => {
    const { omissions } = await importFeed({
      'stop_times.txt': joinRows(STOP_TIMES_HEADER, 't,23:59:00,,A,1', 't,00:01:00,,B,2'),
    });

    expect(omissions['run times of trips whose times decrease or are blank at either end']).toBe(1);
  });

  it('drops a stop that the trip only passes, and keeps one with drop-off only', async () => {
    const timetable = await importTimetable({
      'stop_times.txt': joinRows(
        `${STOP_TIMES_HEADER},pickup_type,drop_off_type`,
        't,8:00:00,,A,1',
        't,8:02:00,,B,2,1,1',
        't,8:05:00,,C,3,1,0',
      ),
    });

    expect(getPaths(timetable)).toEqual(['A C']);
  });
});
