import { COLLECTIONS, getLastExpiredUsageDay } from '@gleisfunk/domain';

import type { HandlerContext } from '../shared/context';
import { deleteQueryResults } from '../shared/paging';
import { loadToday } from './loadToday';

export async function deleteOldUsageTotals(context: HandlerContext): Promise<void> {
  const lastExpiredDay = getLastExpiredUsageDay(await loadToday(context));
  await deleteQueryResults(
    context.firestore.collection(COLLECTIONS.usageTotals).where('day', '<=', lastExpiredDay),
  );
}
