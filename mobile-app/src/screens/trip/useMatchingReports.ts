import type { LocatedReport } from '@gleisfunk/domain';
import { useMemo } from 'react';

import { useRankedReports } from '../../components/report/useRankedReports';
import { useAppStore } from '../../store/hooks';

/** Returns the reports that match the trip, ranked by score. */
export function useMatchingReports(): LocatedReport[] {
  const reports = useAppStore('reports', (state) => state.reports);
  const matchesByReportId = useAppStore('trip', (state) => state.matchesByReportId);
  return useRankedReports(
    useMemo(
      () => reports.filter(({ id }) => matchesByReportId.has(id)),
      [reports, matchesByReportId],
    ),
  );
}
