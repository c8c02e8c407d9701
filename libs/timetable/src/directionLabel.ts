import { getElement } from './collections';
import type { Coordinates, DirectionLabel, Station, StopSequence } from './model';

/** Uses the sign of the area (shoelace formula) of the polygon through `points`. */
export function getRotation(points: Coordinates[]): 'clockwise' | 'counterclockwise' {
  const signedArea = points.reduce((sum, point, index) => {
    const next = getElement(points, (index + 1) % points.length);
    return sum + (next.lon - point.lon) * (next.lat + point.lat);
  }, 0);
  return signedArea > 0 ? 'clockwise' : 'counterclockwise';
}

/**
 * Of the stations that the fewest `alternatives` serve, returns the one with the most lines, and
 * the origin only if there is no other.
 */
function findViaStation(stations: Station[], alternatives: StopSequence[]): Station | undefined {
  const countAlternatives = ({ id }: Station) =>
    alternatives.filter(({ stationIds }) => stationIds.includes(id)).length;
  return stations
    .filter((station) => countAlternatives(station) < alternatives.length)
    .sort(
      (first, second) =>
        countAlternatives(first) - countAlternatives(second) ||
        Number(first === stations[0]) - Number(second === stations[0]) ||
        second.lineIds.length - first.lineIds.length,
    )[0];
}

/** `lineSequences` holds all sequences of the line, including `sequence`. */
export function createDirectionLabel(
  sequence: StopSequence,
  lineSequences: StopSequence[],
  getStation: (stationId: string) => Station,
): DirectionLabel {
  const stations = sequence.stationIds.map(getStation);
  if (sequence.isLoop) {
    return { kind: 'loop', rotation: getRotation(stations) };
  }

  const getTerminusName = ({ stationIds }: StopSequence) =>
    getStation(getElement(stationIds, stationIds.length - 1)).name;
  const terminusName = getTerminusName(sequence);
  const alternatives = lineSequences.filter(
    (other) => other !== sequence && !other.isLoop && getTerminusName(other) === terminusName,
  );
  const viaName = findViaStation(stations.slice(0, -1), alternatives)?.name ?? null;
  return { kind: 'terminus', terminusName, viaName };
}
