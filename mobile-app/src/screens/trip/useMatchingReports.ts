import type { LocatedReport } from '@gleisfunk/domain';

import { useFilteredReports } from '../../components/report/useFilteredReports';
import { useRankedReports } from '../../components/report/useRankedReports';
import { useAppStore } from '../../store/hooks';

/** Returns the reports that match the trip, ranked by score. */
export function useMatchingReports(): LocatedReport[] {
  const matchesByReportId = useAppStore('trip', (state) => state.matchesByReportId);
  return useRankedReports(useFilteredReports(({ id }) => matchesByReportId.has(id)));
}
