import type { ReactElement } from 'react';

import { useAppStore } from '../../store/hooks';
import { ActiveTrip } from './active/ActiveTrip';
import { TripHome } from './idle/TripHome';

export function TripScreen(): ReactElement {
  const trip = useAppStore('trip', (state) => state.trip);
  if (trip === null) {
    return <TripHome />;
  }
  // The key resets the scroll position and open sheets for each new leg.
  const { line, direction } = trip.leg;
  return <ActiveTrip key={`${trip.startedAt} ${line.id} ${direction}`} trip={trip} />;
}
