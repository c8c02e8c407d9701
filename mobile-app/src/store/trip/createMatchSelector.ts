import {
  createMatchScope,
  matchReports,
  type LocatedReport,
  type MatchScope,
  type Trip,
  type TripMatch,
} from '@gleisfunk/domain';
import type { TimetableIndex } from '@gleisfunk/timetable';
import { shallow } from 'zustand/shallow';

export type TripMatches = ReadonlyMap<string, TripMatch>;

type MatchSelector = (
  trip: Trip | null,
  reports: readonly LocatedReport[],
  timetable: TimetableIndex,
) => TripMatches;

function areMatchesEqual(first: TripMatches, second: TripMatches): boolean {
  return (
    first.size === second.size &&
    [...first].every(([reportId, match]) => shallow(match, second.get(reportId)))
  );
}

/** The selector returns the same map while its content is unchanged, which avoids re-renders. */
export function createMatchSelector(): MatchSelector {
  let scopeInputs: unknown[] = [];
  let scope: MatchScope = [];
  let matches: TripMatches = new Map();

  return (trip, reports, timetable) => {
    const inputs = [trip?.leg, trip?.nextLeg, trip?.position.stopIndex, timetable];
    if (inputs.some((input, index) => input !== scopeInputs[index])) {
      scopeInputs = inputs;
      scope = trip === null ? [] : createMatchScope(trip, timetable);
    }
    const currentMatches = matchReports(reports, scope);
    if (!areMatchesEqual(matches, currentMatches)) {
      matches = currentMatches;
    }
    return matches;
  };
}
