import { getPaths } from '../testing/buildTestTimetable';
import { BASE_FEED, joinRows, writeFeedDirectory } from '../testing/testFeed';
import { importGtfs } from './importGtfs';

const STOPS_HEADER = 'stop_id,stop_name,stop_lat,stop_lon,parent_station';

const importFeed = async (overrides) => importGtfs(await writeFeedDirectory(overrides));
const importStops = (...rows) => importFeed({ 'stops.txt': joinRows(STOPS_HEADER, ...rows) });

it('leaves out a stop at 0, 0 and counts it', async () => {
  const { timetable, omissions } = await importStops('A,A,50,10', 'B,B,0,0', 'C,C,50.02,10');

  expect(getPaths(timetable)).toEqual(['A C']);
  expect(omissions['stop times at stops with the position 0, 0']).toBe(1);
});

it('gives a parent at 0, 0 the position of its stops', async () => {
  const { timetable } = await importStops('A,A,50,10', 'B,B,50.01,10,P', 'C,C,50.02,10', 'P,P,0,0');

  expect(timetable.stations.find(({ id }) => id === 'P')).toMatchObject({ lat: 50.01, lon: 10 });
});

it('keeps distant stops apart whose parent_station is "NULL"', async () => {
  const { timetable } = await importStops('A,A,50,10,NULL', 'B,B,50.1,10,NULL', 'C,C,50.2,10,NULL');

  expect(getPaths(timetable)).toEqual(['A B C']);
});

it('takes no data date from a service without trips', async () => {
  const calendar = `${BASE_FEED['calendar.txt']}unused,1,1,1,1,1,1,1,19700101,20991231`;

  const { timetable } = await importFeed({ 'calendar.txt': calendar });

  expect(timetable.metadata.dataDate).toBe('2026-01-05');
});

it('drops a publisher URL that the app cannot open', async () => {
  const agency = BASE_FEED['agency.txt'].replace('https://transit.example', 'n/a');

  const { timetable } = await importFeed({ 'agency.txt': agency });

  expect(timetable.metadata.attribution.publisherUrl).toBeNull();
});
