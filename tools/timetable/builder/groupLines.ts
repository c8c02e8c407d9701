import {
  getDistanceMeters,
  getElement,
  getMapValue,
  groupByKey,
  isInBounds,
  MODES,
  type Mode,
  type TimetableDraft,
} from '@gleisfunk/timetable';

import type { CityConfig } from '../cityConfig';
import { findComponents, findMaxBy, sumBy } from './aggregates';
import type { DraftStation } from './groupStations';
import { compareIds, createIdPart, reserveUniqueId } from './ids';
import type { SourceNetwork, SourceRoute, SourceStop } from './sourceNetwork';

/** Construction work can split a line into routes that share no station. */
const MAX_ROUTE_GAP_METERS = 5000;

const DEFAULT_MODE_COLORS: Record<Mode, string> = {
  subway: '#115d91',
  suburban: '#007734',
  tram: '#be1414',
  regional: '#c8102e',
  ferry: '#0079b8',
  bus: '#95276e',
};

const nameCollator = new Intl.Collator('en', { numeric: true });

export interface GroupedLine {
  line: TimetableDraft['lines'][number];
  routes: SourceRoute[];
}

interface LocatedRoute extends SourceRoute {
  stopIds: string[];
  stations: DraftStation[];
  weight: number;
}

function areSameLine(first: LocatedRoute, second: LocatedRoute): boolean {
  const maxGapMeters = first.agencyId === second.agencyId ? MAX_ROUTE_GAP_METERS : 0;
  return first.stations.some((station) =>
    second.stations.some((other) => getDistanceMeters(station, other) <= maxGapMeters),
  );
}

function isInCity(stop: SourceStop, { stopIdPrefix, bounds }: CityConfig): boolean {
  if (stopIdPrefix !== undefined) {
    return stop.id.startsWith(stopIdPrefix);
  }
  return !bounds || isInBounds(stop, bounds);
}

/**
 * Returns the lines with a stop in `city`, in display order. Connected routes with the same mode
 * and name are one line. Of unconnected ones, the busiest gets the id without a qualifier.
 */
export function groupLines(
  network: SourceNetwork,
  stationsByStopId: Map<string, DraftStation>,
  city: CityConfig,
): GroupedLine[] {
  const locatedRoutes = network.routes.map((route): LocatedRoute => {
    const stopIds = [...new Set(route.patterns.flatMap((pattern) => pattern.stopIds))];
    const stations = [...new Set(stopIds.map((id) => getMapValue(stationsByStopId, id)))];
    return { ...route, stopIds, stations, weight: sumBy(route.patterns, ({ weight }) => weight) };
  });
  const hasStopInCity = ({ stopIds }: LocatedRoute) =>
    stopIds.some((id) => isInCity(getMapValue(network.stops, id), city));

  const candidates = [...groupByKey(locatedRoutes, ({ mode, name }) => `${mode}:${name}`).values()]
    .flatMap((sameNameRoutes) => findComponents(sameNameRoutes, areSameLine))
    .filter((routes) => routes.some(hasStopInCity))
    .map((routes) => {
      const stationIds = routes.flatMap(({ stations }) => stations.map(({ id }) => id));
      const { name, mode, color } = findMaxBy(routes, ({ weight }) => weight);
      return {
        name,
        mode,
        color,
        routes,
        weight: sumBy(routes, ({ weight }) => weight),
        lowestStationId: getElement(stationIds.sort(compareIds), 0),
      };
    })
    .sort(
      (a, b) =>
        MODES.indexOf(a.mode) - MODES.indexOf(b.mode) ||
        nameCollator.compare(a.name, b.name) ||
        b.weight - a.weight ||
        compareIds(a.lowestStationId, b.lowestStationId),
    );

  const usedIds = new Set<string>();
  return candidates.map(({ name, mode, color: sourceColor, routes, lowestStationId }) => {
    const id = reserveUniqueId(usedIds, `${mode}:${createIdPart(name)}`, lowestStationId);
    const color =
      city.lineColors?.[id] ?? city.modeColors?.[mode] ?? sourceColor ?? DEFAULT_MODE_COLORS[mode];
    return { line: { id, shortName: name, mode, color }, routes };
  });
}
