import { getMostSevereType, getNonBusTransferLines, type LocatedReport } from '@gleisfunk/domain';
import type { Line, Station } from '@gleisfunk/timetable';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { CountBadge } from '../../components/CountBadge';
import { LineBadgeList } from '../../components/LineBadgeList';
import { areRowPropsEqual } from '../../components/report/areRowPropsEqual';
import { useTranslation } from '../../i18n/useTranslation';
import { useTimetable } from '../../store/hooks';
import { createStyles, getLineStrokeColor, MIN_TARGET_SIZE, useAppTheme } from '../../theme';

const MAX_TRANSFER_COUNT = 5;
const DOT_SIZE = 16;
const TRACK_WIDTH = 5;
const DOT_CENTER_Y = MIN_TARGET_SIZE / 2;

interface LineStopRowProps {
  line: Line;
  station: Station;
  reports: readonly LocatedReport[];
  isFirst: boolean;
  isLast: boolean;
  onPress(stationId: string): void;
}

export const LineStopRow = memo(function LineStopRow({
  line,
  station,
  reports,
  isFirst,
  isLast,
  onPress,
}: LineStopRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const color = getLineStrokeColor(line.color, useAppTheme());
  const transferLines = getNonBusTransferLines(station.id, line.id, useTimetable());
  const type = getMostSevereType(reports);
  const count = reports.length;

  return (
    <AppPressable
      testID={`line-stop-${station.id}`}
      onPress={() => onPress(station.id)}
      style={styles.row}
    >
      <View style={styles.gutter}>
        {!isFirst && <View style={[styles.track, styles.trackAbove, { backgroundColor: color }]} />}
        {!isLast && <View style={[styles.track, styles.trackBelow, { backgroundColor: color }]} />}
        <View
          style={[
            styles.dot,
            { borderColor: color },
            transferLines.length > 0 && styles.transferDot,
          ]}
        />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{station.name}</AppText>
        {transferLines.length > 0 && (
          <LineBadgeList lines={transferLines} maxCount={MAX_TRANSFER_COUNT} />
        )}
      </View>
      {type && (
        <CountBadge
          count={count}
          type={type}
          aria-label={t('common.reportCount', { count })}
          style={styles.badge}
        />
      )}
    </AppPressable>
  );
}, areRowPropsEqual);

const useStyles = createStyles(({ colors, radii }) => ({
  row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', gap: 14, paddingHorizontal: 18 },
  gutter: { width: DOT_SIZE, alignItems: 'center' },
  track: { position: 'absolute', width: TRACK_WIDTH },
  trackAbove: { top: 0, height: DOT_CENTER_Y },
  trackBelow: { top: DOT_CENTER_Y, bottom: 0 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: DOT_CENTER_Y - DOT_SIZE / 2,
    borderRadius: radii.full,
    borderWidth: 3.5,
    backgroundColor: colors.surface,
  },
  transferDot: { borderColor: colors.text },
  text: { flex: 1, gap: 4, paddingTop: 13, paddingBottom: 4 },
  badge: { alignSelf: 'flex-start', marginTop: 9 },
}));
