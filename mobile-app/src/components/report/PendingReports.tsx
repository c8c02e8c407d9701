import { MAX_QUEUE_AGE_MINUTES, resolveStationId, type ReportContent } from '@gleisfunk/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatReportLocation, formatReportTitle } from '../../i18n/formatReport';
import { useTranslation } from '../../i18n/useTranslation';
import { useTimetable } from '../../store/hooks';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ReportTypeTile } from '../ReportTypeTile';
import { Tag } from '../Tag';
import { ReportLine } from './ReportLine';
import { usePendingReports, type PendingReportFilter } from './usePendingReports';

/** Renders one card per report of the rider that is still in the outbox. */
export function PendingReports(filter: PendingReportFilter): ReactElement {
  const pendingReports = usePendingReports(filter);
  return (
    <>
      {pendingReports.map(({ reportId, content }) => (
        <PendingReportCard key={reportId} content={content} />
      ))}
    </>
  );
}

function PendingReportCard({ content }: { content: ReportContent }): ReactElement {
  const { t } = useTranslation();
  const index = useTimetable();
  const location = { ...content, resolvedStationId: resolveStationId(content, index) };

  return (
    <Card>
      <View style={styles.header}>
        <ReportTypeTile type={content.type} />
        <View style={styles.summary}>
          <AppText variant="headline">{formatReportTitle(content, t)}</AppText>
          <AppText variant="callout" color="textMuted">
            {formatReportLocation(location, index, t)}
          </AppText>
          <ReportLine report={content} />
        </View>
      </View>
      <View style={styles.status}>
        <Tag label={t('report.pending.title')} icon="cloud-upload" tone="accent" />
        <AppText variant="caption" color="textSubtle">
          {t('report.pending.message', { minutes: MAX_QUEUE_AGE_MINUTES })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: 12 },
  summary: { flex: 1, gap: 4 },
  status: { alignItems: 'flex-start', gap: 6 },
});
