import type { LocatedReport } from '@gleisfunk/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useFeedLoading } from '../../../components/report/useFeedLoading';
import { Section } from '../../../components/Section';
import { SkeletonBlock } from '../../../components/SkeletonBlock';
import { useTranslation } from '../../../i18n/useTranslation';
import { MatchRow } from '../timeline/MatchRow';

/** Lists the reports on the rider's line that have no stop in the timeline. */
export function ElsewhereSection({ reports }: { reports: readonly LocatedReport[] }): ReactElement {
  const { t } = useTranslation();
  const isLoading = useFeedLoading();
  const isEmpty = reports.length === 0;
  return (
    <Section title={t('trip.sections.elsewhere')}>
      <Card testID="reports-elsewhere" style={styles.card}>
        {reports.map((report) => (
          <MatchRow key={report.id} report={report} showsStation />
        ))}
        {isEmpty && isLoading && <SkeletonBlock width={140} height={20} />}
        {isEmpty && !isLoading && <AppText color="textMuted">{t('common.noReports')}</AppText>}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: 8 } });
