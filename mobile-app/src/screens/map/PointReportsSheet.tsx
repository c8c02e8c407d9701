import { getReportGroupId } from '@gleisfunk/domain';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { ReportRow } from '../../components/report/ReportRow';
import { useFilteredReports } from '../../components/report/useFilteredReports';
import { useRankedReports } from '../../components/report/useRankedReports';
import { Sheet } from '../../components/Sheet';
import { useTranslation } from '../../i18n/useTranslation';

interface PointReportsSheetProps {
  groupId: string;
  onClose(): void;
}

/** Lists the reports of a map point, which has no Station screen. */
export function PointReportsSheet({ groupId, onClose }: PointReportsSheetProps): ReactElement {
  const { t } = useTranslation();
  const reports = useRankedReports(
    useFilteredReports((report) => getReportGroupId(report) === groupId),
  );

  return (
    <Sheet isVisible title={t('report.location.point')} onClose={onClose}>
      {reports.map((report) => (
        <ReportRow key={report.id} report={report} context="station" />
      ))}
      {reports.length === 0 && <AppText color="textMuted">{t('common.noReports')}</AppText>}
    </Sheet>
  );
}
