import { getElement, groupByKey } from '@gleisfunk/timetable';

import type { SourcePattern, SourceRoute, SourceStop } from '../builder/sourceNetwork';
import type { FeedReader } from './feedReader';
import { getTripOffsets } from './getTripOffsets';
import type { Trip } from './readTrips';
import { createFeedError } from './Row';
import type { StopTime, StopTimeTable } from './StopTimeTable';

interface Schedule {
  stopTimeTable: StopTimeTable;
  stops: SourceStop[];
  reader: FeedReader;
}

interface PatternTotals {
  stopIds: string[];
  weight: number;
  /** Weight of the trips with usable times, and the weighted sums of their offsets. */
  timedWeight: number;
  offsetSums: number[];
}

function sortStopTimes(stopTimes: StopTime[]): StopTime[] {
  stopTimes.sort((first, second) => first.stopSequence - second.stopSequence);
  const duplicate = stopTimes.find(
    ({ stopSequence }, index) => index > 0 && stopSequence === stopTimes[index - 1]?.stopSequence,
  );
  if (duplicate) {
    const reason = `an earlier row of the trip also has the value ${duplicate.stopSequence}`;
    throw createFeedError('stop_times.txt', duplicate.lineNumber, 'stop_sequence', reason);
  }
  return stopTimes;
}

function collectRoutePatterns(
  trips: Trip[],
  { stopTimeTable, stops, reader }: Schedule,
): SourcePattern[] {
  const totalsByKey = new Map<string, PatternTotals>();
  for (const { lastRowIndex, service, frequencyDepartureCount } of trips) {
    const stopTimes = sortStopTimes(stopTimeTable.getRows(lastRowIndex));
    if (service.dayCount <= 0) {
      reader.countOmission('trips without a service day');
      continue;
    }
    if (stopTimes.length < 2) {
      reader.countOmission('trips with fewer than two stops');
      continue;
    }

    const key = stopTimes.map(({ stopIndex }) => stopIndex).join();
    const totals = totalsByKey.get(key) ?? {
      stopIds: stopTimes.map(({ stopIndex }) => getElement(stops, stopIndex).id),
      weight: 0,
      timedWeight: 0,
      offsetSums: [],
    };
    totalsByKey.set(key, totals);

    const weight = service.dayCount * Math.max(frequencyDepartureCount, 1);
    totals.weight += weight;
    const offsets = getTripOffsets(stopTimes, stops);
    if (offsets) {
      totals.timedWeight += weight;
      totals.offsetSums = offsets.map(
        (offset, index) => (totals.offsetSums[index] ?? 0) + offset * weight,
      );
    } else {
      reader.countOmission('run times of trips whose times decrease or are blank at either end');
    }
  }

  return [...totalsByKey.values()].map(({ stopIds, weight, timedWeight, offsetSums }) => ({
    stopIds,
    weight,
    offsetsSeconds: timedWeight > 0 ? offsetSums.map((sum) => sum / timedWeight) : null,
  }));
}

/** Returns the routes that have trips. Patterns are weighted by departures on all service days. */
export function collectPatterns(trips: Iterable<Trip>, schedule: Schedule): SourceRoute[] {
  return [...groupByKey(trips, ({ route }) => route)]
    .flatMap(([route, routeTrips]) =>
      route ? [{ ...route, patterns: collectRoutePatterns(routeTrips, schedule) }] : [],
    )
    .filter(({ patterns }) => patterns.length > 0);
}
