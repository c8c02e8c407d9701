import { findNearestStations } from '@gleisfunk/domain';
import type { NearbyStation, Station } from '@gleisfunk/timetable';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import { useTimetable } from '../../store/hooks';
import { useAppTheme } from '../../theme';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { LocationFailureNotice } from './LocationFailureNotice';
import { StationRow } from './StationRow';
import { useLocationRequest } from './useLocationRequest';

interface NearbyStationsProps {
  onSelectStation(station: Station): void;
}

/** Reads the position only when the rider taps, and keeps only the resulting stations. */
export function NearbyStations({ onSelectStation }: NearbyStationsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const index = useTimetable();
  const [nearbyStations, setNearbyStations] = useState<NearbyStation[]>([]);
  const request = useLocationRequest((position) =>
    setNearbyStations(findNearestStations(position, index)),
  );
  const hasStations = nearbyStations.length > 0;

  return (
    <Section title={t('search.nearby.title')}>
      <Card isList>
        {nearbyStations.map(({ station, distanceMeters }) => (
          <StationRow
            key={station.id}
            station={station}
            distanceMeters={distanceMeters}
            onPress={onSelectStation}
          />
        ))}
        <ListRow
          icon={hasStations ? 'refresh' : 'locate'}
          tone="accent"
          title={t(hasStations ? 'search.nearby.refresh' : 'search.nearby.action')}
          subtitle={hasStations ? undefined : t('search.nearby.reason')}
          trailing={request.isPending && <ActivityIndicator color={colors.accent} />}
          isDisabled={request.isPending}
          onPress={request.start}
        />
      </Card>
      <LocationFailureNotice request={request} />
    </Section>
  );
}
