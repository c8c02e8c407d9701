import { encodeTimetable } from '@gleisfunk/timetable';

import type { BuildResult } from './builder/buildTimetable';
import { formatCount, formatSummary } from './formatSummary';
import { writeJsonFile } from './jsonFile';

/** Writes the snapshot to `path` and prints the summary. */
export async function writeSnapshot(path: string, result: BuildResult): Promise<void> {
  const byteCount = await writeJsonFile(path, encodeTimetable(result.timetable));
  console.log(formatSummary(result));
  console.log(`Wrote ${path} (${formatCount(byteCount)} bytes)`);
}
