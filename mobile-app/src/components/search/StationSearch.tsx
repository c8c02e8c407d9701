import type { Station } from '@gleisfunk/timetable';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../Card';
import { NoSearchResults } from './NoSearchResults';
import { SearchField } from './SearchField';
import { StationRow } from './StationRow';
import { useSearch } from './useSearch';

const MAX_RESULT_COUNT = 8;

interface StationSearchProps {
  onSelectStation(station: Station): void;
  /** Shown in place of the results while the field is empty. */
  children?: ReactNode;
}

/** A search field with its results, for a scrolling screen. A selection empties the field. */
export function StationSearch({ onSelectStation, children }: StationSearchProps): ReactElement {
  const search = useSearch({ includesLines: false });

  function selectStation(station: Station): void {
    search.completeSearch();
    search.setQuery('');
    onSelectStation(station);
  }

  return (
    <View style={styles.container}>
      <SearchField search={search} />
      {!search.hasQuery && children}
      {search.hasQuery && search.stations.length === 0 && <NoSearchResults />}
      {search.stations.length > 0 && (
        <Card isList>
          {search.stations.slice(0, MAX_RESULT_COUNT).map((station) => (
            <StationRow key={station.id} station={station} onPress={selectStation} />
          ))}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 12 },
});
