import { encodeTimetable, type Timetable, type TimetableManifest } from '@gleisfunk/timetable';

import { publishTimetable } from '../../tools/timetable/publishing/publishTimetable';
import type { TestProject } from './projects';
import type { RiderOptions } from './rider';

/** Returns the options of a rider whose app ships with `timetable` instead of Berlin's. */
export function bundleTimetable(timetable: Timetable): RiderOptions {
  return { dependencies: { bundledTimetableSnapshot: encodeTimetable(timetable) } };
}

export function forcePublish(
  project: TestProject,
  timetable: Timetable,
): Promise<TimetableManifest> {
  return publishTimetable(project.firestore, timetable, {
    bundledTimetable: timetable,
    force: true,
    log: () => {},
  });
}
