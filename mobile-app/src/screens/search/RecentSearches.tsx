import type { Line, Station } from '@gleisfunk/timetable';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { LineRow } from '../../components/search/LineRow';
import { StationRow } from '../../components/search/StationRow';
import { Section } from '../../components/Section';
import { SectionAction } from '../../components/SectionAction';
import { formatLineName } from '../../i18n/formatTransit';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore, useStores, useTimetable } from '../../store/hooks';
import type { RecentSearch } from '../../store/map/createSearchStore';

interface RecentSearchesProps {
  onSelectStation(station: Station): void;
  onSelectLine(line: Line): void;
}

export function RecentSearches({
  onSelectStation,
  onSelectLine,
}: RecentSearchesProps): ReactElement | null {
  const { t } = useTranslation();
  const index = useTimetable();
  const { removeRecentSearch, clearRecentSearches } = useStores().search.getState();
  const recentSearches = useAppStore('search', (state) => state.recentSearches);

  function resolveEntry({ type, id }: RecentSearch): { name: string; row: ReactElement } | null {
    if (type === 'line') {
      const line = index.getLine(id);
      return line
        ? {
            name: formatLineName(line, t),
            row: <LineRow line={line} trailing={false} onPress={onSelectLine} />,
          }
        : null;
    }
    const station = index.getStation(id);
    return station
      ? {
          name: station.name,
          row: <StationRow station={station} trailing={false} onPress={onSelectStation} />,
        }
      : null;
  }

  const items = recentSearches.flatMap((entry) => {
    const resolvedEntry = resolveEntry(entry);
    return resolvedEntry ? [{ entry, ...resolvedEntry }] : [];
  });
  if (items.length === 0) {
    return null;
  }

  return (
    <Section
      title={t('search.recent.title')}
      trailing={<SectionAction label={t('search.recent.clear')} onPress={clearRecentSearches} />}
    >
      <Card isList>
        {items.map(({ entry, name, row }) => (
          <View key={`${entry.type}:${entry.id}`} style={styles.item}>
            <View style={styles.row}>{row}</View>
            <IconButton
              icon="close"
              label={t('search.recent.remove', { name })}
              variant="plain"
              color="textSubtle"
              onPress={() => removeRecentSearch(entry)}
            />
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  row: { flex: 1 },
});
