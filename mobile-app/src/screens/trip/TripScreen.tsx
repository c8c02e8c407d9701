import type { ReactElement } from 'react';

import { useAppStore } from '../../store/hooks';
import { ActiveTrip } from './active/ActiveTrip';
import { TripHome } from './idle/TripHome';

export function TripScreen(): ReactElement {
  const trip = useAppStore('trip', (state) => state.trip);
  return trip === null ? <TripHome /> : <ActiveTrip key={trip.startedAt} trip={trip} />;
}
