import {
  getNonBusTransferLines,
  getRunTimeSeconds,
  roundToMinutes,
  type TripLeg,
} from '@gleisfunk/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../../components/AppPressable';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { LineBadgeList } from '../../../components/LineBadgeList';
import { useRowLimit } from '../../../components/useRowLimit';
import { useTranslation } from '../../../i18n/useTranslation';
import { useTimetable } from '../../../store/hooks';
import { getLineStrokeColor, useAppTheme } from '../../../theme';
import { StopHeader } from '../timeline/StopHeader';
import { Track } from '../timeline/Track';
import { useTransferLineCount } from '../timeline/useTransferLineCount';

interface StopListProps {
  leg: TripLeg;
  /** The list runs from this stop to the last. */
  firstIndex: number;
  selectedIndex: number | null;
  /** Default: true. The times count from the stop before `firstIndex`. */
  showsMinutes?: boolean;
  onSelectStop(stopIndex: number): void;
}

export function StopList(props: StopListProps): ReactElement {
  const { leg, firstIndex, selectedIndex, showsMinutes = true, onSelectStop } = props;
  const { t } = useTranslation();
  const maxLineCount = useTransferLineCount();
  const timetable = useTimetable();
  const rowLimit = useRowLimit();
  const color = getLineStrokeColor(leg.line.color, useAppTheme());

  function formatMinutes(stopIndex: number): string {
    const runTimeSeconds = getRunTimeSeconds(leg, firstIndex - 1, stopIndex);
    return t('trip.minutes', { minutes: roundToMinutes(runTimeSeconds) });
  }

  return (
    <Card isList style={styles.card}>
      {leg.stops
        .slice(firstIndex)
        .slice(0, rowLimit)
        .map(({ name, stationId }, listIndex) => {
          const stopIndex = firstIndex + listIndex;
          const isSelected = stopIndex === selectedIndex;
          const lines = getNonBusTransferLines(stationId, leg.line.id, timetable);
          const unselectedMarker = lines.length > 0 ? 'interchange' : 'stop';
          return (
            <AppPressable
              key={stopIndex}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => onSelectStop(stopIndex)}
              style={styles.row}
            >
              <Track
                color={color}
                above={listIndex === 0 ? 'none' : 'ahead'}
                below={stopIndex === leg.stops.length - 1 ? 'none' : 'ahead'}
                marker={isSelected ? 'current' : unselectedMarker}
              />
              <View style={styles.content}>
                <StopHeader title={name} time={showsMinutes ? formatMinutes(stopIndex) : null}>
                  {isSelected && <Icon name="checkmark-circle" color="accent" />}
                </StopHeader>
                {lines.length > 0 && (
                  <LineBadgeList lines={lines} maxCount={maxLineCount} style={styles.lines} />
                )}
              </View>
            </AppPressable>
          );
        })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: 8, paddingRight: 16 },
  row: { flexDirection: 'row', gap: 4 },
  content: { flex: 1 },
  lines: { marginTop: -8, paddingBottom: 6 },
});
