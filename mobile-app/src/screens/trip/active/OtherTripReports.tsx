import type { LocatedReport, Trip } from '@gleisfunk/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useFeedLoading } from '../../../components/report/useFeedLoading';
import { Section } from '../../../components/Section';
import { Skeleton } from '../../../components/Skeleton';
import { useTranslation } from '../../../i18n/useTranslation';
import { useAppStore } from '../../../store/hooks';
import { LegRow } from '../LegRow';
import { MatchRow } from '../timeline/MatchRow';

interface OtherTripReportsProps {
  trip: Trip;
  /** All matching reports, ranked. */
  reports: readonly LocatedReport[];
}

/** Lists the planned change, and the matching reports that have no stop in the timeline. */
export function OtherTripReports({ trip, reports }: OtherTripReportsProps): ReactElement {
  const { t } = useTranslation();
  const isLoading = useFeedLoading();
  const matches = useAppStore('trip', (state) => state.matchesByReportId);
  const { nextLeg } = trip;
  const nextLegReports = reports.filter(({ id }) => matches.get(id)?.legName === 'nextLeg');
  const elsewhereReports = reports.filter(({ id }) => {
    const match = matches.get(id);
    return match?.legName === 'leg' && match.stopIndex === null;
  });

  return (
    <>
      {nextLeg !== null && (
        <Section title={t('trip.sections.nextLeg')}>
          <Card isList>
            <LegRow leg={nextLeg} />
            {nextLegReports.length > 0 && (
              <View style={styles.nextLegReports}>
                {nextLegReports.map((report) => (
                  <MatchRow key={report.id} report={report} showsStation />
                ))}
              </View>
            )}
          </Card>
        </Section>
      )}
      <Section title={t('trip.sections.elsewhere')}>
        <Card testID="reports-elsewhere" style={styles.reports}>
          {elsewhereReports.map((report) => (
            <MatchRow key={report.id} report={report} showsStation />
          ))}
          {elsewhereReports.length === 0 &&
            (isLoading ? (
              <Skeleton width={140} height={20} />
            ) : (
              <AppText color="textMuted">{t('common.noReports')}</AppText>
            ))}
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  reports: { gap: 8 },
  nextLegReports: { gap: 8, paddingHorizontal: 16, paddingBottom: 12 },
});
