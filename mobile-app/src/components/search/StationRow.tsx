import type { Station } from '@gleisfunk/timetable';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import { useTimetable } from '../../store/hooks';
import { LineBadgeList } from '../LineBadgeList';
import { ListRow } from '../ListRow';
import { formatDistance } from './formatDistance';

const MAX_LINE_COUNT = 5;

interface StationRowProps {
  station: Station;
  distanceMeters?: number;
  trailing?: ReactNode;
  onPress(station: Station): void;
}

export function StationRow({
  station,
  distanceMeters,
  trailing,
  onPress,
}: StationRowProps): ReactElement {
  const { t, locale } = useTranslation();
  const lines = useTimetable().getStationLines(station.id);
  return (
    <ListRow
      testID={`station-row-${station.id}`}
      title={station.name}
      value={distanceMeters === undefined ? undefined : formatDistance(distanceMeters, locale, t)}
      trailing={trailing}
      onPress={() => onPress(station)}
    >
      <LineBadgeList lines={lines} maxCount={MAX_LINE_COUNT} style={styles.lines} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  lines: { marginTop: 2 },
});
