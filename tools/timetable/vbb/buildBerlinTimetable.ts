import { join } from 'node:path';

import { buildTimetable, type BuildResult } from '../builder/buildTimetable';
import { readCityConfig } from '../cityConfig';
import { readVbbNetwork } from './readVbbNetwork';

const CITY_CONFIG_PATH = join(__dirname, '../cities/berlin.json');

export const BUNDLED_SNAPSHOT_PATH = join(__dirname, '../../../libs/timetable/data/berlin.json');

export async function buildBerlinTimetable(): Promise<BuildResult> {
  return buildTimetable(await readVbbNetwork(), await readCityConfig(CITY_CONFIG_PATH));
}
