import type { LocatedReport } from '@gleisfunk/domain';
import { useMemo } from 'react';

import { isReportForTarget } from '../../store/account/savedItems';
import { useAppStore } from '../../store/hooks';

/** Returns the active reports at followed stations and on followed lines, each once. */
export function useFollowedReports(): LocatedReport[] {
  const reports = useAppStore('reports', (state) => state.reports);
  const follows = useAppStore('follows', (state) => state.follows);
  return useMemo(
    () => reports.filter((report) => follows.some((follow) => isReportForTarget(report, follow))),
    [reports, follows],
  );
}
