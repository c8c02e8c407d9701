import { memo, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { MapMarker } from '../../ports';

/** Long enough for the view's layout, text and icon font to be drawn. */
const VIEW_TRACKING_DURATION_MS = 500;

interface NativeMapMarkerProps {
  marker: MapMarker;
  onPress(markerId: string): void;
}

/**
 * Android draws a marker as a bitmap of its view, and redraws it continuously while
 * `tracksViewChanges` is on. Tracking therefore ends shortly after mounting, and the parent mounts
 * a new instance for a new `appearanceKey`.
 */
export const NativeMapMarker = memo(
  function NativeMapMarker({ marker, onPress }: NativeMapMarkerProps): ReactElement {
    const { id, position, anchor, centerOffset, zIndex, accessibilityLabel, view } = marker;
    const [tracksViewChanges, setTracksViewChanges] = useState(true);

    useEffect(() => {
      const timer = setTimeout(() => setTracksViewChanges(false), VIEW_TRACKING_DURATION_MS);
      return () => clearTimeout(timer);
    }, []);

    return (
      <Marker
        identifier={id}
        coordinate={{ latitude: position.lat, longitude: position.lon }}
        // Google Maps reads `anchor`, Apple Maps reads `centerOffset`.
        anchor={anchor}
        centerOffset={centerOffset}
        zIndex={zIndex}
        tracksViewChanges={tracksViewChanges}
        onPress={() => onPress(id)}
      >
        {/* Android sizes the bitmap by the first native child, so this one must not be flattened. */}
        <View collapsable={false} accessible role="button" aria-label={accessibilityLabel}>
          {view}
        </View>
      </Marker>
    );
  },
  (previous, next) =>
    previous.onPress === next.onPress &&
    previous.marker.position.lat === next.marker.position.lat &&
    previous.marker.position.lon === next.marker.position.lon,
);
