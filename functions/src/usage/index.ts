import { CALLABLES } from '@gleisfunk/domain';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import { createCallable } from '../shared/callable';
import { createHandlerContext } from '../shared/context';
import { deleteOldUsageTotals } from './deleteOldUsageTotals';
import { recordUsageBatch } from './recordUsageBatch';

export function createUsageFunctions(): Record<string, object> {
  return {
    recordUsageBatch: createCallable('rider', CALLABLES.recordUsageBatch.request, recordUsageBatch),
    deleteOldUsageTotals: onSchedule('every 24 hours', () =>
      deleteOldUsageTotals(createHandlerContext()),
    ),
  };
}
