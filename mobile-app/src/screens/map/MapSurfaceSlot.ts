import { createElement, type ReactElement } from 'react';

import { useMapSurface } from '../../MapSurfaceContext';
import type { MapSurfaceProps } from '../../ports';

/** Renders the surface that the entry point handed in. */
export function MapSurfaceSlot(props: MapSurfaceProps): ReactElement {
  return createElement(useMapSurface(), props);
}
