import { isNearNetwork } from '@gleisfunk/domain';
import type { Coordinates } from '@gleisfunk/timetable';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionStatus } from '../../ports';
import { logError } from '../../services/logError';
import { withTimeout } from '../../services/withTimeout';
import type { CoreStores } from '../createCoreStores';
import type { StoreContext } from '../StoreContext';
import { trackPermissionAnswer } from '../usage/trackPermissionAnswer';

const FIX_TIMEOUT_MS = 15_000;

export type LocationFailure = 'denied' | 'blocked' | 'unavailable' | 'outsideNetwork';
type PositionResult = { position: Coordinates } | { failure: LocationFailure };

interface LocationState {
  /** Asks for the permission if necessary. The position is returned and kept nowhere. */
  requestPosition(): Promise<PositionResult>;
}

export type LocationStore = StoreApi<LocationState>;

export function createLocationStore(
  { locationProvider }: Pick<StoreContext, 'locationProvider'>,
  { timetable, usage }: Pick<CoreStores, 'timetable' | 'usage'>,
): LocationStore {
  async function obtainPermission(): Promise<PermissionStatus> {
    const currentStatus = await locationProvider.getPermission();
    if (currentStatus === 'granted' || currentStatus === 'blocked') {
      return currentStatus;
    }
    const status = await locationProvider.requestPermission();
    trackPermissionAnswer(usage, 'location', status);
    return status;
  }

  async function requestPosition(): Promise<PositionResult> {
    try {
      const permission = await obtainPermission();
      if (permission !== 'granted') {
        return { failure: permission === 'blocked' ? 'blocked' : 'denied' };
      }
      const { lat, lon } = await withTimeout(locationProvider.getCurrentFix(), FIX_TIMEOUT_MS);
      const position = { lat, lon };
      return isNearNetwork(position, timetable.getState().index)
        ? { position }
        : { failure: 'outsideNetwork' };
    } catch (error) {
      logError('Reading the current position', error);
      return { failure: 'unavailable' };
    }
  }

  return createStore<LocationState>(() => ({ requestPosition }));
}
