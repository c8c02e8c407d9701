import { RELEVANCE, rankReports, type LocatedReport } from '@gleisfunk/domain';
import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';

import { useAppStore } from '../../store/hooks';
import { useFollowPredicate } from './useFollowPredicate';

/** Sorts `reports` by score. The result keeps its identity while the order is unchanged. */
export function useRankedReports(reports: readonly LocatedReport[]): LocatedReport[] {
  const tripMatches = useAppStore('trip', (state) => state.matchesByReportId);
  const isFollowed = useFollowPredicate();

  const rankAtTime = useMemo(() => {
    function getRelevance(report: LocatedReport): number {
      if (tripMatches.has(report.id)) {
        return RELEVANCE.trip;
      }
      return isFollowed(report) ? RELEVANCE.followed : RELEVANCE.default;
    }
    return createRanking(reports, getRelevance);
  }, [reports, tripMatches, isFollowed]);

  return useAppStore(
    'clock',
    useShallow(({ now }) => rankAtTime(now)),
  );
}

/** React calls a selector several times per update, so the last result is cached. */
function createRanking(
  reports: readonly LocatedReport[],
  getRelevance: (report: LocatedReport) => number,
): (now: number) => LocatedReport[] {
  let cache: { now: number; rankedReports: LocatedReport[] } | undefined;
  return (now) => {
    if (cache?.now !== now) {
      cache = { now, rankedReports: rankReports(reports, getRelevance, now) };
    }
    return cache.rankedReports;
  };
}
