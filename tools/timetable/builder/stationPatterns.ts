import { getMapValue, groupByKey } from '@gleisfunk/timetable';

import { findMaxBy, sumBy } from './aggregates';
import type { DraftStation } from './groupStations';
import { compareIds } from './ids';
import type { SourcePattern } from './sourceNetwork';

const MIN_LOOP_STATION_COUNT = 3;

/** A round trip with a lower share of distinct stations goes out and back, so it is no loop. */
const MIN_LOOP_DISTINCT_SHARE = 0.8;

export interface PatternStop {
  station: DraftStation;
  stopId: string;
  /** From the previous stop. `null` at the origin and if the source has no times. */
  runTimeSeconds: number | null;
}

interface TimedStop extends Omit<PatternStop, 'runTimeSeconds'> {
  offsetSeconds: number | undefined;
}

/** All trips of a line that serve the same stations in the same order, at any platform. */
export interface StationPattern {
  /** A loop repeats its first station at the end. */
  stops: PatternStop[];
  weight: number;
  isLoop: boolean;
}

/** Of consecutive stops at one station, keeps the last at the origin and the first elsewhere. */
function collapseRepeatedStops(stops: TimedStop[]): TimedStop[] {
  const departureIndex = stops.findIndex(
    (stop, index) => stop.station !== stops[index + 1]?.station,
  );
  return stops
    .slice(departureIndex)
    .filter((stop, index, remainingStops) => stop.station !== remainingStops[index - 1]?.station);
}

function convertToRunTimes(stops: TimedStop[]): PatternStop[] {
  return stops.map(({ station, stopId, offsetSeconds }, index) => {
    const previousSeconds = stops[index - 1]?.offsetSeconds;
    const hasTimes = offsetSeconds !== undefined && previousSeconds !== undefined;
    return { station, stopId, runTimeSeconds: hasTimes ? offsetSeconds - previousSeconds : null };
  });
}

function formsLoop(stops: PatternStop[]): boolean {
  const distinctCount = new Set(stops.map(({ station }) => station)).size;
  return (
    stops[0]?.station === stops.at(-1)?.station &&
    distinctCount >= MIN_LOOP_STATION_COUNT &&
    distinctCount >= (stops.length - 1) * MIN_LOOP_DISTINCT_SHARE
  );
}

/** Returns the patterns by descending weight. The busiest source pattern gives the platforms. */
export function createStationPatterns(
  sourcePatterns: SourcePattern[],
  stationsByStopId: Map<string, DraftStation>,
  isExcludedStop: (stopId: string) => boolean,
): StationPattern[] {
  const variants = sourcePatterns
    .map(({ stopIds, offsetsSeconds, weight }) => {
      const stops = stopIds
        .map((stopId, index) => ({
          station: getMapValue(stationsByStopId, stopId),
          stopId,
          offsetSeconds: offsetsSeconds?.[index],
        }))
        .filter(({ stopId }) => !isExcludedStop(stopId));
      return {
        stops: convertToRunTimes(collapseRepeatedStops(stops)),
        weight,
        sortKey: stopIds.join(),
      };
    })
    .filter(({ stops }) => stops.length >= 2)
    .sort((a, b) => compareIds(a.sortKey, b.sortKey));

  const groups = groupByKey(variants, ({ stops }) => stops.map(({ station }) => station.id).join());
  return [...groups.values()]
    .map((group) => {
      const { stops } = findMaxBy(group, ({ weight }) => weight);
      return { stops, weight: sumBy(group, ({ weight }) => weight), isLoop: formsLoop(stops) };
    })
    .sort((a, b) => b.weight - a.weight);
}
