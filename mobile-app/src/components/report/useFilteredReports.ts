import type { LocatedReport } from '@gleisfunk/domain';
import { useShallow } from 'zustand/shallow';

import { useAppStore } from '../../store/hooks';

/** Returns the active reports that satisfy `predicate`. Other reports cause no re-render. */
export function useFilteredReports(predicate: (report: LocatedReport) => boolean): LocatedReport[] {
  return useAppStore(
    'reports',
    useShallow((state) => state.reports.filter(predicate)),
  );
}
