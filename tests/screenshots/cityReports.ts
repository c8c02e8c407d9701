import { STATIONS, U8_SOUTHBOUND } from '@gleisfunk/dev/seed/berlin';
import { seedReports, type ReportSeed } from '@gleisfunk/dev/seed/reports';

import type { TestProject } from '../support/projects';

const { alexanderplatz, hauptbahnhof, hermannplatz, jannowitzbruecke, kottbusserTor } = STATIONS;
const { heinrichHeineStrasse, olympiastadion, stadtmitte, warschauerStrasse } = STATIONS;
const HOENOW = 'de:11000:900175010';
const TEMPELHOFER_FELD = { pointLat: 52.474, pointLon: 13.403 };

const REPORTS: ReportSeed[] = [
  {
    type: 'disruption',
    stationId: alexanderplatz,
    lineId: 'subway:U5',
    direction: HOENOW,
    ageMinutes: 4,
    confirmCount: 6,
  },
  {
    type: 'inspection',
    stationId: alexanderplatz,
    lineId: 'suburban:S7',
    ageMinutes: 7,
    confirmCount: 2,
    authorEmoji: '🐙',
  },
  { type: 'crowding', pointLat: 52.522, pointLon: 13.411, ageMinutes: 13, authorEmoji: '🌵' },
  {
    type: 'delay',
    stationId: heinrichHeineStrasse,
    ...U8_SOUTHBOUND,
    delayMin: 8,
    ageMinutes: 2,
    confirmCount: 2,
  },
  {
    type: 'delay',
    stationId: kottbusserTor,
    lineId: 'subway:U1',
    delayMin: 5,
    ageMinutes: 5,
    confirmCount: 3,
  },
  { type: 'crowding', stationId: kottbusserTor, lineId: 'subway:U8', ageMinutes: 9 },
  {
    type: 'inspection',
    stationId: stadtmitte,
    lineId: 'subway:U6',
    ageMinutes: 3,
    confirmCount: 1,
  },
  { type: 'crowding', stationId: hauptbahnhof, ageMinutes: 6, confirmCount: 1 },
  {
    type: 'delay',
    stationId: jannowitzbruecke,
    lineId: 'suburban:S5',
    delayMin: 10,
    ageMinutes: 11,
  },
  { type: 'inspection', stationId: hermannplatz, lineId: 'subway:U7', ageMinutes: 8 },
  { type: 'disruption', stationId: warschauerStrasse, lineId: 'tram:M10', ageMinutes: 15 },
  { type: 'crowding', stationId: olympiastadion, ageMinutes: 10 },
  { type: 'disruption', ...TEMPELHOFER_FELD, ageMinutes: 12 },
  { type: 'delay', ...TEMPELHOFER_FELD, delayMin: 15, ageMinutes: 14 },
];

/** Seeds 14 reports across the city, three of them at Alexanderplatz. */
export function seedCityReports({ firestore }: TestProject): Promise<unknown> {
  return seedReports(firestore, REPORTS);
}
