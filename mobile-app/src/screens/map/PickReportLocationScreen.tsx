import type { Station } from '@gleisfunk/timetable';
import { StackActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { NearbyStations } from '../../components/search/NearbyStations';
import { StationSearch } from '../../components/search/StationSearch';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/routeParams';
import type { ReportLocation } from '../../navigation/routes/reportRoutes';
import { PointPicker } from './PointPicker';
import { useBackHandler } from './useBackHandler';

export function PickReportLocationScreen({
  navigation,
  route,
}: ScreenProps<'PickReportLocation'>): ReactElement {
  const { t } = useTranslation();
  const [isPickingPoint, setIsPickingPoint] = useState(false);
  const closePointPicker = (): void => setIsPickingPoint(false);
  useBackHandler(isPickingPoint, closePointPicker);

  function pickLocation(location: ReportLocation): void {
    if (route.params.mode === 'start') {
      navigation.replace('NewReport', { source: 'map', location });
    } else {
      navigation.dispatch(StackActions.popTo('NewReport', { location }, { merge: true }));
    }
  }

  function pickStation(station: Station): void {
    pickLocation({ stationId: station.id });
  }

  if (isPickingPoint) {
    return (
      <PointPicker
        startCenter={route.params.center}
        onPick={(point) => pickLocation({ point })}
        onBack={closePointPicker}
      />
    );
  }
  return (
    <Screen isModal title={t('map.pickLocation.title')}>
      <StationSearch onSelectStation={pickStation}>
        <NearbyStations onSelectStation={pickStation} />
        <Card isList>
          <ListRow
            icon="location"
            tone="accent"
            title={t('map.pickLocation.pickOnMap')}
            subtitle={t('map.pickLocation.pickOnMapDetail')}
            onPress={() => setIsPickingPoint(true)}
          />
        </Card>
      </StationSearch>
    </Screen>
  );
}
