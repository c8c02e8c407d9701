import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyStateView } from '../../components/EmptyStateView';
import { Screen } from '../../components/Screen';
import { useTranslation } from '../../i18n/useTranslation';

/** For an id that a timetable refresh has removed, as an old alert can hold one. */
export function NotInTimetableScreen({ subject }: { subject: 'station' | 'line' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyStateView
        icon="help"
        tone="neutral"
        title={t(`${subject}.unknown.title`)}
        message={t(`${subject}.unknown.message`)}
        action={{
          label: t('search.label'),
          icon: 'search',
          onPress: () => navigation.navigate('Search'),
        }}
      />
    </Screen>
  );
}
