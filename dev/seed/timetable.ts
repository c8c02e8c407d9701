import { createTimetableIndex, decodeTimetable } from '@gleisfunk/timetable';
import snapshot from '@gleisfunk/timetable/data/berlin.json';

export const timetableIndex = createTimetableIndex(decodeTimetable(snapshot));

export const CITY_TIME_ZONE = timetableIndex.timetable.metadata.timeZone;
