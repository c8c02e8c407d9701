import { getTripProgress, type Trip, type TripProgress } from '@gleisfunk/domain';
import { useShallow } from 'zustand/shallow';

import { useAppStore } from '../../store/hooks';

export type DisplayedStop = Pick<TripProgress, 'stopIndex' | 'isEstimated'>;

/** Re-renders when the displayed stop changes, not on every clock tick. */
export function useDisplayedStop(trip: Trip): DisplayedStop {
  return useAppStore(
    'clock',
    useShallow(({ now }) => {
      const { stopIndex, isEstimated } = getTripProgress(trip, now);
      return { stopIndex, isEstimated };
    }),
  );
}
