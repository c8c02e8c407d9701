import {
  createMarkerSelector,
  getCenter,
  getMetersPerPoint,
  type LocatedReport,
  type SelectedMarker,
} from '@gleisfunk/domain';
import type { Bounds, Coordinates } from '@gleisfunk/timetable';
import { useCallback, useMemo, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import type { MapSurfaceHandle } from '../../ports';
import { useTimetable } from '../../store/hooks';
import { playHaptic, useAppTheme } from '../../theme';
import { MapSurfaceSlot } from './MapSurfaceSlot';
import { createMapMarker } from './markers/createMapMarker';
import { useRoutePolylines } from './useRoutePolylines';

interface NetworkMapProps {
  ref: Ref<MapSurfaceHandle>;
  initialBounds: Bounds;
  reports: readonly LocatedReport[];
  bottomInset: number;
  onMarkerPress(marker: SelectedMarker): void;
  /** Must keep its identity between renders. */
  onCenterChange(center: Coordinates): void;
}

/** Fills its parent with the lines, stations and report badges that suit the current viewport. */
export function NetworkMap({
  reports,
  onMarkerPress,
  onCenterChange,
  ...surfaceProps
}: NetworkMapProps): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useAppTheme();
  const index = useTimetable();
  const windowSize = useWindowDimensions();
  const [{ width, height }, setSize] = useState<{ width: number; height: number }>(windowSize);
  const [bounds, setBounds] = useState<Bounds | null>(null);

  const selectMarkers = useMemo(() => createMarkerSelector(index), [index]);
  const selectedMarkers = useMemo(
    () => (bounds ? selectMarkers({ bounds, width, height }, reports) : []),
    [bounds, height, reports, selectMarkers, width],
  );
  const markers = useMemo(
    () => selectedMarkers.map((marker) => createMapMarker(marker, isDark, t)),
    [isDark, selectedMarkers, t],
  );
  const polylines = useRoutePolylines(
    getMetersPerPoint({ bounds: bounds ?? surfaceProps.initialBounds, width, height }),
  );

  const handleViewportChange = useCallback(
    (visibleBounds: Bounds) => {
      // Bounds that span the antimeridian or have no area have no scale.
      if (visibleBounds.west < visibleBounds.east && visibleBounds.south < visibleBounds.north) {
        setBounds(visibleBounds);
        onCenterChange(getCenter(visibleBounds));
      }
    },
    [onCenterChange],
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is not shown can have no size.
    if (layout.width > 0 && layout.height > 0) {
      setSize(layout);
    }
  }

  function handleMarkerPress(markerId: string): void {
    const marker = selectedMarkers.find(({ id }) => id === markerId);
    if (marker) {
      playHaptic('selection');
      onMarkerPress(marker);
    }
  }

  return (
    <View testID="network-map" style={styles.map} onLayout={handleLayout}>
      <MapSurfaceSlot
        {...surfaceProps}
        polylines={polylines}
        markers={markers}
        onViewportChange={handleViewportChange}
        onMarkerPress={handleMarkerPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
