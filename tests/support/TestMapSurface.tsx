import type { MapSurfaceProps } from '@gleisfunk/mobile-app/src/ports';
import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

const TEST_ID = 'map-surface';

/**
 * Renders each marker as a button with its accessibility label and the test id `marker-<id>`.
 * `fireEvent(screen.getByTestId('map-surface'), 'cameraMove', bounds)` moves the camera, and that
 * element's `bounds` prop holds its position.
 */
export function TestMapSurface(props: MapSurfaceProps): ReactElement {
  const { ref, initialBounds, markers, onMarkerPress, onViewportChange } = props;
  const [bounds, setBounds] = useState(initialBounds);
  const reportViewport = useEffectEvent(onViewportChange);

  useImperativeHandle(ref, () => ({ fitBounds: setBounds }), []);
  useEffect(() => reportViewport(bounds), [bounds]);

  const cameraProps = { bounds, onCameraMove: setBounds };
  return (
    <View testID={TEST_ID} {...cameraProps}>
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          testID={`marker-${marker.id}`}
          role="button"
          aria-label={marker.accessibilityLabel}
          onPress={() => onMarkerPress(marker.id)}
        >
          {marker.view}
        </Pressable>
      ))}
    </View>
  );
}
