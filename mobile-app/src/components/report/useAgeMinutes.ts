import { getAgeMinutes, type Report } from '@gleisfunk/domain';

import { useAppStore } from '../../store/hooks';

/** Re-renders once a minute, not on every clock tick. */
export function useAgeMinutes(report: Pick<Report, 'createdAt'>): number {
  return useAppStore('clock', (state) => getAgeMinutes(report, state.now));
}
