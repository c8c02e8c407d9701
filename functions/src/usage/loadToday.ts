import { getCityTime } from '@gleisfunk/domain';

import type { HandlerContext } from '../shared/context';
import { loadTimeZone } from '../shared/timetable';

/** Returns the city's calendar day, `YYYY-MM-DD`. */
export async function loadToday(context: HandlerContext): Promise<string> {
  return getCityTime(context.now, await loadTimeZone(context)).date;
}
