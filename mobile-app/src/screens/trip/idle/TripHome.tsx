import type { Station } from '@gleisfunk/timetable';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { NearbyStations } from '../../../components/search/NearbyStations';
import { StationSearch } from '../../../components/search/StationSearch';
import { Section } from '../../../components/Section';
import { useTranslation } from '../../../i18n/useTranslation';
import { useAppStore } from '../../../store/hooks';
import { RecentTrips } from './RecentTrips';
import { TripSummaryCard } from './TripSummaryCard';

const FEATURES = [
  { key: 'reports', icon: 'notifications' },
  { key: 'reminder', icon: 'exit' },
  { key: 'privacy', icon: 'lock-closed' },
] as const;

/** The Trip tab without a trip. */
export function TripHome(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useAppStore('trip', (state) => state.summary);
  const hasRecentTrips = useAppStore('tripPreferences', (state) => state.recentTrips.length > 0);
  const selectStation = ({ id }: Station) => navigation.navigate('StartTrip', { stationId: id });

  return (
    <Screen
      largeTitle={t('common.tabs.Trip')}
      subtitle={summary === null ? t('trip.home.subtitle') : undefined}
      testID="trip-home"
    >
      {summary !== null && <TripSummaryCard summary={summary} />}
      <StationSearch onSelectStation={selectStation}>
        <RecentTrips />
        <NearbyStations onSelectStation={selectStation} />
        {!hasRecentTrips && (
          <Section title={t('trip.home.featuresTitle')}>
            <Card isList>
              {FEATURES.map(({ key, icon }) => (
                <ListRow
                  key={key}
                  icon={icon}
                  tone="accent"
                  title={t(`trip.home.features.${key}.title`)}
                  subtitle={t(`trip.home.features.${key}.message`)}
                />
              ))}
            </Card>
          </Section>
        )}
      </StationSearch>
    </Screen>
  );
}
