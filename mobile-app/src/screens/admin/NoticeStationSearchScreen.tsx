import type { Station } from '@gleisfunk/timetable';
import type { ReactElement } from 'react';

import { EmptyStateView } from '../../components/EmptyStateView';
import { Screen } from '../../components/Screen';
import { StationSearch } from '../../components/search/StationSearch';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/routeParams';

export function NoticeStationSearchScreen({
  navigation,
  route,
}: ScreenProps<'NoticeStationSearch'>): ReactElement {
  const { t } = useTranslation();

  function addStation(station: Station): void {
    const stationIds = [...new Set([...route.params.stationIds, station.id])];
    navigation.popTo('NoticeEditor', { stationIds }, { merge: true });
  }

  return (
    <Screen title={t('admin.editor.addStation')}>
      <StationSearch onSelectStation={addStation}>
        <EmptyStateView
          icon="search"
          title={t('notices.affectedStations')}
          message={t('admin.editor.stationsHint')}
          isCompact
        />
      </StationSearch>
    </Screen>
  );
}
