import { rankStations, type Line, type Station } from '@gleisfunk/timetable';
import { useCallback, useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { LineRow } from '../../components/search/LineRow';
import { NearbyStations } from '../../components/search/NearbyStations';
import { NoSearchResults } from '../../components/search/NoSearchResults';
import { SearchField } from '../../components/search/SearchField';
import { StationRow } from '../../components/search/StationRow';
import { useSearch } from '../../components/search/useSearch';
import { Section } from '../../components/Section';
import { useBottomInset } from '../../components/useBottomInset';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/routeParams';
import { useStores, useTimetable } from '../../store/hooks';
import { SCREEN_MARGIN } from '../../theme';
import { RecentSearches } from './RecentSearches';

const MAIN_STATION_COUNT = 5;

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  const { timetable } = useTimetable();
  const { addRecentSearch } = useStores().search.getState();
  const bottomInset = useBottomInset();
  const search = useSearch({ includesLines: true });
  const mainStations = useMemo(
    () =>
      rankStations(timetable)
        .slice(0, MAIN_STATION_COUNT)
        .map(({ station }) => station),
    [timetable],
  );
  const stations = search.hasQuery ? search.stations : mainStations;
  const { completeSearch } = search;

  const openStation = useCallback(
    (station: Station) => {
      completeSearch();
      addRecentSearch({ type: 'station', id: station.id });
      navigation.navigate('Station', { stationId: station.id });
    },
    [addRecentSearch, completeSearch, navigation],
  );

  function openLine(line: Line): void {
    completeSearch();
    addRecentSearch({ type: 'line', id: line.id });
    navigation.navigate('Line', { lineId: line.id });
  }

  return (
    <Screen hasBackButton={false} isScrollable={false} testID="search-screen">
      <View style={styles.header}>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
        <SearchField
          search={search}
          placeholder={t('search.placeholder')}
          autoFocus
          style={styles.field}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset + SCREEN_MARGIN }]}
      >
        {!search.hasQuery && (
          <>
            <RecentSearches onSelectStation={openStation} onSelectLine={openLine} />
            <NearbyStations
              onSelectStation={({ id }) => navigation.navigate('Station', { stationId: id })}
            />
          </>
        )}
        {search.lines.length > 0 && (
          <Section title={t('search.lines')}>
            <Card isList>
              {search.lines.map((line) => (
                <LineRow key={line.id} line={line} onPress={openLine} />
              ))}
            </Card>
          </Section>
        )}
        {stations.length > 0 && (
          <Section title={t(search.hasQuery ? 'search.stations' : 'search.mainStations')}>
            <Card isList>
              {stations.map((station) => (
                <StationRow key={station.id} station={station} onPress={openStation} />
              ))}
            </Card>
          </Section>
        )}
        {stations.length === 0 && search.lines.length === 0 && <NoSearchResults />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: 8,
  },
  field: { flex: 1 },
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
});
