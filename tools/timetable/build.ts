import { Command } from 'commander';

import { runCommand } from '../shared/runCommand';
import { buildBerlinTimetable, BUNDLED_SNAPSHOT_PATH } from './vbb/buildBerlinTimetable';
import { writeSnapshot } from './writeSnapshot';

runCommand(
  new Command('npm run timetable:build --')
    .description('Rebuilds the bundled Berlin snapshot from the pinned VBB packages.')
    .action(async () => writeSnapshot(BUNDLED_SNAPSHOT_PATH, await buildBerlinTimetable())),
);
