import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';

import { nativeMap } from '../../../../tests/support/reactNativeMapsMock';
import type { MapMarker, MapSurfaceHandle, MapSurfaceProps } from '../../ports';
import { AppThemeProvider } from '../../theme/AppThemeProvider';
import { NativeMapSurface } from './NativeMapSurface';

jest.mock(
  'react-native-maps',
  () => jest.requireActual('../../../../tests/support/reactNativeMapsMock').reactNativeMapsMock,
);

const animateToRegion = jest.spyOn(nativeMap, 'animateToRegion');
const coordinateForPoint = jest.spyOn(nativeMap, 'coordinateForPoint');
const onMarkerRender = jest.spyOn(nativeMap, 'onMarkerRender');

const BOUNDS = { south: 52, west: 13, north: 53, east: 15 };
const REGION = { latitude: 52.5, longitude: 14, latitudeDelta: 1, longitudeDelta: 2 };

function createMarker(appearanceKey: string): MapMarker {
  return {
    id: 'station:A',
    position: { lat: 52.5, lon: 13.4 },
    anchor: { x: 0.5, y: 0.25 },
    centerOffset: { x: 0, y: 16 },
    zIndex: 3,
    accessibilityLabel: 'A, 1 report',
    appearanceKey,
    view: <Text>{appearanceKey}</Text>,
  };
}

function createSurface(
  props: Partial<MapSurfaceProps> = {},
  appearance: 'light' | 'dark' = 'light',
) {
  return (
    <AppThemeProvider appearance={appearance}>
      <NativeMapSurface
        initialBounds={BOUNDS}
        polylines={[]}
        markers={[createMarker('first')]}
        bottomInset={96}
        onViewportChange={jest.fn()}
        onMarkerPress={jest.fn()}
        {...props}
      />
    </AppThemeProvider>
  );
}

const getMap = () => screen.getByTestId('native-map');
const getMarker = () => screen.getByTestId('native-marker');
const advanceOneSecond = () => act(() => jest.advanceTimersByTimeAsync(1000));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

describe('the map', () => {
  it('starts at initialBounds', () => {
    render(createSurface());

    expect(getMap()).toHaveProp('initialRegion', REGION);
  });

  it("shows neither the rider's location nor points of interest", () => {
    render(createSurface());

    expect(getMap().props).toMatchObject({
      showsUserLocation: false,
      showsPointsOfInterests: false,
    });
  });

  it("follows the app's dark theme", () => {
    render(createSurface({}, 'dark'));

    expect(getMap()).toHaveProp('userInterfaceStyle', 'dark');
    expect(getMap().props.customMapStyle).toContainEqual({
      elementType: 'geometry',
      stylers: [{ color: '#131a2d' }],
    });
  });

  it('moves the camera for fitBounds', () => {
    const ref = createRef<MapSurfaceHandle>();
    render(createSurface({ ref }));

    ref.current?.fitBounds(BOUNDS);

    expect(animateToRegion).toHaveBeenCalledWith(REGION, expect.any(Number));
  });

  it('draws polylines in array order', () => {
    const points = [{ lat: 52, lon: 13 }];
    const polylines = ['red', 'blue'].map((color) => ({ id: color, points, color, width: 3 }));
    render(createSurface({ polylines }));

    expect(screen.getAllByTestId('native-polyline').map(({ props }) => props)).toMatchObject([
      { strokeColor: 'red', zIndex: 0, coordinates: [{ latitude: 52, longitude: 13 }] },
      { strokeColor: 'blue', zIndex: 1 },
    ]);
  });
});

describe('the viewport', () => {
  async function renderLaidOutMap() {
    const onViewportChange = jest.fn();
    coordinateForPoint.mockImplementation(async ({ x, y }) => ({
      latitude: 53 - y / 600,
      longitude: 13 + x / 200,
    }));
    render(createSurface({ onViewportChange }));
    fireEvent(getMap(), 'layout', { nativeEvent: { layout: { width: 400, height: 600 } } });
    await advanceOneSecond();
    return onViewportChange;
  }

  it('is not read before the native map is ready', async () => {
    await renderLaidOutMap();

    expect(coordinateForPoint).not.toHaveBeenCalled();
  });

  it("is reported by the view's corners once the map is ready", async () => {
    const onViewportChange = await renderLaidOutMap();

    fireEvent(getMap(), 'mapReady');
    await advanceOneSecond();

    expect(onViewportChange.mock.calls).toEqual([[BOUNDS]]);
  });

  it('is reported again after a camera movement', async () => {
    const onViewportChange = await renderLaidOutMap();
    fireEvent(getMap(), 'mapReady');

    fireEvent(getMap(), 'regionChangeComplete', REGION);
    await advanceOneSecond();

    expect(onViewportChange).toHaveBeenCalledTimes(2);
  });
});

describe('a marker', () => {
  it('is positioned for both Google Maps and Apple Maps', () => {
    render(createSurface());

    expect(getMarker().props).toMatchObject({
      coordinate: { latitude: 52.5, longitude: 13.4 },
      anchor: { x: 0.5, y: 0.25 },
      centerOffset: { x: 0, y: 16 },
    });
  });

  it('stops tracking view changes when idle', async () => {
    render(createSurface());

    await advanceOneSecond();

    expect(getMarker()).toHaveProp('tracksViewChanges', false);
  });

  it('is redrawn with tracking for a new appearanceKey', async () => {
    render(createSurface());
    await advanceOneSecond();

    screen.rerender(createSurface({ markers: [createMarker('second')] }));

    expect(getMarker()).toHaveProp('tracksViewChanges', true);
    expect(getMarker()).toHaveTextContent('second');
  });

  it('does not render again for the same appearanceKey', () => {
    render(createSurface());

    screen.rerender(createSurface());

    expect(onMarkerRender).toHaveBeenCalledTimes(1);
  });

  it('passes its id to the latest onMarkerPress', () => {
    const onMarkerPress = jest.fn();
    render(createSurface());
    screen.rerender(createSurface({ onMarkerPress }));

    fireEvent.press(screen.getByRole('button', { name: 'A, 1 report' }));

    expect(onMarkerPress).toHaveBeenCalledWith('station:A');
  });
});
