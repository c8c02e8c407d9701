import { getSegments, type LineUsage } from './lineUsage';
import type { PatternStop, StationPattern } from './stationPatterns';

/** Returns the index ranges of `stops` whose stations are not in `knownStops`. */
function findUnknownRanges(
  stops: PatternStop[],
  knownStops: PatternStop[],
): { start: number; end: number }[] {
  const knownStations = new Set(knownStops.map(({ station }) => station));
  const isUnknown = stops.map(({ station }) => !knownStations.has(station));
  return isUnknown.flatMap((value, start) => {
    const end = isUnknown.indexOf(false, start);
    return value && !isUnknown[start - 1] ? [{ start, end: end < 0 ? stops.length : end }] : [];
  });
}

/** Returns `target.stops` plus `source[start..end)`, or `undefined` if those stops branch off. */
function spliceRange(
  { stops, isLoop }: StationPattern,
  source: PatternStop[],
  { start, end }: { start: number; end: number },
): PatternStop[] | undefined {
  const findIndex = (sourceIndex: number) =>
    stops.findIndex(({ station }) => station === source[sourceIndex]?.station);

  const gapIndex = getSegments(stops).findIndex(
    ({ from, to }) => from === source[start - 1]?.station && to === source[end]?.station,
  );
  if (gapIndex >= 0) {
    return stops.toSpliced(gapIndex + 1, 1, ...source.slice(start, end + 1));
  }
  if (isLoop) {
    return undefined;
  }
  // A second shared stop shows that `source` runs in the same direction.
  if (start === 0 && findIndex(end) === 0 && findIndex(end + 1) > 0) {
    return [...source.slice(0, end + 1), ...stops.slice(1)];
  }
  if (
    end === source.length &&
    findIndex(start - 1) === stops.length - 1 &&
    findIndex(start - 2) >= 0
  ) {
    return [...stops, ...source.slice(start)];
  }
  return undefined;
}

/**
 * Adds the regular stops that `pattern` skips or ends before, taken from `otherPatterns`. During
 * construction work, and on lines with express trips, no single trip serves every stop.
 */
export function completePattern(
  pattern: StationPattern,
  otherPatterns: StationPattern[],
  usage: LineUsage,
): StationPattern {
  for (const { stops: source } of otherPatterns) {
    for (const range of findUnknownRanges(source, pattern.stops)) {
      const addedSegments = getSegments(source.slice(Math.max(range.start - 1, 0), range.end + 1));
      const stops = spliceRange(pattern, source, range);
      if (stops && addedSegments.every(usage.isRegularSegment)) {
        return completePattern({ ...pattern, stops }, otherPatterns, usage);
      }
    }
  }
  return pattern;
}
