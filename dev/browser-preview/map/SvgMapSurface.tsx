import type { MapMarker, MapSurfaceProps } from '@gleisfunk/mobile-app/src/ports';
import { useTimetable } from '@gleisfunk/mobile-app/src/store/hooks';
import { useAppTheme } from '@gleisfunk/mobile-app/src/theme';
import type { ZoomTransform } from 'd3-zoom';
import { memo, useMemo, useState, type CSSProperties, type ReactElement } from 'react';

import { createLinePath, createStreetPath } from './paths';
import { projectCoordinates } from './projection';
import { useCamera } from './useCamera';

/** The scale at which a phone shows about 4 km from side to side. */
const REFERENCE_SCALE = 0.06;
const REFERENCE_STREET_WIDTH = 3;
const MAX_STREET_WIDTH = 7;

/** The browser's stand-in for the native map: drag to pan, scroll or pinch to zoom. */
export function SvgMapSurface(props: MapSurfaceProps): ReactElement {
  const { colors } = useAppTheme();
  const [element, setElement] = useState<HTMLDivElement | null>(null);
  const transform = useCamera(element, props);

  return (
    <div
      ref={setElement}
      data-testid="map-surface"
      style={{ ...styles.map, background: colors.mapLand }}
    >
      {transform && <LineLayer polylines={props.polylines} transform={transform} />}
      {transform &&
        props.markers.map((marker) => (
          <button
            key={marker.id}
            data-testid={`marker-${marker.id}`}
            aria-label={marker.accessibilityLabel}
            style={getMarkerStyle(marker, transform)}
            onClick={() => props.onMarkerPress(marker.id)}
          >
            <MarkerView marker={marker} />
          </button>
        ))}
    </div>
  );
}

interface LineLayerProps extends Pick<MapSurfaceProps, 'polylines'> {
  transform: ZoomTransform;
}

function LineLayer({ polylines, transform }: LineLayerProps): ReactElement {
  const { colors } = useAppTheme();
  const index = useTimetable();
  const origin = useMemo(() => projectCoordinates(index.timetable.metadata.center), [index]);
  const streetPath = useMemo(() => createStreetPath(index, origin), [index, origin]);
  const lines = useMemo(
    () => polylines.map((line) => ({ ...line, path: createLinePath(line.points, origin) })),
    [polylines, origin],
  );
  const streetWidth = Math.min(
    REFERENCE_STREET_WIDTH * Math.sqrt(transform.k / REFERENCE_SCALE),
    MAX_STREET_WIDTH,
  );

  return (
    <svg aria-hidden style={styles.lines} fill="none" strokeLinecap="round" strokeLinejoin="round">
      <g transform={transform.translate(...origin).toString()}>
        <path d={streetPath} stroke={colors.mapStreet} strokeWidth={streetWidth / transform.k} />
        {lines.map(({ id, path, color, width }) => (
          <path key={id} d={path} stroke={color} strokeWidth={width / transform.k} />
        ))}
      </g>
    </svg>
  );
}

/** Redraws only for a new `appearanceKey`, as the native surface does. */
const MarkerView = memo(
  function MarkerView({ marker }: { marker: MapMarker }): ReactElement {
    return marker.view;
  },
  (previous, next) => previous.marker.appearanceKey === next.marker.appearanceKey,
);

function getMarkerStyle(
  { position, anchor, zIndex }: MapMarker,
  transform: ZoomTransform,
): CSSProperties {
  const [left, top] = transform.apply(projectCoordinates(position));
  return {
    ...styles.marker,
    left,
    top,
    zIndex,
    translate: `${-100 * anchor.x}% ${-100 * anchor.y}%`,
  };
}

const styles = {
  map: { position: 'absolute', inset: 0, overflow: 'clip', isolation: 'isolate', cursor: 'grab' },
  lines: { position: 'absolute', width: '100%', height: '100%' },
  marker: {
    position: 'absolute',
    display: 'flex',
    width: 'max-content',
    padding: 0,
    border: 0,
    background: 'none',
    cursor: 'pointer',
  },
} satisfies Record<string, CSSProperties>;
