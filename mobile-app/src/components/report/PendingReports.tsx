import { MAX_QUEUE_AGE_MINUTES, resolveStationId } from '@gleisfunk/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatReportLocation, formatReportTitle } from '../../i18n/formatReport';
import { useTranslation } from '../../i18n/useTranslation';
import { useTimetable } from '../../store/hooks';
import type { ReportEntry } from '../../store/outbox/outboxEntry';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ReportTypeTile } from '../ReportTypeTile';
import { Tag } from '../Tag';
import { ReportLine } from './ReportLine';
import { useOutboxStatus } from './useOutboxStatus';
import { usePendingReports, type PendingReportFilter } from './usePendingReports';
import { WithdrawPendingSheet } from './WithdrawPendingSheet';

/** Renders one card per report of the rider that is still in the outbox. */
export function PendingReports(filter: PendingReportFilter): ReactElement {
  const pendingReports = usePendingReports(filter);
  // Held above the cards, so that the sheet stays open if the report is sent meanwhile.
  const [reportIdToWithdraw, setReportIdToWithdraw] = useState<string | null>(null);
  return (
    <>
      {pendingReports.map((entry) => (
        <PendingReportCard
          key={entry.reportId}
          entry={entry}
          onWithdraw={() => setReportIdToWithdraw(entry.reportId)}
        />
      ))}
      {reportIdToWithdraw !== null && (
        <WithdrawPendingSheet
          reportId={reportIdToWithdraw}
          onClose={() => setReportIdToWithdraw(null)}
        />
      )}
    </>
  );
}

interface PendingReportCardProps {
  entry: ReportEntry;
  onWithdraw: () => void;
}

function PendingReportCard({ entry, onWithdraw }: PendingReportCardProps): ReactElement {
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
      <Button
        label={t('report.detail.withdraw')}
        icon="arrow-undo-outline"
        variant="muted"
        isCompact
        onPress={onWithdraw}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: 12 },
  summary: { flex: 1, gap: 4 },
  status: { alignItems: 'flex-start', gap: 6 },
});
