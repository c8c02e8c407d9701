import type { LocatedReport } from '@gleisfunk/domain';
import { memo, type ReactElement } from 'react';

import { ReportRow } from '../../../components/report/ReportRow';
import { findReportStationName, formatMatchTitle } from '../../../i18n/formatTripMatch';
import { useTranslation } from '../../../i18n/useTranslation';
import { useAppStore, useTimetable } from '../../../store/hooks';

interface MatchRowProps {
  report: LocatedReport;
  showsStation: boolean;
}

/** A report row whose title says why the report matters to the trip. */
export const MatchRow = memo(function MatchRow({
  report,
  showsStation,
}: MatchRowProps): ReactElement {
  const { t } = useTranslation();
  const timetable = useTimetable();
  const title = useAppStore('trip', ({ trip, matchesByReportId }) => {
    const match = matchesByReportId.get(report.id);
    if (trip === null || match === undefined) {
      return undefined;
    }
    const subject = { report, match, trip, timetable };
    const stationName = showsStation ? findReportStationName(subject) : undefined;
    return [formatMatchTitle(subject, t), stationName].filter(Boolean).join(' · ');
  });
  return <ReportRow report={report} title={title} />;
});
