import { Profiler, useImperativeHandle, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import type {
  LatLng,
  MapMarkerProps,
  MapPolylineProps,
  MapViewProps,
  Point,
  Region,
} from 'react-native-maps';

interface NativeMap {
  animateToRegion(region: Region, durationMs: number): void;
  coordinateForPoint(point: Point): Promise<LatLng>;
  /** Called with the `identifier` whenever a marker or anything inside it renders. */
  onMarkerRender(identifier: string): void;
}

/** The methods of the mocked map, for `jest.spyOn`. */
export const nativeMap: NativeMap = {
  animateToRegion: () => undefined,
  coordinateForPoint: async () => ({ latitude: 0, longitude: 0 }),
  onMarkerRender: () => undefined,
};

function MapView({ ref, ...props }: MapViewProps & { ref: Ref<NativeMap> }): ReactElement {
  useImperativeHandle(ref, () => nativeMap, []);
  return <View {...props} testID="native-map" />;
}

function Marker({ children, ...props }: MapMarkerProps): ReactElement {
  return (
    <Profiler id={props.identifier ?? ''} onRender={(id) => nativeMap.onMarkerRender(id)}>
      <View {...props} testID="native-marker">
        {children}
      </View>
    </Profiler>
  );
}

function Polyline(props: MapPolylineProps): ReactElement {
  return <View {...props} testID="native-polyline" />;
}

/** Replaces react-native-maps, whose views are native. Each view exposes its props by test id. */
export const reactNativeMapsMock = { __esModule: true, default: MapView, Marker, Polyline };
