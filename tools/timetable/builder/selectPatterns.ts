import { getDistanceMeters } from '@gleisfunk/timetable';

import { findMaxBy, sumBy } from './aggregates';
import { completePattern } from './completePattern';
import type { DraftStation } from './groupStations';
import { getSegments, measureLineUsage, type LineUsage, type Segment } from './lineUsage';
import type { StationPattern } from './stationPatterns';

/** A pattern whose own stops are this close to those of another is a variant, not a branch. */
const SAME_AREA_DISTANCE_METERS = 400;

/** Outweighs one regular segment, so a diversion scores lower than the route that it replaces. */
const RARE_SEGMENT_SCORE = -2;

/** Tests whether `pattern` goes from one station of the segment to the other, directly or not. */
function coversSegment({ stops, isLoop }: StationPattern, { from, to }: Segment): boolean {
  const fromIndex = stops.findIndex(({ station }) => station === from);
  const toIndex = stops.findLastIndex(({ station }) => station === to);
  if (fromIndex < 0 || toIndex < 0) {
    return false;
  }
  const lapLength = stops.length - 1;
  // The longer way around a loop is the opposite direction.
  return isLoop
    ? (toIndex - fromIndex + lapLength) % lapLength <= lapLength / 2
    : fromIndex < toIndex;
}

function isMinorVariant(candidate: StationPattern, selected: StationPattern): boolean {
  const segments = getSegments(candidate.stops);
  return (
    segments.filter((segment) => coversSegment(selected, segment)).length > segments.length / 2 &&
    candidate.stops.every(({ station }) =>
      selected.stops.some(
        (other) => getDistanceMeters(station, other.station) <= SAME_AREA_DISTANCE_METERS,
      ),
    )
  );
}

/** Returns what `candidate` adds to `selection`. Zero or less means that it is not worth adding. */
function getScore(
  candidate: StationPattern,
  selection: StationPattern[],
  usage: LineUsage,
): number {
  const segments = getSegments(candidate.stops);
  const isCovered = (segment: Segment) =>
    selection.some((selected) => coversSegment(selected, segment));
  const newSegments = segments.filter((segment) => !isCovered(segment));
  const reversedSegments = newSegments.filter(({ from, to }) => isCovered({ from: to, to: from }));
  const isReturnDirection = reversedSegments.length > newSegments.length / 2;
  const isBranch = newSegments.length < segments.length && !isReturnDirection;
  if (isBranch && !newSegments.every(usage.isBranchSegment)) {
    return 0;
  }
  return sumBy(newSegments, (segment) =>
    usage.isRegularSegment(segment) ? usage.getStationShare(segment) : RARE_SEGMENT_SCORE,
  );
}

/**
 * Returns the full-length regular patterns and real branches of a line, by greedy set cover of its
 * regular segments. A short working adds no segment to a longer pattern, and a depot run or
 * diversion adds rare ones, so neither is selected. `patterns` must be sorted by descending weight.
 */
export function selectPatterns(patterns: StationPattern[]): StationPattern[] {
  const usage = measureLineUsage(patterns);
  const regularPatterns = patterns.filter(
    (pattern, index) => index === 0 || usage.isRegularPattern(pattern),
  );
  const selection: StationPattern[] = [];
  let candidates = regularPatterns;
  while (candidates.length > 0) {
    const best = findMaxBy(candidates, (candidate) => getScore(candidate, selection, usage));
    if (selection.length > 0 && getScore(best, selection, usage) <= 0) {
      break;
    }
    const selected = completePattern(best, regularPatterns, usage);
    selection.push(selected);
    candidates = candidates.filter((other) => other !== best && !isMinorVariant(other, selected));
  }
  return selection;
}

/** Tests whether `pattern` ends at a stop that it has passed, as trips do before a road closure. */
function turnsBackEarly({ stops }: StationPattern): boolean {
  return stops.slice(1, -1).some(({ station }) => station === stops.at(-1)?.station);
}

/**
 * Returns `selection` plus the weak branches and variants that are the only service of a station.
 * Without them, riders there could neither report nor start a trip.
 */
export function addSoleServices(
  patterns: StationPattern[],
  selection: StationPattern[],
  servedStations: Set<DraftStation>,
): StationPattern[] {
  const candidates = patterns.filter(({ stops }) =>
    stops.some(({ station }) => !servedStations.has(station)),
  );
  if (candidates.length === 0) {
    return selection;
  }
  const usage = measureLineUsage(patterns);
  const extendedSelection = [...selection];
  for (const pattern of candidates.filter(usage.isRegularPattern)) {
    const newSegments = getSegments(pattern.stops).filter(
      (segment) => !extendedSelection.some((selected) => coversSegment(selected, segment)),
    );
    if (
      newSegments.some(({ from, to }) => !servedStations.has(from) || !servedStations.has(to)) &&
      newSegments.every(usage.isSoleServiceSegment) &&
      !turnsBackEarly(pattern)
    ) {
      extendedSelection.push(pattern);
    }
  }
  return extendedSelection;
}
