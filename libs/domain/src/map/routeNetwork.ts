import {
  getElement,
  getOrCreateValue,
  type Line,
  type Mode,
  type TimetableIndex,
} from '@gleisfunk/timetable';

/** The connection of two adjacent stations. */
interface Segment {
  /** Defines the segment's left and right side. */
  fromStationId: string;
  /** The colors of its lines, from one side to the other. */
  colors: string[];
}

/** Consecutive segments that are drawn as one stroke. */
export interface Route {
  id: string;
  line: Line;
  stationIds: string[];
  /** One per segment: the distance from its center line, in lanes to the left of travel. */
  laneOffsets: number[];
}

function getSegmentKey(stationIds: readonly string[], index: number): string {
  const from = getElement(stationIds, index);
  const to = getElement(stationIds, index + 1);
  return from < to ? `${from}|${to}` : `${to}|${from}`;
}

/**
 * Returns routes that cover each segment once per line color. Lines of different colors that share
 * a segment get adjacent lanes, as on a printed network map.
 */
export function createRoutes(index: TimetableIndex, modes: readonly Mode[]): Route[] {
  const segments = new Map<string, Segment>();
  const strokes: { line: Line; stationIds: string[]; segments: Segment[] }[] = [];

  /** Follows the lines added so far, so that parallel lines do not swap sides. */
  function orientPath(stationIds: string[]): string[] {
    const orientationSum = stationIds.slice(0, -1).reduce((sum, stationId, stopIndex) => {
      const segment = segments.get(getSegmentKey(stationIds, stopIndex));
      return segment ? sum + (segment.fromStationId === stationId ? 1 : -1) : sum;
    }, 0);
    return orientationSum < 0 ? [...stationIds].reverse() : stationIds;
  }

  function addPath(line: Line, stationIds: string[]): void {
    let stroke: (typeof strokes)[number] | undefined;
    stationIds.slice(0, -1).forEach((fromStationId, stopIndex) => {
      const key = getSegmentKey(stationIds, stopIndex);
      const segment = getOrCreateValue(segments, key, () => ({ fromStationId, colors: [] }));
      if (segment.colors.includes(line.color)) {
        stroke = undefined;
        return;
      }
      if (!stroke) {
        stroke = { line, stationIds: [fromStationId], segments: [] };
        strokes.push(stroke);
      }
      segment.colors.push(line.color);
      stroke.segments.push(segment);
      stroke.stationIds.push(getElement(stationIds, stopIndex + 1));
    });
  }

  for (const line of index.timetable.lines.filter(({ mode }) => modes.includes(mode))) {
    for (const { stationIds, isLoop } of index.getStopSequences(line.id)) {
      addPath(line, orientPath(isLoop ? [...stationIds, getElement(stationIds, 0)] : stationIds));
    }
  }

  return strokes.map(({ line, stationIds, segments: strokeSegments }, strokeIndex) => ({
    id: `${line.id}#${strokeIndex}`,
    line,
    stationIds,
    laneOffsets: strokeSegments.map(({ fromStationId, colors }, segmentIndex) => {
      const offset = colors.indexOf(line.color) - (colors.length - 1) / 2;
      return fromStationId === stationIds[segmentIndex] ? offset : -offset;
    }),
  }));
}
