import {
  getImpairedLineIds,
  getMinutesToStop,
  getStop,
  getStopTransfers,
  getTripProgress,
  type LocatedReport,
  type StopTransfers,
  type Trip,
} from '@gleisfunk/domain';
import { getElement, groupByKey } from '@gleisfunk/timetable';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useRowLimit } from '../../../components/useRowLimit';
import { useTranslation } from '../../../i18n/useTranslation';
import { useAppStore, useNow, useTimetable } from '../../../store/hooks';
import { PassedStopsRow } from './PassedStopsRow';
import { StopRow } from './StopRow';

interface TimelineProps {
  trip: Trip;
  /** All matching reports, ranked. */
  reports: readonly LocatedReport[];
}

/** Keeps an impairment of any other line from re-rendering the stop's row. */
function filterTransferLineIds(
  lineIds: ReadonlySet<string>,
  { lines, walkingConnections }: StopTransfers,
): string[] {
  return [...lines, ...walkingConnections.flatMap((connection) => connection.lines)]
    .map((line) => line.id)
    .filter((lineId) => lineIds.has(lineId));
}

export function Timeline({ trip, reports }: TimelineProps): ReactElement {
  const { t } = useTranslation();
  const timetable = useTimetable();
  const now = useNow();
  const rowLimit = useRowLimit();
  const progress = getTripProgress(trip, now);
  const matches = useAppStore('trip', (state) => state.matchesByReportId);
  const confirmStop = useAppStore('trip', (state) => state.confirmStop);
  const impairedLineIds = useAppStore(
    'reports',
    useShallow((state) => getImpairedLineIds(state.reports)),
  );
  const [arePassedStopsVisible, setArePassedStopsVisible] = useState(false);
  const [isArrivalSheetVisible, setIsArrivalSheetVisible] = useState(false);
  const { leg } = trip;
  const hasPlannedChange = trip.nextLeg !== null;

  const transfersByStopIndex = useMemo(
    () => leg.stops.map(({ stationId }) => getStopTransfers(stationId, leg.line.id, timetable)),
    [leg, timetable],
  );
  const reportsByStopIndex = useMemo(
    () =>
      groupByKey(reports, ({ id }) => {
        const match = matches.get(id);
        return match?.legName === 'leg' ? match.stopIndex : null;
      }),
    [reports, matches],
  );

  const selectStop = useCallback(
    (stopIndex: number) => {
      if (stopIndex === leg.exitIndex && !hasPlannedChange) {
        setIsArrivalSheetVisible(true);
      } else {
        setArePassedStopsVisible(false);
        confirmStop(stopIndex);
      }
    },
    [
      confirmStop,
      hasPlannedChange,
      leg.exitIndex,
      setArePassedStopsVisible,
      setIsArrivalSheetVisible,
    ],
  );

  const stopIndexes = leg.stops
    .map((_, index) => index)
    .slice(leg.boardingIndex, leg.exitIndex + 1);
  // A stop that only the estimate has passed can have reports, which must stay visible.
  const isCollapsible = (index: number) =>
    index < progress.stopIndex && !reportsByStopIndex.has(index);
  const passedCount = progress.stopIndex - leg.boardingIndex;

  return (
    <>
      <Card isList testID="trip-timeline" style={styles.card}>
        {passedCount > 0 && (
          <PassedStopsRow
            stopCount={passedCount}
            isExpanded={arePassedStopsVisible}
            onPress={() => setArePassedStopsVisible(!arePassedStopsVisible)}
          />
        )}
        {stopIndexes
          .filter((index) => arePassedStopsVisible || !isCollapsible(index))
          .slice(0, rowLimit)
          .map((index) => (
            <StopRow
              key={index}
              leg={leg}
              stopIndex={index}
              currentIndex={progress.stopIndex}
              isEstimated={progress.isEstimated}
              hasPlannedChange={hasPlannedChange}
              minutes={getMinutesToStop(trip, progress, index)}
              reports={reportsByStopIndex.get(index)}
              transfers={getElement(transfersByStopIndex, index)}
              impairedLineIds={filterTransferLineIds(
                impairedLineIds,
                getElement(transfersByStopIndex, index),
              )}
              onPress={selectStop}
            />
          ))}
      </Card>
      <AppText variant="caption" color="textMuted" style={styles.footnote}>
        {t('trip.timeline.footnote')}
      </AppText>
      <ConfirmSheet
        isVisible={isArrivalSheetVisible}
        title={t('trip.arrival.title', { station: getStop(leg, leg.exitIndex).name })}
        message={t('trip.arrival.message')}
        confirmLabel={t('trip.arrival.action')}
        cancelLabel={t('trip.arrival.cancel')}
        onConfirm={() => confirmStop(leg.exitIndex)}
        onCancel={() => setIsArrivalSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: 8, paddingRight: 16 },
  footnote: { marginTop: -4, paddingHorizontal: 4 },
});
