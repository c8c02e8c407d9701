import { RELEVANCE, rankReports, type LocatedReport } from '@gleisfunk/domain';
import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';

import { useAppStore } from '../../store/hooks';

/** Sorts `reports` by score. The result keeps its identity while the order is unchanged. */
export function useRankedReports(reports: readonly LocatedReport[]): LocatedReport[] {
  const tripMatches = useAppStore('trip', (state) => state.matchesByReportId);
  const followedLineIds = useAppStore('follows', (state) => state.followedLineIds);
  const followedStationIds = useAppStore('follows', (state) => state.followedStationIds);

  const rankAtTick = useMemo(() => {
    function getRelevance({ id, lineId, resolvedStationId }: LocatedReport): number {
      if (tripMatches.has(id)) {
        return RELEVANCE.trip;
      }
      const isFollowed =
        (lineId !== null && followedLineIds.has(lineId)) ||
        (resolvedStationId !== null && followedStationIds.has(resolvedStationId));
      return isFollowed ? RELEVANCE.followed : RELEVANCE.default;
    }
    return ({ now }: { now: number }) => rankReports(reports, getRelevance, now);
  }, [reports, tripMatches, followedLineIds, followedStationIds]);

  return useAppStore('clock', useShallow(rankAtTick));
}
