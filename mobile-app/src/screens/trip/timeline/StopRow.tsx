import { getStop, type LocatedReport, type StopTransfers, type TripLeg } from '@gleisfunk/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { areRowPropsEqual } from '../../../components/report/areRowPropsEqual';
import { useTranslation } from '../../../i18n/useTranslation';
import { getLineStrokeColor, useAppTheme } from '../../../theme';
import { MatchRow } from './MatchRow';
import { selectVisibleTransfers } from './selectVisibleTransfers';
import { StopHeader } from './StopHeader';
import { Track, type MarkerStyle, type SegmentStyle } from './Track';
import { TransferList } from './TransferList';

interface StopRowProps {
  leg: TripLeg;
  stopIndex: number;
  currentIndex: number;
  isEstimated: boolean;
  hasPlannedChange: boolean;
  minutes: number;
  reports: readonly LocatedReport[] | undefined;
  transfers: StopTransfers;
  impairedLineIds: readonly string[];
  onPress(stopIndex: number): void;
}

/** Returns the style of the segment that starts at the stop `segmentIndex`. */
function getSegmentStyle(props: StopRowProps, segmentIndex: number): SegmentStyle {
  const { leg, currentIndex, isEstimated } = props;
  const hasPassedStops = currentIndex > leg.boardingIndex;
  if (segmentIndex >= leg.exitIndex || (segmentIndex < leg.boardingIndex && !hasPassedStops)) {
    return 'none';
  }
  if (segmentIndex < currentIndex) {
    return 'passed';
  }
  return segmentIndex === currentIndex && isEstimated ? 'estimated' : 'ahead';
}

function getMarkerStyle({ stopIndex, currentIndex }: StopRowProps, isMajor: boolean): MarkerStyle {
  if (stopIndex <= currentIndex) {
    return stopIndex === currentIndex ? 'current' : 'passed';
  }
  return isMajor ? 'interchange' : 'stop';
}

export const StopRow = memo(function StopRow(props: StopRowProps): ReactElement {
  const { leg, stopIndex, currentIndex, minutes, reports, transfers, impairedLineIds } = props;
  const { t } = useTranslation();
  const theme = useAppTheme();
  const { name, stationId } = getStop(leg, stopIndex);

  const isPassed = stopIndex < currentIndex;
  const isExit = stopIndex === leg.exitIndex;
  const isInterchange = transfers.lines.some(({ mode }) => mode !== 'bus');
  const isBusRide = leg.line.mode === 'bus';
  const visibleTransfers = selectVisibleTransfers(transfers, {
    isExit,
    isBusRide,
    impairedLineIds,
  });
  const showsTransfers = stopIndex > currentIndex || isExit;
  const exitNote = t(`trip.timeline.${props.hasPlannedChange ? 'change' : 'exit'}`);
  const title = isExit && leg.isExitChosen ? `${name} · ${exitNote}` : name;
  const time = stopIndex === currentIndex ? t('trip.timeline.now') : t('trip.minutes', { minutes });

  return (
    <View style={styles.row}>
      <Track
        color={getLineStrokeColor(leg.line.color, theme)}
        above={getSegmentStyle(props, stopIndex - 1)}
        below={getSegmentStyle(props, stopIndex)}
        marker={getMarkerStyle(props, isExit || isInterchange)}
      />
      <View style={[styles.content, isExit && styles.lastContent]}>
        <AppPressable
          aria-label={isPassed ? title : `${title}, ${time}`}
          accessibilityHint={t('trip.timeline.stopHint')}
          haptic="action"
          onPress={() => props.onPress(stopIndex)}
        >
          <StopHeader
            title={title}
            time={isPassed ? null : time}
            variant={isExit ? 'headline' : 'bodyStrong'}
            color={isPassed ? 'textSubtle' : 'text'}
          >
            {showsTransfers && visibleTransfers.collapsedBusCount > 0 && (
              <View style={styles.buses}>
                <Icon name="bus" size={13} color="textSubtle" />
                <AppText variant="caption" color="textSubtle">
                  +{visibleTransfers.collapsedBusCount}
                </AppText>
              </View>
            )}
          </StopHeader>
        </AppPressable>
        {showsTransfers && (
          <TransferList transfers={visibleTransfers} impairedLineIds={impairedLineIds} />
        )}
        {reports !== undefined && (
          <View style={styles.reports}>
            {reports.map((report) => (
              <MatchRow
                key={report.id}
                report={report}
                showsStation={report.resolvedStationId !== stationId}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}, areRowPropsEqual);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4 },
  content: { flex: 1 },
  buses: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  lastContent: { paddingBottom: 6 },
  reports: { gap: 6, paddingTop: 2, paddingBottom: 6 },
});
