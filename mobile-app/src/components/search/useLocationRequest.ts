import type { Coordinates } from '@gleisfunk/timetable';
import { useState } from 'react';

import { useStores } from '../../store/hooks';
import type { LocationFailure } from '../../store/map/createLocationStore';
import { playHaptic } from '../../theme';

export interface LocationRequest {
  isPending: boolean;
  failure: LocationFailure | null;
  start(): void;
  dismissFailure(): void;
}

/** Passes the position to `onPosition` and does not keep it. */
export function useLocationRequest(onPosition: (position: Coordinates) => void): LocationRequest {
  const { location } = useStores();
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<LocationFailure | null>(null);

  async function requestPosition(): Promise<void> {
    setIsPending(true);
    setFailure(null);
    const result = await location.getState().requestPosition();
    setIsPending(false);
    if ('failure' in result) {
      playHaptic('warning');
      setFailure(result.failure);
    } else {
      onPosition(result.position);
    }
  }

  return {
    isPending,
    failure,
    start: () => void requestPosition(),
    dismissFailure: () => setFailure(null),
  };
}
