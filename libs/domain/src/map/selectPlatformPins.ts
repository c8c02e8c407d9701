import { isInBounds, type Bounds, type Station, type TimetableIndex } from '@gleisfunk/timetable';

import type { LocatedReport } from '../report';
import {
  areBoxesColliding,
  getSymbolBox,
  MARKER_SIZES,
  type Box,
  type SelectedMarker,
} from './marker';
import { getServedPlatforms, selectPlatformReports, type ServedPlatform } from './platforms';
import { projectPosition, type Viewport } from './viewport';

const MIN_PIN_GAP = 6;

interface PlatformPinContext {
  index: TimetableIndex;
  viewport: Viewport;
  bounds: Bounds;
  getReports(station: Station): readonly LocatedReport[];
}

/** Platforms whose pins would overlap share one pin. */
function createStationPins(station: Station, context: PlatformPinContext): SelectedMarker[] {
  const { index, viewport, getReports } = context;
  const stationPlatforms = getServedPlatforms(station.id, index);
  const pins: { leader: ServedPlatform; box: Box; platforms: ServedPlatform[] }[] = [];
  for (const served of stationPlatforms) {
    const box = { ...projectPosition(served.platform, viewport), ...MARKER_SIZES.platform };
    const pin = pins.find((other) => areBoxesColliding(box, other.box, MIN_PIN_GAP));
    if (pin) {
      pin.platforms.push(served);
    } else {
      pins.push({ leader: served, box, platforms: [served] });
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

/** A pin without reports is left out if it would overlap a pin of an earlier station. */
export function selectPlatformPins(
  stations: readonly Station[],
  context: PlatformPinContext,
): SelectedMarker[] {
  const pins: SelectedMarker[] = [];
  for (const pin of stations.flatMap((station) => createStationPins(station, context))) {
    const box = getSymbolBox(pin);
    const isColliding = pins.some((other) => areBoxesColliding(box, getSymbolBox(other)));
    if (isInBounds(pin.position, context.bounds) && (pin.reports.length > 0 || !isColliding)) {
      pins.push(pin);
    }
  }
  return pins;
}
