import { MAX_QUEUE_AGE_MINUTES, resolveStationId } from '@gleisfunk/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatReportLocation, formatReportTitle } from '../../i18n/formatReport';
import { useTranslation } from '../../i18n/useTranslation';
import { useTimetable } from '../../store/hooks';
import type { ReportEntry } from '../../store/outbox/outboxEntry';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ReportTypeTile } from '../ReportTypeTile';
import { Tag } from '../Tag';
import { ReportLine } from './ReportLine';
import { useOutboxStatus } from './useOutboxStatus';
import { usePendingReports, type PendingReportFilter } from './usePendingReports';
import { WithdrawPendingButton } from './WithdrawPendingButton';

/** Renders one card per report of the rider that is still in the outbox. */
export function PendingReports(filter: PendingReportFilter): ReactElement {
  const pendingReports = usePendingReports(filter);
  return (
    <>
      {pendingReports.map((entry) => (
        <PendingReportCard key={entry.reportId} entry={entry} />
      ))}
    </>
  );
}

function PendingReportCard({ entry }: { entry: ReportEntry }): ReactElement {
  const { content } = entry;
  const { t } = useTranslation();
  const index = useTimetable();
  const isOverdue = useOutboxStatus(entry.reportId) === 'overdue';
  const status = isOverdue ? 'overdue' : 'pending';
  const report = { ...content, resolvedStationId: resolveStationId(content, index) };

  return (
    <Card>
      <View style={styles.header}>
        <ReportTypeTile type={content.type} />
        <View style={styles.summary}>
          <AppText variant="headline">{formatReportTitle(content, t)}</AppText>
          <AppText variant="callout" color="textMuted">
            {formatReportLocation(report, index, t)}
          </AppText>
          <ReportLine report={report} />
        </View>
      </View>
      <View style={styles.status}>
        <Tag
          label={t(`report.${status}.title`)}
          icon={isOverdue ? 'cloud-offline' : 'cloud-upload'}
          tone={isOverdue ? 'neutral' : 'accent'}
        />
        <AppText variant="caption" color="textSubtle">
          {t(`report.${status}.message`, { minutes: MAX_QUEUE_AGE_MINUTES })}
        </AppText>
      </View>
      <WithdrawPendingButton reportId={entry.reportId} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: 12 },
  summary: { flex: 1, gap: 4 },
  status: { alignItems: 'flex-start', gap: 6 },
});
