import type { Timetable, TimetableDraft } from './model';
import { decodeTables } from './snapshot/decodeTables';
import { encodeDraft } from './snapshot/encodeTimetable';

/**
 * Adds the derived fields by way of the snapshot format, so the result is what the app decodes.
 * Throws a `RangeError` if `draft` refers to an unknown id.
 */
export function linkTimetable(draft: TimetableDraft): Timetable {
  return decodeTables(encodeDraft(draft));
}
