import { useFollowedReports } from './useFollowedReports';

export function useSavedAlertCount(): number {
  return useFollowedReports().length;
}
