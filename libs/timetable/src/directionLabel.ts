import { getElement } from './collections';
import type { Coordinates, DirectionLabel, Station, StopSequence } from './model';

type Route = Pick<StopSequence, 'direction' | 'stationIds' | 'isLoop'>;

/** Uses the sign of the area (shoelace formula) of the polygon through `points`. */
export function getRotation(points: Coordinates[]): 'clockwise' | 'counterclockwise' {
  const signedArea = points.reduce((sum, point, index) => {
    const next = getElement(points, (index + 1) % points.length);
    return sum + (next.lon - point.lon) * (next.lat + point.lat);
  }, 0);
  return signedArea > 0 ? 'clockwise' : 'counterclockwise';
}

/** Returns the stations of `stations` that `alternative` bypasses after the two have met. */
function findBypassedStations(stations: Station[], { stationIds }: Route): Station[] {
  const meetingIndex = stations.findIndex(({ id }) => stationIds.includes(id));
  return stations.slice(meetingIndex, -1).filter(({ id }) => !stationIds.includes(id));
}

/** Of the stations that the most `alternatives` bypass, returns the one with the most lines. */
function findViaStation(stations: Station[], alternatives: Route[]): Station | undefined {
  const bypassedStations = alternatives.flatMap((other) => findBypassedStations(stations, other));
  const countBypasses = (station: Station) =>
    bypassedStations.filter((other) => other === station).length;
  return [...bypassedStations].sort(
    (first, second) =>
      countBypasses(second) - countBypasses(first) || second.lineIds.length - first.lineIds.length,
  )[0];
}

/** `lineSequences` holds all sequences of the line, including `sequence`. */
export function createDirectionLabel(
  sequence: Route,
  lineSequences: Route[],
  getStation: (stationId: string) => Station,
): DirectionLabel {
  const stations = sequence.stationIds.map(getStation);
  if (sequence.isLoop) {
    return { kind: 'loop', rotation: getRotation(stations) };
  }

  const getTerminusName = ({ stationIds }: Route) =>
    getStation(getElement(stationIds, stationIds.length - 1)).name;
  const terminusName = getTerminusName(sequence);
  const alternatives = lineSequences.filter(
    (other) =>
      other.direction !== sequence.direction &&
      !other.isLoop &&
      getTerminusName(other) === terminusName,
  );
  const viaName = findViaStation(stations, alternatives)?.name ?? null;

  // Branches that only merge have no via station: it would be behind the rider.
  const origin = getElement(stations, 0);
  const needsOrigin = alternatives.some(
    (other) =>
      other.stationIds[0] !== origin.id && findBypassedStations(stations, other).length === 0,
  );
  return {
    kind: 'terminus',
    terminusName,
    viaName,
    ...(needsOrigin && { originName: origin.name }),
  };
}

/** Like `createDirectionLabel`, for a rider at `stationId`, to whom only the route ahead matters. */
export function createDirectionLabelAtStation(
  sequence: Route,
  lineSequences: Route[],
  stationId: string,
  getStation: (stationId: string) => Station,
): DirectionLabel {
  if (sequence.isLoop || !sequence.stationIds.includes(stationId)) {
    return createDirectionLabel(sequence, lineSequences, getStation);
  }
  const getRouteAhead = ({ direction, stationIds, isLoop }: Route): Route => ({
    direction,
    stationIds: stationIds.slice(stationIds.indexOf(stationId)),
    isLoop,
  });
  const servingSequences = lineSequences.filter(({ stationIds }) => stationIds.includes(stationId));
  return createDirectionLabel(
    getRouteAhead(sequence),
    servingSequences.map(getRouteAhead),
    getStation,
  );
}
