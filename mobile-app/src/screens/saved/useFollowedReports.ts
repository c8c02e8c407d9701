import type { LocatedReport } from '@gleisfunk/domain';

import { useFilteredReports } from '../../components/report/useFilteredReports';
import { useFollowPredicate } from '../../components/report/useFollowPredicate';

/** Returns the active reports at followed stations and on followed lines, each once. */
export function useFollowedReports(): LocatedReport[] {
  return useFilteredReports(useFollowPredicate());
}
