import { isInBounds, type Bounds, type Station } from '@gleisfunk/timetable';

import type { LocatedReport } from '../report';
import {
  areBoxesColliding,
  getSymbolBox,
  MARKER_SIZES,
  type Box,
  type SelectedMarker,
} from './marker';
import { selectPlatformReports, type ServedPlatform } from './platforms';
import { projectPosition, type Viewport } from './viewport';

const MIN_PIN_GAP = 2;
const PIN_ROW_SHIFTS = [0, 1, -1];
const REPORT_PIN_ROW_SHIFTS = [0, 1, -1, 2, -2, 3, -3];

interface PlatformPinContext {
  viewport: Viewport;
  bounds: Bounds;
  getPlatforms(stationId: string): readonly ServedPlatform[];
  getReports(station: Station): readonly LocatedReport[];
}

/** Platforms that are close together share one pin. */
function createStationPins(station: Station, context: PlatformPinContext): SelectedMarker[] {
  const { viewport, getPlatforms, getReports } = context;
  const stationPlatforms = getPlatforms(station.id);
  const pins: { leader: ServedPlatform; box: Box; platforms: ServedPlatform[] }[] = [];
  for (const servedPlatform of stationPlatforms) {
    const box = { ...projectPosition(servedPlatform.platform, viewport), ...MARKER_SIZES.platform };
    const pin = pins.find((other) => areBoxesColliding(box, other.box, MIN_PIN_GAP));
    if (pin) {
      pin.platforms.push(servedPlatform);
    } else {
      pins.push({ leader: servedPlatform, box, platforms: [servedPlatform] });
    }
  }

  return pins.map(({ leader: { platform }, box, platforms }) => ({
    id: `platform:${platform.id}`,
    symbol: 'platform',
    position: platform,
    point: { x: box.x, y: box.y },
    station,
    lines: [...new Set(platforms.flatMap(({ services }) => services.map(({ line }) => line)))],
    reports: selectPlatformReports(getReports(station), platforms, stationPlatforms),
  }));
}

function shiftPin(pin: SelectedMarker, rowCount: number, viewport: Viewport): SelectedMarker {
  const distance = rowCount * (MARKER_SIZES.platform.height + MIN_PIN_GAP);
  const degreesPerPoint = (viewport.bounds.north - viewport.bounds.south) / viewport.height;
  return {
    ...pin,
    point: { x: pin.point.x, y: pin.point.y + distance },
    position: { lat: pin.position.lat - distance * degreesPerPoint, lon: pin.position.lon },
  };
}

/**
 * A pin that would overlap an earlier one moves down or up. If there is no space nearby, it is
 * left out, unless it has reports.
 */
export function selectPlatformPins(
  stations: readonly Station[],
  context: PlatformPinContext,
): SelectedMarker[] {
  const pins: SelectedMarker[] = [];
  const pinBoxes: Box[] = [];

  function isPinUnobstructed(pin: SelectedMarker): boolean {
    const box = getSymbolBox(pin);
    return !pinBoxes.some((other) => areBoxesColliding(box, other));
  }

  for (const pin of stations.flatMap((station) => createStationPins(station, context))) {
    const hasReports = pin.reports.length > 0;
    const unobstructedPin = (hasReports ? REPORT_PIN_ROW_SHIFTS : PIN_ROW_SHIFTS)
      .map((rowCount) => shiftPin(pin, rowCount, context.viewport))
      .find(isPinUnobstructed);
    if (unobstructedPin || hasReports) {
      const positionedPin = unobstructedPin ?? pin;
      pins.push(positionedPin);
      pinBoxes.push(getSymbolBox(positionedPin));
    }
  }
  return pins.filter(({ position }) => isInBounds(position, context.bounds));
}
