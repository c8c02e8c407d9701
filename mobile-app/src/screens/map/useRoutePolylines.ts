import { createRoutes, getRoutePath, getZoomTier, smoothPath, type Route } from '@gleisfunk/domain';
import { useMemo } from 'react';

import type { MapPolyline } from '../../ports';
import { useTimetable } from '../../store/hooks';
import { getLineStrokeColor, useAppTheme, withOpacity } from '../../theme';
import { useTripRoute } from '../trip/useTripRoute';

/** Lane offsets are in meters, so they are recomputed at this many scales per doubling. */
const SCALE_STEPS_PER_DOUBLING = 3;
const TRAM_WIDTH_FACTOR = 0.5;
const TRAM_OPACITY = 0.55;
const OPACITY_BEHIND_TRIP = 0.3;
const TRIP_WIDTH = 6;
const TRIP_OUTLINE_WIDTH = 11;

function roundScale(metersPerPoint: number): number {
  const step = Math.round(Math.log2(metersPerPoint) * SCALE_STEPS_PER_DOUBLING);
  return 2 ** (step / SCALE_STEPS_PER_DOUBLING);
}

/** Returns the rail network, with trams from close by, and the rider's trip on top of it. */
export function useRoutePolylines(metersPerPoint: number): MapPolyline[] {
  const index = useTimetable();
  const theme = useAppTheme();
  const tripRoute = useTripRoute();
  const hasTrip = tripRoute !== null;
  const scale = roundScale(metersPerPoint);
  const { detail, routeWidth } = getZoomTier(metersPerPoint);
  const showsTrams = detail !== 'rail';

  const railRoutes = useMemo(() => createRoutes(index, ['subway', 'suburban']), [index]);
  const tramRoutes = useMemo(
    () => (showsTrams ? createRoutes(index, ['tram']) : []),
    [index, showsTrams],
  );

  const network = useMemo(() => {
    const options = {
      laneWidthMeters: routeWidth * scale,
      followsPlatforms: detail === 'platforms',
    };
    const createPolyline = (route: Route, width: number, opacity: number): MapPolyline => ({
      id: route.id,
      points: getRoutePath(route, index, options),
      color: withOpacity(
        getLineStrokeColor(route.line.color, theme),
        hasTrip ? opacity * OPACITY_BEHIND_TRIP : opacity,
      ),
      width,
    });
    return [
      ...tramRoutes.map((route) =>
        createPolyline(route, routeWidth * TRAM_WIDTH_FACTOR, TRAM_OPACITY),
      ),
      ...railRoutes.map((route) => createPolyline(route, routeWidth, 1)),
    ];
  }, [detail, hasTrip, index, railRoutes, routeWidth, scale, theme, tramRoutes]);

  return useMemo(() => {
    if (tripRoute === null) {
      return network;
    }
    const points = smoothPath(tripRoute.points);
    const color = getLineStrokeColor(tripRoute.line.color, theme);
    return [
      ...network,
      { id: 'trip-outline', points, color: theme.colors.surface, width: TRIP_OUTLINE_WIDTH },
      { id: 'trip', points, color, width: TRIP_WIDTH },
    ];
  }, [network, theme, tripRoute]);
}
