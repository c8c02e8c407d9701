import {
  getReportOrigin,
  type LocatedReport,
  type Report,
  type ReportContent,
} from '@gleisfunk/domain';
import type { TimetableIndex } from '@gleisfunk/timetable';

import { formatDirection, formatShortLineName } from './formatTransit';
import type { Translate } from './translator';

/** "8 min late", "Ticket inspection". */
export function formatReportTitle(
  { type, delayMin }: Pick<ReportContent, 'type' | 'delayMin'>,
  t: Translate,
): string {
  if (delayMin !== null) {
    return t('report.delay', { minutes: delayMin });
  }
  return type === 'inspection' ? t('report.inspection') : t(`transit.reportTypes.${type}`);
}

/** "Just now", "7 min ago". */
export function formatAge(ageMinutes: number, t: Translate): string {
  return ageMinutes === 0
    ? t('report.age.justNow')
    : t('report.age.minutesAgo', { minutes: ageMinutes });
}

/** "6 confirmed", "Not confirmed yet". */
export function formatConfirmations({ confirmCount }: Report, t: Translate): string {
  return confirmCount === 0
    ? t('report.notConfirmed')
    : t('report.confirmed', { count: confirmCount });
}

/** "Station", "Map point". */
export function formatOrigin(report: Report, t: Translate): string {
  return t(`report.origin.${getReportOrigin(report)}`);
}

/** "4 min ago · 6 confirmed · Station". */
export function formatReliability(report: Report, ageMinutes: number, t: Translate): string {
  return [formatAge(ageMinutes, t), formatConfirmations(report, t), formatOrigin(report, t)].join(
    ' · ',
  );
}

/** "Alexanderplatz", "Near Alexanderplatz", "Point on the map". */
export function formatReportLocation(
  { stationId, resolvedStationId }: Pick<LocatedReport, 'stationId' | 'resolvedStationId'>,
  index: TimetableIndex,
  t: Translate,
): string {
  const name = resolvedStationId === null ? undefined : index.getStation(resolvedStationId)?.name;
  if (stationId !== null) {
    return name ?? t('report.location.unknownStation');
  }
  return name === undefined ? t('report.location.point') : t('report.location.near', { name });
}

export type ReportLineFields = Pick<LocatedReport, 'lineId' | 'direction' | 'resolvedStationId'>;

/** "toward Hönow", or `null` without a known direction. */
export function formatReportDirection(
  { lineId, direction, resolvedStationId }: ReportLineFields,
  index: TimetableIndex,
  t: Translate,
): string | null {
  const label =
    lineId === null || direction === null
      ? undefined
      : index.getDirectionLabel(lineId, direction, resolvedStationId);
  return label === undefined ? null : formatDirection(label, t);
}

/** "U5 toward Hönow", or `null` without a known line. */
export function formatReportLine(
  report: ReportLineFields,
  index: TimetableIndex,
  t: Translate,
): string | null {
  const line = report.lineId === null ? undefined : index.getLine(report.lineId);
  if (line === undefined) {
    return null;
  }
  const name = formatShortLineName(line, t);
  const direction = formatReportDirection(report, index, t);
  return direction === null ? name : `${name} ${direction}`;
}

/** Where the surrounding view already names the station or the line, the headline omits it. */
export type HeadlineContext = 'station' | 'line' | 'none';

/** "Disruption on U5 toward Hönow · Alexanderplatz". */
export function formatReportHeadline(
  report: LocatedReport,
  context: HeadlineContext,
  index: TimetableIndex,
  t: Translate,
): string {
  const line = context === 'line' ? null : formatReportLine(report, index, t);
  const typeTitle = formatReportTitle(report, t);
  const title = line === null ? typeTitle : t('report.headline.onLine', { title: typeTitle, line });
  return context === 'station'
    ? title
    : t('report.headline.atLocation', { title, location: formatReportLocation(report, index, t) });
}
