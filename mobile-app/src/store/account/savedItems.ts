import { getFollowTargets, type FollowTarget, type LocatedReport } from '@gleisfunk/domain';
import type { Line, Station, TimetableIndex } from '@gleisfunk/timetable';

import { isSameTarget, type NamedFollow } from './followList';

export interface SavedItem {
  target: { line: Line } | { station: Station };
  follow: NamedFollow;
  /** Highest score first. */
  reports: LocatedReport[];
}

export interface SavedItemGroups {
  /** Ordered by the score of each item's first report. */
  withReports: SavedItem[];
  /** Lines in the timetable's order, then stations by name. */
  withoutReports: SavedItem[];
  /** Follows whose target is not in the timetable. */
  unavailable: NamedFollow[];
}

export function isReportForTarget(report: LocatedReport, target: FollowTarget): boolean {
  return getFollowTargets(report).some((reportTarget) => isSameTarget(reportTarget, target));
}

function findTarget(follow: FollowTarget, index: TimetableIndex): SavedItem['target'] | undefined {
  if (follow.targetType === 'line') {
    const line = index.getLine(follow.targetId);
    return line && { line };
  }
  const station = index.getStation(follow.targetId);
  return station && { station };
}

/** `rankedReports` is sorted by descending score. */
export function groupSavedItems(
  follows: readonly NamedFollow[],
  rankedReports: readonly LocatedReport[],
  index: TimetableIndex,
): SavedItemGroups {
  const items: SavedItem[] = [];
  const unavailable: NamedFollow[] = [];
  for (const follow of follows) {
    const target = findTarget(follow, index);
    if (target === undefined) {
      unavailable.push(follow);
    } else {
      const reports = rankedReports.filter((report) => isReportForTarget(report, follow));
      items.push({ target, follow, reports });
    }
  }

  const { lines } = index.timetable;
  const getLineRank = ({ target }: SavedItem): number =>
    'line' in target ? lines.indexOf(target.line) : lines.length;
  const getName = ({ target }: SavedItem): string => ('line' in target ? '' : target.station.name);
  const getReportRank = ({ reports }: SavedItem): number =>
    rankedReports.findIndex((report) => report === reports[0]);

  items.sort((a, b) => getLineRank(a) - getLineRank(b) || getName(a).localeCompare(getName(b)));
  return {
    withReports: items
      .filter(({ reports }) => reports.length > 0)
      .sort((a, b) => getReportRank(a) - getReportRank(b)),
    withoutReports: items.filter(({ reports }) => reports.length === 0),
    unavailable,
  };
}
