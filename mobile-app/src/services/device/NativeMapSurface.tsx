import { getCenter } from '@gleisfunk/domain';
import type { Bounds } from '@gleisfunk/timetable';
import {
  memo,
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { Platform, StyleSheet, type LayoutRectangle } from 'react-native';
import MapView, { Polyline, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapPolyline, MapSurfaceProps } from '../../ports';
import { useAppTheme } from '../../theme';
import { runInBackground } from '../logError';
import { createGoogleMapStyle } from './createGoogleMapStyle';
import { NativeMapMarker } from './NativeMapMarker';

const CAMERA_ANIMATION_DURATION_MS = 400;

function getRegion(bounds: Bounds): Region {
  const { lat, lon } = getCenter(bounds);
  return {
    latitude: lat,
    longitude: lon,
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

/** Converts the view's corners, because the reported region leaves out `mapPadding`. */
async function getVisibleBounds(map: MapView, { width, height }: LayoutRectangle): Promise<Bounds> {
  const [topLeft, bottomRight] = await Promise.all([
    map.coordinateForPoint({ x: 0, y: 0 }),
    map.coordinateForPoint({ x: width, y: height }),
  ]);
  return {
    north: topLeft.latitude,
    west: topLeft.longitude,
    south: bottomRight.latitude,
    east: bottomRight.longitude,
  };
}

const NativePolyline = memo(function NativePolyline(props: {
  polyline: MapPolyline;
  zIndex: number;
}): ReactElement {
  const { points, color, width } = props.polyline;
  return (
    <Polyline
      coordinates={points.map(({ lat, lon }) => ({ latitude: lat, longitude: lon }))}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      zIndex={props.zIndex}
    />
  );
});

/** Apple Maps on iOS, Google Maps on Android. Neither is given the rider's location. */
export function NativeMapSurface(props: MapSurfaceProps): ReactElement {
  const { ref, initialBounds, polylines, markers, bottomInset, onViewportChange } = props;
  const theme = useAppTheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const [isReady, setIsReady] = useState(false);
  const googleMapStyle = useMemo(() => createGoogleMapStyle(theme), [theme]);

  // The markers get a constant callback, so that a new `onMarkerPress` re-renders none of them.
  const onMarkerPressRef = useRef(props.onMarkerPress);
  useEffect(() => {
    onMarkerPressRef.current = props.onMarkerPress;
  });
  const handleMarkerPress = useCallback((id: string) => onMarkerPressRef.current(id), []);

  useImperativeHandle(ref, () => ({
    fitBounds(bounds) {
      const durationMs = isMotionReduced ? 0 : CAMERA_ANIMATION_DURATION_MS;
      mapRef.current?.animateToRegion(getRegion(bounds), durationMs);
    },
  }));

  const emitViewportChange = useCallback(() => {
    if (mapRef.current && layout && isReady) {
      const request = getVisibleBounds(mapRef.current, layout).then(onViewportChange);
      runInBackground('Reading the map viewport', request);
    }
  }, [isReady, layout, onViewportChange]);
  useEffect(emitViewportChange, [emitViewportChange]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={getRegion(initialBounds)}
      // Equal padding at the top keeps the camera's center in the center of the view.
      mapPadding={{ top: bottomInset, bottom: bottomInset, left: 0, right: 0 }}
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      userInterfaceStyle={theme.isDark ? 'dark' : 'light'}
      customMapStyle={googleMapStyle}
      showsUserLocation={false}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      showsBuildings={false}
      showsIndoors={false}
      showsCompass={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      // Marker selection assumes that north is up and the map is flat.
      rotateEnabled={false}
      pitchEnabled={false}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={emitViewportChange}
    >
      {polylines.map((polyline, index) => (
        <NativePolyline key={polyline.id} polyline={polyline} zIndex={index} />
      ))}
      {markers.map((marker) => (
        <NativeMapMarker
          key={`${marker.id} ${marker.appearanceKey}`}
          marker={marker}
          onPress={handleMarkerPress}
        />
      ))}
    </MapView>
  );
}
