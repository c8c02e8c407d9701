import { useAppStore } from '../../store/hooks';

/** While this is `true`, an empty list shows a skeleton instead of "No reports". */
export function useFeedLoading(): boolean {
  return useAppStore('feed', (state) => state.status === 'connecting');
}
