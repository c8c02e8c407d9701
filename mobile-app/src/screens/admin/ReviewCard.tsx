import type { LocatedReport } from '@gleisfunk/domain';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { InlineNotice } from '../../components/InlineNotice';
import { ReportLine } from '../../components/report/ReportLine';
import { useAgeMinutes } from '../../components/report/useAgeMinutes';
import { ReportTypeTile } from '../../components/ReportTypeTile';
import { Tag } from '../../components/Tag';
import { useServerAction } from '../../components/useServerAction';
import {
  formatAge,
  formatOrigin,
  formatReportLocation,
  formatReportTitle,
} from '../../i18n/formatReport';
import type { Translate } from '../../i18n/translator';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore, useTimetable } from '../../store/hooks';
import { HideReportSheet } from './HideReportSheet';

/** A hidden report waits in the queue far longer than a rider ever sees a report. */
function formatQueueAge(ageMinutes: number, t: Translate): string {
  if (ageMinutes >= minutesInDay) {
    return t('admin.queue.daysAgo', { count: Math.floor(ageMinutes / minutesInDay) });
  }
  if (ageMinutes >= minutesInHour) {
    return t('admin.queue.hoursAgo', { hours: Math.floor(ageMinutes / minutesInHour) });
  }
  return formatAge(ageMinutes, t);
}

/** Shows nothing about the author, not even the emoji. */
export function ReviewCard({ report }: { report: LocatedReport }): ReactElement {
  const { t } = useTranslation();
  const timetable = useTimetable();
  const ageMinutes = useAgeMinutes(report);
  const isExpired = useAppStore('clock', ({ now }) => now >= report.expiresAt);
  const moderateReport = useAppStore('moderation', (state) => state.moderateReport);
  const { isPending, failure, runAction } = useServerAction();
  const [isConfirmingHide, setIsConfirmingHide] = useState(false);

  return (
    <Card testID={`review-${report.id}`}>
      <View accessible style={styles.header}>
        <ReportTypeTile type={report.type} />
        <View style={styles.summary}>
          <View style={styles.titleRow}>
            <AppText variant="headline">{formatReportTitle(report, t)}</AppText>
            <AppText variant="caption" color="textSubtle">
              {formatQueueAge(ageMinutes, t)}
            </AppText>
          </View>
          <AppText variant="callout" color="textMuted">
            {formatReportLocation(report, timetable, t)} · {formatOrigin(report, t)}
          </AppText>
          <ReportLine report={report} />
        </View>
      </View>
      {report.comment !== null && <AppText style={styles.comment}>{report.comment}</AppText>}
      <View style={styles.tags}>
        <Tag tone="error" icon="flag" label={t('admin.queue.flags', { count: report.flagCount })} />
        <Tag
          icon="checkmark-circle"
          label={t('report.confirmed', { count: report.confirmCount })}
        />
        <Tag icon="close-circle" label={t('admin.queue.denials', { count: report.denyCount })} />
      </View>
      {isExpired && (
        <AppText variant="caption" color="textMuted">
          {t('admin.queue.expired')}
        </AppText>
      )}
      {failure !== null && <InlineNotice variant="error" message={failure} />}
      <ButtonRow>
        <Button
          label={t('admin.queue.hide')}
          icon="eye-off"
          variant="destructiveSecondary"
          isCompact
          isDisabled={isPending}
          onPress={() => setIsConfirmingHide(true)}
        />
        <Button
          label={t('admin.queue.keep')}
          icon="checkmark"
          variant="secondary"
          isCompact
          isLoading={isPending}
          onPress={() => runAction(() => moderateReport(report.id, 'keep'))}
        />
      </ButtonRow>
      <HideReportSheet
        reportId={report.id}
        isVisible={isConfirmingHide}
        onClose={() => setIsConfirmingHide(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: 12 },
  summary: { flex: 1, gap: 4 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  comment: { fontSize: 16, lineHeight: 23 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
