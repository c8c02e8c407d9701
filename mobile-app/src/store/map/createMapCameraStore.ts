import { roundPoint } from '@gleisfunk/domain';
import type { Coordinates } from '@gleisfunk/timetable';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoreContext } from '../StoreContext';

interface MapCameraState {
  /**
   * The center of the Map tab's camera, so that the point picker starts there. It is rounded and not
   * persisted, because after "Locate me" it is the rider's position.
   */
  center: Coordinates | null;
  setCameraCenter(center: Coordinates): void;
}

export type MapCameraStore = StoreApi<MapCameraState>;

export function createMapCameraStore(context: StoreContext): MapCameraStore {
  const store = createStore<MapCameraState>((set) => ({
    center: null,
    setCameraCenter: (center) => set({ center: roundPoint(center) }),
  }));
  context.addDataEraser(() => store.setState({ center: null }));
  return store;
}
