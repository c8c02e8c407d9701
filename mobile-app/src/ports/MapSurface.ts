import type { Bounds, Coordinates } from '@gleisfunk/timetable';
import type { ComponentType, ReactElement, Ref } from 'react';

export interface MapPolyline {
  id: string;
  points: readonly Coordinates[];
  color: string;
  width: number;
}

export interface MapMarker {
  id: string;
  position: Coordinates;
  /** The point of `view` that lies on `position`, as fractions of its width and height. */
  anchor: { x: number; y: number };
  /** The same placement in points: from `position` to the center of `view`. */
  centerOffset: { x: number; y: number };
  zIndex: number;
  accessibilityLabel: string;
  /** Changes whenever `view` looks different; a surface redraws a marker only then. */
  appearanceKey: string;
  view: ReactElement;
}

export interface MapSurfaceHandle {
  /** Moves the camera so that `bounds` fills the surface. */
  fitBounds(bounds: Bounds): void;
}

export interface MapSurfaceProps {
  ref?: Ref<MapSurfaceHandle>;
  initialBounds: Bounds;
  /** Drawn in array order. */
  polylines: readonly MapPolyline[];
  markers: readonly MapMarker[];
  /** Height covered by other views; the map's legal label stays above it. */
  bottomInset: number;
  /** Called with the visible bounds after the first layout and after each camera movement. */
  onViewportChange(bounds: Bounds): void;
  onMarkerPress(markerId: string): void;
}

/** Fills its parent with the base map, polylines and markers. It selects and styles none. */
export type MapSurface = ComponentType<MapSurfaceProps>;
