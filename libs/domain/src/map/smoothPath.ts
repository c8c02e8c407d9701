import { getDistanceMeters, getElement, type Coordinates } from '@gleisfunk/timetable';

const STEPS_PER_SEGMENT = 8;

/** The Hermite basis functions at the end of each step. */
const STEP_WEIGHTS = Array.from({ length: STEPS_PER_SEGMENT }, (_, stepIndex) => {
  const t = (stepIndex + 1) / STEPS_PER_SEGMENT;
  return { end: t * t * (3 - 2 * t), startTangent: t * (1 - t) ** 2, endTangent: -t * t * (1 - t) };
});

/** Returns the direction of the curve at `points[index]`, in degrees per meter. */
function getTangent(points: readonly Coordinates[], index: number): Coordinates {
  const point = getElement(points, index);
  const getDirection = (from = point, to = point): Coordinates => {
    const distanceMeters = Math.max(1, getDistanceMeters(from, to));
    return { lat: (to.lat - from.lat) / distanceMeters, lon: (to.lon - from.lon) / distanceMeters };
  };
  const incoming = getDirection(points[index - 1], point);
  const outgoing = getDirection(point, points[index + 1]);
  return { lat: (incoming.lat + outgoing.lat) / 2, lon: (incoming.lon + outgoing.lon) / 2 };
}

/** Returns a cubic Hermite spline through `points`. The timetable has no track geometry. */
export function smoothPath(points: readonly Coordinates[]): Coordinates[] {
  const tangents = points.map((_, index) => getTangent(points, index));
  const path = points.slice(0, 1);
  for (let index = 1; index < points.length; index += 1) {
    const start = getElement(points, index - 1);
    const end = getElement(points, index);
    const startTangent = getElement(tangents, index - 1);
    const endTangent = getElement(tangents, index);
    const lengthMeters = getDistanceMeters(start, end);

    for (const weights of STEP_WEIGHTS) {
      const startTangentWeight = weights.startTangent * lengthMeters;
      const endTangentWeight = weights.endTangent * lengthMeters;
      path.push({
        lat:
          start.lat +
          (end.lat - start.lat) * weights.end +
          startTangent.lat * startTangentWeight +
          endTangent.lat * endTangentWeight,
        lon:
          start.lon +
          (end.lon - start.lon) * weights.end +
          startTangent.lon * startTangentWeight +
          endTangent.lon * endTangentWeight,
      });
    }
  }
  return path;
}
