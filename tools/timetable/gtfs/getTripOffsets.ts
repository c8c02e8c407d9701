import { getDistanceMeters, getElement, type Coordinates } from '@gleisfunk/timetable';

import { NO_TIME, type StopTime } from './StopTimeTable';

/** Keeps the interpolation defined between stops at the same position. */
const MIN_DISTANCE_METERS = 1;

/** Replaces each `NO_TIME` in proportion to the distance. The first and last time must be set. */
function interpolateTimes(times: number[], positions: Coordinates[]): number[] {
  let totalMeters = 0;
  const distances = positions.map((position, index) => {
    const previous = positions[index - 1] ?? position;
    totalMeters += Math.max(getDistanceMeters(previous, position), MIN_DISTANCE_METERS);
    return totalMeters;
  });

  let startIndex = 0;
  let endIndex = 0;
  return times.map((time, index) => {
    if (time !== NO_TIME) {
      startIndex = index;
      return time;
    }
    while (endIndex <= index || times[endIndex] === NO_TIME) {
      endIndex++;
    }
    const startMeters = getElement(distances, startIndex);
    const fraction =
      (getElement(distances, index) - startMeters) /
      (getElement(distances, endIndex) - startMeters);
    const startTime = getElement(times, startIndex);
    return Math.round(startTime + fraction * (getElement(times, endIndex) - startTime));
  });
}

/**
 * Returns the seconds from the first departure to each arrival, or `null` if the first or last
 * time is blank or the times decrease. The `stopIndex` of a stop time refers to `stops`.
 */
export function getTripOffsets(stopTimes: StopTime[], stops: Coordinates[]): number[] | null {
  const sourceTimes = stopTimes.map(({ arrivalSeconds, departureSeconds }, index) =>
    index === 0 ? departureSeconds : arrivalSeconds,
  );
  const startTime = getElement(sourceTimes, 0);
  if (startTime === NO_TIME || sourceTimes.at(-1) === NO_TIME) {
    return null;
  }
  const times = sourceTimes.includes(NO_TIME)
    ? interpolateTimes(
        sourceTimes,
        stopTimes.map(({ stopIndex }) => getElement(stops, stopIndex)),
      )
    : sourceTimes;
  const isOrdered = times.every((time, index) => time >= (times[index - 1] ?? time));
  return isOrdered ? times.map((time) => time - startTime) : null;
}
