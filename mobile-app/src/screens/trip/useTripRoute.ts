import { findStopCoordinates, type TripLine } from '@gleisfunk/domain';
import type { Coordinates } from '@gleisfunk/timetable';
import { useMemo } from 'react';

import { useAppStore, useTimetable } from '../../store/hooks';

/** Returns the active leg from boarding to exit. The result is stable while the leg is. */
export function useTripRoute(): { line: TripLine; points: Coordinates[] } | null {
  const leg = useAppStore('trip', (state) => state.trip?.leg);
  const timetable = useTimetable();
  return useMemo(() => {
    if (leg === undefined) {
      return null;
    }
    const stops = leg.stops.slice(leg.boardingIndex, leg.exitIndex + 1);
    const points = stops.flatMap((stop) => findStopCoordinates(stop, timetable) ?? []);
    return { line: leg.line, points };
  }, [leg, timetable]);
}
