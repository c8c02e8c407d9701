import { getDistanceMeters, getElement } from '@gleisfunk/timetable';

import { addToTotal, maxBy, sumBy } from './aggregates';
import type { DraftStation } from './groupStations';
import type { StationPattern } from './stationPatterns';

// Shares are relative to the weight of the line's busiest segment.

/** A segment below this share belongs to a depot run or a diversion. */
const MIN_SEGMENT_SHARE = 0.1;

/** A pattern below this share is a special trip, even if it uses only regular segments. */
const MIN_PATTERN_SHARE = 0.02;

/** A pattern that leaves a loop below this share takes vehicles into or out of service. */
const MIN_LOOP_BRANCH_SHARE = 0.3;

/** A pattern that only ends at another stop within this distance is not a branch. */
const SAME_AREA_DISTANCE_METERS = 400;

/** The directed connection between two consecutive stations of a pattern. */
interface Segment {
  from: DraftStation;
  to: DraftStation;
  /** Weight of all patterns with this segment. */
  share: number;
  /** Weight of all patterns at the less served of both stations. */
  stationShare: number;
}

interface Candidate {
  pattern: StationPattern;
  stations: DraftStation[];
  segments: Segment[];
  share: number;
}

function createCandidates(patterns: StationPattern[]): Candidate[] {
  const segmentWeights = new Map<string, number>();
  const stationWeights = new Map<DraftStation, number>();
  const getKey = (from: DraftStation, to: DraftStation) => `${from.id} ${to.id}`;

  const paths = patterns.map((pattern) => {
    const stations = pattern.stops.map(({ station }) => station);
    const pairs = stations.slice(1).map((to, index) => ({ from: getElement(stations, index), to }));
    pairs.forEach(({ from, to }) => addToTotal(segmentWeights, getKey(from, to), pattern.weight));
    new Set(stations).forEach((station) => addToTotal(stationWeights, station, pattern.weight));
    return { pattern, stations, pairs };
  });

  const peakWeight = Math.max(...segmentWeights.values());
  const getStationShare = (station: DraftStation) =>
    (stationWeights.get(station) ?? 0) / peakWeight;
  return paths.map(({ pattern, stations, pairs }) => ({
    pattern,
    stations,
    share: pattern.weight / peakWeight,
    segments: pairs.map(({ from, to }) => ({
      from,
      to,
      share: (segmentWeights.get(getKey(from, to)) ?? 0) / peakWeight,
      stationShare: Math.min(getStationShare(from), getStationShare(to)),
    })),
  }));
}

/** Tests whether `candidate` goes from one station of the segment to the other, directly or not. */
function coversSegment({ pattern, stations }: Candidate, { from, to }: Segment): boolean {
  const fromIndex = stations.indexOf(from);
  const toIndex = stations.lastIndexOf(to);
  if (fromIndex < 0 || toIndex < 0) {
    return false;
  }
  const lapLength = stations.length - 1;
  // The longer way around a loop is the opposite direction.
  return pattern.isLoop
    ? (toIndex - fromIndex + lapLength) % lapLength <= lapLength / 2
    : fromIndex < toIndex;
}

/** Tests whether `candidate` only differs from `selected` by stops next to those of `selected`. */
function isMinorVariant(candidate: Candidate, selected: Candidate): boolean {
  const findNearestIndex = (station: DraftStation) =>
    selected.stations.findIndex(
      (other) => getDistanceMeters(station, other) <= SAME_AREA_DISTANCE_METERS,
    );
  const coveredCount = candidate.segments.filter((item) => coversSegment(selected, item)).length;
  return (
    coveredCount > candidate.segments.length / 2 &&
    candidate.stations.every((station) => findNearestIndex(station) >= 0)
  );
}

/** Each regular segment that is not yet covered counts by its use. Each rare one counts against. */
function getScore(candidate: Candidate, selection: Candidate[]): number {
  const leavesLoop = !candidate.pattern.isLoop && selection.some(({ pattern }) => pattern.isLoop);
  const minShare = leavesLoop ? MIN_LOOP_BRANCH_SHARE : MIN_SEGMENT_SHARE;
  return sumBy(candidate.segments, (segment) => {
    if (selection.some((selected) => coversSegment(selected, segment))) {
      return 0;
    }
    return segment.share < minShare ? -1 : segment.stationShare;
  });
}

/**
 * Returns the full-length regular patterns and real branches of a line, by greedy set cover of its
 * regular segments. A short working adds no segment to a longer pattern, and a depot run or
 * diversion adds rare ones, so neither is selected. `patterns` must be sorted by descending weight.
 */
export function selectPatterns(patterns: StationPattern[]): StationPattern[] {
  let candidates = createCandidates(patterns).filter(
    ({ share }, index) => index === 0 || share >= MIN_PATTERN_SHARE,
  );
  const selection: Candidate[] = [];
  while (candidates.length > 0) {
    const best = maxBy(candidates, (candidate) => getScore(candidate, selection));
    if (selection.length > 0 && getScore(best, selection) <= 0) {
      break;
    }
    selection.push(best);
    candidates = candidates.filter((other) => other !== best && !isMinorVariant(other, best));
  }
  return selection.map(({ pattern }) => pattern);
}
