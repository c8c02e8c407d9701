import {
  isInBounds,
  rankStations,
  type Bounds,
  type Mode,
  type Station,
  type TimetableIndex,
} from '@gleisfunk/timetable';

import type { LocatedReport } from '../report';
import type { MarkerSymbol, SelectedMarker } from './marker';
import { placeLabels, removeCoveredMarkers } from './placeLabels';
import { getStationGroupId, groupReportsByLocation, type ReportGroup } from './reportGroups';
import { selectBadges } from './selectBadges';
import { selectPlatformPins } from './selectPlatformPins';
import { getMetersPerPoint, getPaddedBounds, projectPosition, type Viewport } from './viewport';
import { getZoomTier } from './zoomTiers';

export const MAX_MARKER_COUNT = 100;
/** Markers this many points outside the viewport are mounted too, so none is cut off at an edge. */
const VIEWPORT_MARGIN = 40;
const MIN_DOT_DISTANCE = 16;
const MAX_PLATFORM_OFFSET_METERS = 400;
const RAIL_MODES = new Set<Mode | undefined>(['subway', 'suburban', 'regional']);

export type MarkerSelector = (
  viewport: Viewport,
  reports: readonly LocatedReport[],
) => SelectedMarker[];

/**
 * The selector lays out the stations without regard to reports and then puts the badges on top,
 * so that a new report changes only its own marker and what that marker covers.
 */
export function createMarkerSelector(index: TimetableIndex): MarkerSelector {
  const rankedStations = rankStations(index.timetable);
  const importanceByStation = new Map(
    rankedStations.map((entry) => [entry.station, entry.importance]),
  );
  const stations = rankedStations.map(({ station }) => station);
  const railStations = stations.filter((station) => countRailLines(station) > 0);
  const railFirstStations = [...new Set([...railStations, ...stations])];

  function countRailLines({ lineIds }: Station): number {
    return lineIds.filter((lineId) => RAIL_MODES.has(index.getLine(lineId)?.mode)).length;
  }

  function getImportance(station: Station | null): number {
    return (station && importanceByStation.get(station)) ?? 0;
  }

  function getDotSymbol(station: Station): MarkerSymbol {
    const railLineCount = countRailLines(station);
    if (railLineCount === 0) {
      return 'stop';
    }
    return railLineCount === 1 ? 'station' : 'interchange';
  }

  function selectDots(candidates: Station[], bounds: Bounds, viewport: Viewport): SelectedMarker[] {
    const dots: SelectedMarker[] = [];
    for (const station of candidates) {
      if (dots.length === MAX_MARKER_COUNT) {
        break;
      }
      if (!isInBounds(station, bounds)) {
        continue;
      }
      const point = projectPosition(station, viewport);
      const isTooClose = dots.some(
        ({ point: { x, y } }) => (x - point.x) ** 2 + (y - point.y) ** 2 < MIN_DOT_DISTANCE ** 2,
      );
      if (!isTooClose) {
        const id = getStationGroupId(station.id);
        dots.push({
          id,
          symbol: getDotSymbol(station),
          position: station,
          point,
          station,
          reports: [],
        });
      }
    }
    return dots;
  }

  function selectPins(groups: ReportGroup[], bounds: Bounds, viewport: Viewport): SelectedMarker[] {
    const margin = VIEWPORT_MARGIN + MAX_PLATFORM_OFFSET_METERS / getMetersPerPoint(viewport);
    const stationBounds = getPaddedBounds(viewport, margin);
    const reportsByStation = new Map(groups.map(({ station, reports }) => [station, reports]));
    return selectPlatformPins(
      railFirstStations.filter((station) => isInBounds(station, stationBounds)),
      { index, viewport, bounds, getReports: (station) => reportsByStation.get(station) ?? [] },
    );
  }

  /** The order depends on neither scores nor counts, so a badge keeps its role over time. */
  function sortGroups(groups: ReportGroup[]): ReportGroup[] {
    return groups
      .map((group) => ({ group, importance: getImportance(group.station) }))
      .sort((a, b) => b.importance - a.importance || (a.group.id < b.group.id ? -1 : 1))
      .map(({ group }) => group);
  }

  return (viewport, reports) => {
    const { detail, minLabelImportance } = getZoomTier(getMetersPerPoint(viewport));
    const bounds = getPaddedBounds(viewport, VIEWPORT_MARGIN);
    const groups = sortGroups(groupReportsByLocation(reports, index));
    const showsPlatforms = detail === 'platforms';

    const badgeGroups = showsPlatforms ? groups.filter(({ station }) => !station) : groups;
    const badges = placeLabels(
      selectBadges(badgeGroups, bounds, viewport),
      () => minLabelImportance !== null,
    );
    const symbols = showsPlatforms
      ? selectPins(groups, bounds, viewport)
      : selectDots(detail === 'rail' ? railStations : railFirstStations, bounds, viewport);
    const labeledSymbols = placeLabels(
      symbols,
      (station) => getImportance(station) >= (minLabelImportance ?? Infinity),
    );

    const markers = [...badges, ...removeCoveredMarkers(labeledSymbols, badges)];
    return [
      ...markers.filter((marker) => marker.reports.length > 0),
      ...markers.filter((marker) => marker.reports.length === 0),
    ].slice(0, MAX_MARKER_COUNT);
  };
}
