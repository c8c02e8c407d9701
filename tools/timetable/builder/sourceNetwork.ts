import type { Coordinates, Mode } from '@gleisfunk/timetable';

export interface SourceStop extends Coordinates {
  id: string;
  name: string;
  /** Need not have an entry in `SourceNetwork.stops`. */
  parentId: string | null;
  platformCode: string;
}

/** Feeds write 0, 0 for an unknown position, because GTFS requires a value. */
export function hasPosition({ lat, lon }: Coordinates): boolean {
  return lat !== 0 || lon !== 0;
}

/** All trips of a route that serve the same stops in the same order. */
export interface SourcePattern {
  stopIds: string[];
  /** Proportional to the number of departures. */
  weight: number;
  /** Parallel to `stopIds`: seconds since the first stop. `null` if the source has no times. */
  offsetsSeconds: number[] | null;
}

export interface SourceRoute {
  name: string;
  mode: Mode;
  agencyId: string;
  color: string | null;
  patterns: SourcePattern[];
}

/** The intermediate form that every reader produces and `buildTimetable` consumes. */
export interface SourceNetwork {
  /** By id: the stops that patterns refer to, and their parent stations. */
  stops: Map<string, SourceStop>;
  routes: SourceRoute[];
  /** Pairs of stop or parent ids between which the source declares a transfer. */
  transfers: [string, string][];
  /** `YYYY-MM-DD`. */
  dataDate: string;
}
