import { getStop, type LocatedReport, type TripLeg } from '@gleisfunk/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { useTranslation } from '../../../i18n/useTranslation';
import { LegRow } from '../LegRow';
import { MatchRow } from '../timeline/MatchRow';

interface NextLegSectionProps {
  nextLeg: TripLeg;
  reports: readonly LocatedReport[];
}

export function NextLegSection({ nextLeg, reports }: NextLegSectionProps): ReactElement {
  const { t } = useTranslation();
  const { boardingIndex, exitIndex, isExitChosen } = nextLeg;
  const stationRange = `${getStop(nextLeg, boardingIndex).name} – ${getStop(nextLeg, exitIndex).name}`;
  return (
    <Section title={t('trip.sections.nextLeg')}>
      <Card isList testID="next-leg">
        <LegRow leg={nextLeg} subtitle={isExitChosen ? stationRange : undefined} />
        {reports.length > 0 && (
          <View style={styles.reports}>
            {reports.map((report) => (
              <MatchRow key={report.id} report={report} showsStation />
            ))}
          </View>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ reports: { gap: 8, paddingHorizontal: 16, paddingBottom: 12 } });
