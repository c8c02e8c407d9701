import {
  createImportanceCalculator,
  getOrCreateValue,
  isInBounds,
  memoizeByKey,
  memoizeValue,
  rankStations,
  sortPreferredFirst,
  type Bounds,
  type Station,
  type TimetableIndex,
} from '@gleisfunk/timetable';

import type { LocatedReport } from '../report';
import { getDotLabelPlacements, VERTICAL_PLACEMENTS } from './labelPlacements';
import { MAX_MARKER_COUNT, type DotSymbol, type SelectedMarker } from './marker';
import { getServedPlatforms } from './platforms';
import { positionLabels, removeCoveredMarkers } from './positionLabels';
import { getRailLines, getRailStations } from './railLines';
import { groupReportsByLocation, type ReportGroup } from './reportGroups';
import { selectBadges } from './selectBadges';
import { selectDots } from './selectDots';
import { selectPlatformPins } from './selectPlatformPins';
import { getMetersPerPoint, getPaddedBounds, type Viewport } from './viewport';
import { getZoomTier, type ZoomTier } from './zoomTiers';

/** Markers this many points outside the viewport are mounted too, so none is cut off at an edge. */
const VIEWPORT_MARGIN = 40;
const MAX_DOT_LABEL_OVERLAP = 5;
const MAX_PLATFORM_OFFSET_METERS = 400;

export type MarkerSelector = (
  viewport: Viewport,
  reports: readonly LocatedReport[],
) => SelectedMarker[];

/** A new report then comes last, so it joins one cluster and regroups none. */
function sortOldestFirst(reports: readonly LocatedReport[]): LocatedReport[] {
  return [...reports].sort((a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1));
}

/**
 * The selector lays out the stations without regard to reports and then puts the badges on top,
 * so that a new report changes only its own marker and those that it covers or displaces.
 */
export function createMarkerSelector(index: TimetableIndex): MarkerSelector {
  const { timetable } = index;
  const computeImportance = createImportanceCalculator(timetable);
  const railStations = sortByImportance(getRailStations(index));
  // Built on first use: the first map shows only rail stations.
  const getRailFirstStations = memoizeValue(() => [
    ...new Set([...railStations, ...sortByImportance(timetable.stations)]),
  ]);
  const getPlatforms = memoizeByKey((stationId: string) => getServedPlatforms(stationId, index));
  const groupsByReports = new WeakMap<readonly LocatedReport[], ReportGroup[]>();

  /** Panning passes the same `reports` again. */
  function getGroups(reports: readonly LocatedReport[]): ReportGroup[] {
    return getOrCreateValue(groupsByReports, reports, () =>
      groupReportsByLocation(sortOldestFirst(reports), index),
    );
  }

  function sortByImportance(stations: Station[]): Station[] {
    return rankStations(timetable, stations).map(({ station }) => station);
  }

  function getImportance(station: Station | null): number {
    return station ? computeImportance(station) : 0;
  }

  function getDotSymbol(station: Station, { railDots }: ZoomTier): DotSymbol {
    const railLineCount = getRailLines(station, index).length;
    if (railLineCount === 0) {
      return 'stop';
    }
    return railLineCount === 1 ? railDots.single : railDots.multiple;
  }

  function selectLabeledDots(tier: ZoomTier, bounds: Bounds, viewport: Viewport): SelectedMarker[] {
    const candidates = tier.detail === 'rail' ? railStations : getRailFirstStations();
    const dots = selectDots(candidates, bounds, viewport, (station) => getDotSymbol(station, tier));
    return positionLabels(dots, viewport, {
      getPlacements: (station) =>
        getImportance(station) >= (tier.minLabelImportance ?? Infinity)
          ? getDotLabelPlacements(station, index)
          : [],
      maxOverlap: MAX_DOT_LABEL_OVERLAP,
    });
  }

  function selectPins(groups: ReportGroup[], bounds: Bounds, viewport: Viewport): SelectedMarker[] {
    const margin = VIEWPORT_MARGIN + MAX_PLATFORM_OFFSET_METERS / getMetersPerPoint(viewport);
    const stationBounds = getPaddedBounds(viewport, margin);
    const reportsByStation = new Map(groups.map(({ station, reports }) => [station, reports]));
    return selectPlatformPins(
      getRailFirstStations().filter((station) => isInBounds(station, stationBounds)),
      {
        viewport,
        bounds,
        getPlatforms,
        getReports: (station) => reportsByStation.get(station) ?? [],
      },
    );
  }

  return (viewport, reports) => {
    const tier = getZoomTier(getMetersPerPoint(viewport));
    const bounds = getPaddedBounds(viewport, VIEWPORT_MARGIN);
    const groups = getGroups(reports);
    const showsPlatforms = tier.detail === 'platforms';

    const badgeGroups = showsPlatforms ? groups.filter(({ station }) => !station) : groups;
    const badges = positionLabels(
      selectBadges(badgeGroups, bounds, viewport, getImportance),
      viewport,
      {
        getPlacements: () => (tier.minLabelImportance === null ? [] : VERTICAL_PLACEMENTS),
      },
    );
    const symbols = showsPlatforms
      ? positionLabels(selectPins(groups, bounds, viewport), viewport, {
          getPlacements: () => VERTICAL_PLACEMENTS,
        })
      : selectLabeledDots(tier, bounds, viewport);

    const markers = [...badges, ...removeCoveredMarkers(symbols, badges)];
    return sortPreferredFirst(markers, (marker) => marker.reports.length > 0).slice(
      0,
      MAX_MARKER_COUNT,
    );
  };
}
