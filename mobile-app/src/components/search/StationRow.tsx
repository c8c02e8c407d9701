import type { Station } from '@gleisfunk/timetable';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import { useTimetable } from '../../store/hooks';
import { AppText } from '../AppText';
import { LineBadgeList } from '../LineBadgeList';
import { ListRow } from '../ListRow';
import { formatDistance } from './formatDistance';
import { useFittingLineCount } from './useFittingLineCount';

const RESERVED_WIDTH = 170;

interface StationRowProps {
  station: Station;
  distanceMeters?: number;
  trailing?: ReactNode;
  onPress(station: Station): void;
}

export const StationRow = memo(function StationRow({
  station,
  distanceMeters,
  trailing,
  onPress,
}: StationRowProps): ReactElement {
  const { t, locale } = useTranslation();
  const lines = useTimetable().getStationLines(station.id);
  const maxLineCount = useFittingLineCount(RESERVED_WIDTH);

  return (
    <ListRow
      testID={`station-row-${station.id}`}
      title={station.name}
      trailing={trailing}
      onPress={() => onPress(station)}
    >
      <View style={styles.details}>
        <LineBadgeList lines={lines} maxCount={maxLineCount} style={styles.lines} />
        {distanceMeters !== undefined && (
          <AppText variant="caption" color="textMuted">
            {formatDistance(distanceMeters, locale, t)}
          </AppText>
        )}
      </View>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  details: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: 2 },
  lines: { flex: 1 },
});
