import type { LocatedReport } from '../report';
import type { LegScope, MatchScope, RouteStation } from './matchScope';
import type { LegName } from './trip';

/** Ordered by priority: of the matches on two legs, the first reason in this array applies. */
const MATCH_REASONS = ['platform', 'line', 'stopAhead', 'transfer'] as const;
export type MatchReason = (typeof MATCH_REASONS)[number];

export interface TripMatch {
  reason: MatchReason;
  legName: LegName;
  /** The stop of that leg at or near which the report lies; `null` if elsewhere on the line. */
  stopIndex: number | null;
}

type MatchedFields = Pick<LocatedReport, 'resolvedStationId' | 'lineId' | 'direction'>;
type LineRelation = 'own' | 'noLine' | 'opposite' | 'otherLine';
type LocationRelation = RouteStation['relation'] | 'elsewhere' | 'otherBranch';

const REASONS: Record<LocationRelation, Record<LineRelation, MatchReason | null>> = {
  currentStop: {
    own: 'platform',
    noLine: 'platform',
    opposite: 'stopAhead',
    otherLine: 'transfer',
  },
  stopAhead: { own: 'line', noLine: 'stopAhead', opposite: 'stopAhead', otherLine: 'transfer' },
  walkingTransfer: { own: 'line', noLine: 'transfer', opposite: null, otherLine: 'transfer' },
  elsewhere: { own: 'line', noLine: null, opposite: null, otherLine: null },
  otherBranch: { own: null, noLine: null, opposite: null, otherLine: null },
};

function getLineRelation(
  { lineId, direction }: MatchedFields,
  stationId: string | null,
  scope: LegScope,
): LineRelation {
  if (lineId !== scope.lineId) {
    return lineId === null ? 'noLine' : 'otherLine';
  }
  if (direction === null || direction === scope.direction) {
    return 'own';
  }
  const sharedStationIds = scope.sharedStationIdsByDirection.get(direction);
  return stationId !== null && sharedStationIds?.has(stationId) ? 'own' : 'opposite';
}

function matchReportToLeg(report: MatchedFields, scope: LegScope): TripMatch | null {
  const stationId = report.resolvedStationId;
  const routeStation = stationId === null ? undefined : scope.routeStationsById.get(stationId);
  const isOnOtherBranch = stationId !== null && scope.otherBranchStationIds.has(stationId);
  const location = routeStation?.relation ?? (isOnOtherBranch ? 'otherBranch' : 'elsewhere');
  const line = getLineRelation(report, routeStation?.stopStationId ?? stationId, scope);
  const reason = REASONS[location][line];
  return reason && { reason, legName: scope.legName, stopIndex: routeStation?.stopIndex ?? null };
}

/** Returns why `report` matters to the trip, or `null`. It serves the list, score and alert. */
export function matchReportToTrip(report: MatchedFields, scope: MatchScope): TripMatch | null {
  let bestMatch: TripMatch | null = null;
  for (const legScope of scope) {
    const match = matchReportToLeg(report, legScope);
    if (match !== null && (bestMatch === null || getPriority(match) < getPriority(bestMatch))) {
      bestMatch = match;
    }
  }
  return bestMatch;
}

function getPriority(match: TripMatch): number {
  return MATCH_REASONS.indexOf(match.reason);
}

/** Returns the matches by report id. */
export function matchReports(
  reports: readonly LocatedReport[],
  scope: MatchScope,
): Map<string, TripMatch> {
  const matchesByReportId = new Map<string, TripMatch>();
  for (const report of reports) {
    const match = matchReportToTrip(report, scope);
    if (match !== null) {
      matchesByReportId.set(report.id, match);
    }
  }
  return matchesByReportId;
}

/** Returns the lines with a disruption or a delay anywhere on them. */
export function getImpairedLineIds(reports: readonly LocatedReport[]): Set<string> {
  return new Set(
    reports.flatMap(({ type, lineId }) =>
      lineId !== null && (type === 'disruption' || type === 'delay') ? [lineId] : [],
    ),
  );
}
