import { getElement } from '@gleisfunk/timetable';

import { addToTotal } from './aggregates';
import type { DraftStation } from './groupStations';
import type { PatternStop, StationPattern } from './stationPatterns';

/** A segment below this share of the line's busiest one belongs to a depot run or a diversion. */
const MIN_SEGMENT_SHARE = 0.13;

/** A real branch takes at least this share of the busiest segment at the station where it forks. */
const MIN_BRANCH_SHARE = 0.2;

/** A lower share suffices for the only service that a station has. */
const MIN_SOLE_SERVICE_SHARE = 0.08;

/** A pattern below this share of the line's busiest segment is a special trip. */
const MIN_PATTERN_SHARE = 0.02;

/** The directed connection between two consecutive stations of a pattern. */
export interface Segment {
  from: DraftStation;
  to: DraftStation;
}

/** How much all patterns of a line together use each of its parts. */
export interface LineUsage {
  isRegularPattern(pattern: StationPattern): boolean;
  isRegularSegment(segment: Segment): boolean;
  isBranchSegment(segment: Segment): boolean;
  isSoleServiceSegment(segment: Segment): boolean;
  /** Returns the use of the less served of both stations, relative to the busiest segment. */
  getStationShare(segment: Segment): number;
}

export function getSegments(stops: PatternStop[]): Segment[] {
  return stops
    .slice(1)
    .map(({ station }, index) => ({ from: getElement(stops, index).station, to: station }));
}

export function measureLineUsage(patterns: StationPattern[]): LineUsage {
  // By `from`, then by `to`.
  const segmentWeights = new Map<DraftStation, Map<DraftStation, number>>();
  const stationWeights = new Map<DraftStation, number>();
  const localPeakWeights = new Map<DraftStation, number>();
  const getWeight = ({ from, to }: Segment) => segmentWeights.get(from)?.get(to) ?? 0;
  const getStationWeight = (station: DraftStation) => stationWeights.get(station) ?? 0;
  const getLocalPeakWeight = (station: DraftStation) => localPeakWeights.get(station) ?? 0;

  for (const { stops, weight } of patterns) {
    for (const { from, to } of getSegments(stops)) {
      const weightsByTo = segmentWeights.get(from) ?? new Map<DraftStation, number>();
      addToTotal(weightsByTo, to, weight);
      segmentWeights.set(from, weightsByTo);
    }
    stops.forEach(({ station }) => addToTotal(stationWeights, station, weight));
  }
  for (const segment of patterns.flatMap(({ stops }) => getSegments(stops))) {
    for (const station of [segment.from, segment.to]) {
      localPeakWeights.set(station, Math.max(getLocalPeakWeight(station), getWeight(segment)));
    }
  }

  const peakWeight = Math.max(...localPeakWeights.values());
  const isRegularSegment = (segment: Segment) =>
    getWeight(segment) >= peakWeight * MIN_SEGMENT_SHARE;

  return {
    isRegularPattern: ({ weight }) => weight >= peakWeight * MIN_PATTERN_SHARE,
    isRegularSegment,
    isBranchSegment: (segment) =>
      isRegularSegment(segment) &&
      getWeight(segment) >=
        Math.max(getLocalPeakWeight(segment.from), getLocalPeakWeight(segment.to)) *
          MIN_BRANCH_SHARE,
    isSoleServiceSegment: (segment) => getWeight(segment) >= peakWeight * MIN_SOLE_SERVICE_SHARE,
    getStationShare: ({ from, to }) =>
      Math.min(getStationWeight(from), getStationWeight(to)) / peakWeight,
  };
}
