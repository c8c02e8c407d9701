import { shouldAskAboutReport, type LocatedReport, type Trip } from '@gleisfunk/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ReportTypeTile } from '../../../components/ReportTypeTile';
import { formatReportHeadline } from '../../../i18n/formatReport';
import { useTranslation } from '../../../i18n/useTranslation';
import { useAppStore, useStores, useTimetable } from '../../../store/hooks';

/** An answered question stays this long, so that a double tap cannot answer the next one. */
const ANSWERED_DURATION_MS = 1000;

interface StillTrueCardProps {
  trip: Trip;
  /** Ranked; the card asks about the first that applies. */
  reports: readonly LocatedReport[];
  stationId: string;
}

export function StillTrueCard({
  trip,
  reports,
  stationId,
}: StillTrueCardProps): ReactElement | null {
  const { t } = useTranslation();
  const stores = useStores();
  const timetable = useTimetable();
  const actionsByReportId = useAppStore('activity', (state) => state.actionsByReportId);
  const [answeredReport, setAnsweredReport] = useState<LocatedReport | null>(null);
  const isAnswered = answeredReport !== null;

  useEffect(() => {
    const timer = isAnswered
      ? setTimeout(() => setAnsweredReport(null), ANSWERED_DURATION_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [isAnswered]);

  const report =
    answeredReport ??
    reports.find(
      (candidate) =>
        shouldAskAboutReport(candidate, trip, stationId) && !(candidate.id in actionsByReportId),
    );
  if (report === undefined) {
    return null;
  }

  const dismissQuestion = () => stores.trip.getState().dismissQuestion(report.id);
  const submitAnswer = (voteKind: 'confirm' | 'deny') => {
    setAnsweredReport(report);
    dismissQuestion();
    void stores.outbox.getState().submitVote(report.id, voteKind);
    stores.toasts.getState().showToast({ messageKey: 'trip.question.thanks', tone: 'success' });
  };

  return (
    <Card testID="still-true">
      <View style={styles.header}>
        <ReportTypeTile type={report.type} size={44} />
        <View style={styles.text}>
          <AppText role="heading" variant="headline">
            {t('report.detail.question')}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatReportHeadline(report, 'none', timetable, t)}
          </AppText>
        </View>
        <IconButton
          icon="close"
          label={t('trip.question.skip')}
          variant="plain"
          color="textMuted"
          onPress={dismissQuestion}
        />
      </View>
      <ButtonRow>
        <Button
          label={t('report.detail.deny')}
          variant="secondary"
          isCompact
          isDisabled={isAnswered}
          haptic={null}
          onPress={() => submitAnswer('deny')}
        />
        <Button
          label={t('report.detail.confirm')}
          isCompact
          isDisabled={isAnswered}
          haptic={null}
          onPress={() => submitAnswer('confirm')}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, marginRight: -8 },
  text: { flex: 1, gap: 2 },
});
