import { INSPECTION_HISTORY_WEEK_COUNT, MIN_INSPECTION_HISTORY_COUNT } from '@gleisfunk/domain';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyStateView } from '../../components/EmptyStateView';
import { ErrorStateView } from '../../components/ErrorStateView';
import { Screen } from '../../components/Screen';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { TicketReminder } from '../../components/TicketReminder';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/routeParams';
import { useAppStore, useStores, useTimetable } from '../../store/hooks';
import type { InspectionHistoryResult } from '../../store/map/createInspectionHistoryStore';
import { InspectionCharts } from './InspectionCharts';
import { NotInTimetableScreen } from './NotInTimetableScreen';

const LOADING_RESULT: InspectionHistoryResult = { status: 'loading' };
const weekCount = INSPECTION_HISTORY_WEEK_COUNT;

export function InspectionHistoryScreen({ route }: ScreenProps<'InspectionHistory'>): ReactElement {
  const { stationId } = route.params;
  const { t } = useTranslation();
  const station = useTimetable().getStation(stationId);
  const { loadHistory } = useStores().inspectionHistory.getState();
  const result = useAppStore(
    'inspectionHistory',
    (state) => state.resultsByStationId[stationId] ?? LOADING_RESULT,
  );
  // The feed turns live once Firestore is reachable again, which is the moment to reload.
  const isFeedLive = useAppStore('feed', (state) => state.status === 'live');

  useEffect(() => {
    void loadHistory(stationId);
  }, [isFeedLive, loadHistory, stationId]);

  if (!station) {
    return <NotInTimetableScreen subject="station" />;
  }
  const count = result.status === 'loaded' ? result.history?.totalCount : undefined;

  return (
    <Screen
      title={t('history.title')}
      largeTitle={station.name}
      subtitle={count === undefined ? undefined : t('history.total', { count, weekCount })}
    >
      <HistoryContent result={result} onRetry={() => void loadHistory(stationId)} />
      <TicketReminder detail={t('history.countsOnly')} />
    </Screen>
  );
}

interface HistoryContentProps {
  result: InspectionHistoryResult;
  onRetry(): void;
}

function HistoryContent({ result, onRetry }: HistoryContentProps): ReactElement {
  const { t } = useTranslation();
  if (result.status === 'loading') {
    return <ChartSkeletons />;
  }
  if (result.status !== 'loaded') {
    return <ErrorStateView isOffline={result.status === 'offline'} onRetry={onRetry} />;
  }
  return result.history ? (
    <InspectionCharts history={result.history} />
  ) : (
    <EmptyStateView
      icon="stats-chart"
      tone="inspection"
      title={t('history.notEnoughData.title')}
      message={t('history.notEnoughData.message', {
        minCount: MIN_INSPECTION_HISTORY_COUNT,
        weekCount,
      })}
    />
  );
}

function ChartSkeletons(): ReactElement {
  const { t } = useTranslation();
  const card = (
    <Card>
      <SkeletonBlock width={130} />
      <SkeletonBlock height={170} radius={14} />
    </Card>
  );
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeletons}>
      {card}
      {card}
    </View>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: 12 },
});
