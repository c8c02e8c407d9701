import { createContext, useContext } from 'react';

import type { MapSurface } from './ports';

export const MapSurfaceContext = createContext<MapSurface | null>(null);

/** Returns the map component that the entry point handed in. */
export function useMapSurface(): MapSurface {
  const surface = useContext(MapSurfaceContext);
  if (surface === null) {
    throw new Error('useMapSurface requires a MapSurfaceContext provider');
  }
  return surface;
}
