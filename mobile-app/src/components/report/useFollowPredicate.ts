import type { LocatedReport } from '@gleisfunk/domain';
import { useCallback } from 'react';

import { useAppStore } from '../../store/hooks';

/** Returns a function that tests whether the rider follows a report's station or line. */
export function useFollowPredicate(): (report: LocatedReport) => boolean {
  const followedLineIds = useAppStore('follows', (state) => state.followedLineIds);
  const followedStationIds = useAppStore('follows', (state) => state.followedStationIds);
  return useCallback(
    ({ lineId, resolvedStationId }) =>
      (lineId !== null && followedLineIds.has(lineId)) ||
      (resolvedStationId !== null && followedStationIds.has(resolvedStationId)),
    [followedLineIds, followedStationIds],
  );
}
