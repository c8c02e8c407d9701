import {
  getDistanceMeters,
  getElement,
  getRotation,
  type Mode,
  type TimetableDraft,
} from '@gleisfunk/timetable';

import { createIdPart, reserveUniqueId } from './ids';
import type { PatternStop, StationPattern } from './stationPatterns';

/** For sources without times. Speeds refer to the straight line between two stations. */
const RUN_TIME_MODELS: Record<Mode, { dwellSeconds: number; metersPerSecond: number }> = {
  subway: { dwellSeconds: 35, metersPerSecond: 13 },
  suburban: { dwellSeconds: 50, metersPerSecond: 16 },
  tram: { dwellSeconds: 35, metersPerSecond: 8 },
  regional: { dwellSeconds: 120, metersPerSecond: 27 },
  ferry: { dwellSeconds: 60, metersPerSecond: 4 },
  bus: { dwellSeconds: 30, metersPerSecond: 8 },
};

const ESTIMATE_STEP_SECONDS = 10;

/** Times rounded to minutes can be equal at two stops. */
const MIN_RUN_TIME_SECONDS = 20;

function getRunTimeSeconds(from: PatternStop, to: PatternStop, mode: Mode): number {
  if (to.runTimeSeconds !== null) {
    return Math.max(Math.round(to.runTimeSeconds), MIN_RUN_TIME_SECONDS);
  }
  const { dwellSeconds, metersPerSecond } = RUN_TIME_MODELS[mode];
  const seconds = dwellSeconds + getDistanceMeters(from.station, to.station) / metersPerSecond;
  return Math.round(seconds / ESTIMATE_STEP_SECONDS) * ESTIMATE_STEP_SECONDS;
}

/**
 * A direction key is the id of the terminus, or the rotation of a loop. If an earlier pattern has
 * that key, the id of the first station that no earlier pattern with that key serves qualifies it.
 */
export function createStopSequences(
  line: TimetableDraft['lines'][number],
  patterns: StationPattern[],
): TimetableDraft['stopSequences'] {
  const usedKeys = new Set<string>();
  const sequences: TimetableDraft['stopSequences'] = [];

  for (const { stops, isLoop } of patterns) {
    const sequenceStops = isLoop ? stops.slice(0, -1) : stops;
    const stations = sequenceStops.map(({ station }) => station);
    const stationIds = stations.map(({ id }) => id);
    const key = isLoop ? getRotation(stations) : getElement(stationIds, stationIds.length - 1);
    const sharedIds = sequences.find(({ direction }) => direction === key)?.stationIds ?? [];
    const qualifier = stationIds.find((id) => !sharedIds.includes(id)) ?? getElement(stationIds, 0);

    sequences.push({
      lineId: line.id,
      direction: reserveUniqueId(usedKeys, key, qualifier),
      stationIds,
      platformIds: sequenceStops.map(({ stopId }) => createIdPart(stopId)),
      runTimesSeconds: stops
        .slice(1)
        .map((to, index) => getRunTimeSeconds(getElement(stops, index), to, line.mode)),
      isLoop,
    });
  }
  return sequences;
}
