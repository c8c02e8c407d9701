import { relative } from 'node:path';

import { encodeTimetable } from '@gleisfunk/timetable';
import { Command } from 'commander';

import { formatCount, formatSummary } from './formatSummary';
import { writeJsonFile } from './jsonFile';
import { runCommand } from './runCommand';
import { buildBerlinTimetable, BUNDLED_SNAPSHOT_PATH } from './vbb/buildBerlinTimetable';

runCommand(
  new Command('npm run timetable:build --')
    .description('Rebuilds the bundled Berlin snapshot from the pinned VBB packages.')
    .action(async () => {
      const result = await buildBerlinTimetable();
      const byteCount = await writeJsonFile(
        BUNDLED_SNAPSHOT_PATH,
        encodeTimetable(result.timetable),
      );
      console.log(formatSummary(result));
      console.log(
        `Wrote ${relative('.', BUNDLED_SNAPSHOT_PATH)} (${formatCount(byteCount)} bytes)`,
      );
    }),
);
