import { MAX_QUEUE_AGE_MINUTES, resolveStationId, type ReportContent } from '@gleisfunk/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatReportLocation, formatReportTitle } from '../../i18n/formatReport';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore, useTimetable } from '../../store/hooks';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ReportTypeTile } from '../ReportTypeTile';
import { Tag } from '../Tag';
import { ReportLine } from './ReportLine';

interface PendingReportsProps {
  /** Lists only the reports for this station. */
  stationId?: string;
  /** Lists only the reports for this line. */
  lineId?: string;
}

/** Renders one card per report of the rider that is still in the outbox. */
export function PendingReports({ stationId, lineId }: PendingReportsProps): ReactElement {
  const index = useTimetable();
  const entries = useAppStore('outbox', (state) => state.entries);
  const pendingReports = entries
    .filter((entry) => entry.kind === 'report')
    .filter(({ content }) => lineId === undefined || content.lineId === lineId)
    .filter(
      ({ content }) => stationId === undefined || resolveStationId(content, index) === stationId,
    );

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
