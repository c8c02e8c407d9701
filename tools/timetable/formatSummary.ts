import { groupByKey } from '@gleisfunk/timetable';

import type { BuildResult } from './builder/buildTimetable';

export function formatCount(count: number): string {
  return count.toLocaleString('en');
}

/** Returns the counts of the timetable and of what it leaves out, one per line. */
export function formatSummary({ timetable, omissions }: BuildResult): string {
  const { metadata, stations, platforms, lines, stopSequences } = timetable;
  const modeCounts = [...groupByKey(lines, ({ mode }) => mode)].map(
    ([mode, modeLines]) => `${formatCount(modeLines.length)} ${mode}`,
  );
  const omissionRows = Object.entries(omissions)
    .filter(([, count]) => count > 0)
    .map(([description, count]) => `  ${description}: ${formatCount(count)}`);

  return [
    `${metadata.cityName}, data date ${metadata.dataDate}`,
    `  stations: ${formatCount(stations.length)}`,
    `  platforms: ${formatCount(platforms.length)}`,
    `  lines: ${formatCount(lines.length)} (${modeCounts.join(', ')})`,
    `  directions: ${formatCount(stopSequences.length)}`,
    ...(omissionRows.length > 0 ? ['Left out', ...omissionRows] : []),
  ].join('\n');
}
