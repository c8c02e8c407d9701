import { getReportPoint } from '@gleisfunk/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { formatReportLocation } from '../../i18n/formatReport';
import { useTranslation } from '../../i18n/useTranslation';
import { useTimetable } from '../../store/hooks';
import type { ReportForm } from './useReportForm';

export function LocationField({ location }: Pick<ReportForm, 'location'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const index = useTimetable();

  function openPicker(): void {
    const position =
      location && (getReportPoint(location) ?? index.getStation(location.stationId ?? ''));
    const center = position ? { lat: position.lat, lon: position.lon } : undefined;
    navigation.navigate('PickReportLocation', { mode: 'change', center });
  }

  return (
    <Section title={t('report.form.where')}>
      <Card isList>
        <ListRow
          title={
            location === null
              ? t('report.form.chooseLocation')
              : formatReportLocation(location, index, t)
          }
          leading={<Icon name={location?.stationId ? 'train' : 'location'} color="textMuted" />}
          trailing={
            location && (
              <AppText variant="bodyStrong" color="accent">
                {t('common.change')}
              </AppText>
            )
          }
          onPress={openPicker}
        />
      </Card>
    </Section>
  );
}
