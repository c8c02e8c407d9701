import { getDistanceMeters, getElement, type Coordinates } from '@gleisfunk/timetable';

const STEPS_PER_SEGMENT = 8;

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
  const path = points.slice(0, 1);
  for (let index = 1; index < points.length; index += 1) {
    const start = getElement(points, index - 1);
    const end = getElement(points, index);
    const startTangent = getTangent(points, index - 1);
    const endTangent = getTangent(points, index);
    const lengthMeters = getDistanceMeters(start, end);

    for (let step = 1; step <= STEPS_PER_SEGMENT; step += 1) {
      const t = step / STEPS_PER_SEGMENT;
      const endWeight = t * t * (3 - 2 * t);
      const startTangentWeight = t * (1 - t) ** 2 * lengthMeters;
      const endTangentWeight = -t * t * (1 - t) * lengthMeters;
      const interpolateAxis = (axis: keyof Coordinates): number =>
        start[axis] +
        (end[axis] - start[axis]) * endWeight +
        startTangent[axis] * startTangentWeight +
        endTangent[axis] * endTangentWeight;
      path.push({ lat: interpolateAxis('lat'), lon: interpolateAxis('lon') });
    }
  }
  return path;
}
