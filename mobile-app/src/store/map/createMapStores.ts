import type { CoreStores } from '../createCoreStores';
import type { StoreContext } from '../StoreContext';
import {
  createInspectionHistoryStore,
  type InspectionHistoryStore,
} from './createInspectionHistoryStore';
import { createLocationStore, type LocationStore } from './createLocationStore';
import { createMapCameraStore, type MapCameraStore } from './createMapCameraStore';
import { createSearchStore, type SearchStore } from './createSearchStore';

export interface MapStores {
  inspectionHistory: InspectionHistoryStore;
  location: LocationStore;
  mapCamera: MapCameraStore;
  search: SearchStore;
}

export async function createMapStores(context: StoreContext, core: CoreStores): Promise<MapStores> {
  return {
    inspectionHistory: createInspectionHistoryStore(context, core),
    location: createLocationStore(context, core),
    mapCamera: createMapCameraStore(context),
    search: await createSearchStore(context, core),
  };
}
