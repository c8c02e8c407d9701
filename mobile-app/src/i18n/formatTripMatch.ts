import type { LocatedReport, Trip, TripMatch } from '@gleisfunk/domain';
import type { TimetableIndex } from '@gleisfunk/timetable';

import { formatShortLineName } from './formatTransit';
import type { Translate } from './translator';

export interface MatchSubject {
  report: LocatedReport;
  match: TripMatch;
  trip: Trip;
  timetable: TimetableIndex;
}

function formatEvent({ type, delayMin }: LocatedReport, t: Translate): string {
  return type === 'delay' && delayMin !== null
    ? t('alerts.delayMinutes', { minutes: delayMin })
    : t(`transit.reportTypes.${type}`);
}

/** Says what was reported and why it matters: "8 min delay on your line". */
export function formatMatchTitle(subject: MatchSubject, t: Translate): string {
  const { report, match, trip, timetable } = subject;
  const event = formatEvent(report, t);
  const nextLine = match.legName === 'nextLeg' ? trip.nextLeg?.line : undefined;
  if (nextLine !== undefined && report.lineId === nextLine.id) {
    const key = match.reason === 'line' ? 'nextLine' : 'nextLineOppositeDirection';
    return t(`alerts.reasons.${key}`, { event, line: nextLine.shortName });
  }
  if (match.reason === 'stopAhead' && report.lineId !== null) {
    return t('alerts.reasons.oppositeDirection', { event });
  }
  const line = report.lineId === null ? undefined : timetable.getLine(report.lineId);
  if (match.reason === 'transfer' && line !== undefined) {
    return t('alerts.reasons.transferLine', { event, line: formatShortLineName(line, t) });
  }
  return t(`alerts.reasons.${match.reason}`, { event });
}

export function findReportStationName({ report, timetable }: MatchSubject): string | undefined {
  const stationId = report.resolvedStationId;
  return stationId === null ? undefined : timetable.getStation(stationId)?.name;
}

/** Says where the report lies relative to the route: "Moritzplatz · on your route". */
export function formatMatchLocation(subject: MatchSubject, t: Translate): string {
  const { report, match, trip } = subject;
  const stop = match.stopIndex === null ? undefined : trip[match.legName]?.stops[match.stopIndex];
  const stationName = findReportStationName(subject);
  if (stop === undefined) {
    return [stationName, t('alerts.locations.elsewhere')].filter(Boolean).join(' · ');
  }
  if (stop.stationId === report.resolvedStationId) {
    return `${stop.name} · ${t('alerts.locations.onRoute')}`;
  }
  const relation = t('alerts.locations.nearStop', { station: stop.name });
  return [stationName, relation].filter(Boolean).join(' · ');
}
