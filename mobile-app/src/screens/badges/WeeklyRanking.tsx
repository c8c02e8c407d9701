import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { Card } from '../../components/Card';
import { EmptyStateView } from '../../components/EmptyStateView';
import { ErrorStateView } from '../../components/ErrorStateView';
import { InlineNotice } from '../../components/InlineNotice';
import { Section } from '../../components/Section';
import { SkeletonList } from '../../components/SkeletonList';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore, useStores } from '../../store/hooks';
import { WeeklyOptInRow } from './WeeklyOptInRow';
import { WeeklyRankingRow } from './WeeklyRankingRow';

export function WeeklyRanking(): ReactElement {
  const { t } = useTranslation();
  const { weeklyRanking } = useStores();
  const isFocused = useIsFocused();
  const { isConnected, isForeground } = useAppStore('connectivity', (state) => state);
  const reliablePoints = useAppStore('badges', (state) => state.progress?.reliablePoints);

  // A reconnect and a new point are reasons to load the list again.
  useEffect(() => {
    if (isFocused && isForeground) {
      void weeklyRanking.getState().refreshRanking();
    }
  }, [weeklyRanking, isFocused, isForeground, isConnected, reliablePoints]);

  return (
    <Section title={t('badges.weekly.title')} footnote={t('badges.weekly.footnote')}>
      <RankingList />
      <Card isList>
        <WeeklyOptInRow />
      </Card>
    </Section>
  );
}

function RankingList(): ReactElement {
  const { t } = useTranslation();
  const { entries, status, refreshRanking } = useAppStore('weeklyRanking', (state) => state);
  const reloadRanking = (): void => void refreshRanking();

  if (entries === null) {
    return status === 'loading' ? (
      <SkeletonList rowCount={2} />
    ) : (
      <Card>
        <ErrorStateView isOffline={status === 'offline'} onRetry={reloadRanking} isCompact />
      </Card>
    );
  }
  const topScore = entries[0]?.score ?? 0;
  return (
    <>
      {(status === 'offline' || status === 'error') && (
        <InlineNotice
          variant={status}
          message={t('common.outdatedList')}
          action={{ label: t('common.retry'), onPress: reloadRanking }}
        />
      )}
      <Card isList>
        {entries.map((entry, index) => (
          <WeeklyRankingRow key={index} rank={index + 1} entry={entry} topScore={topScore} />
        ))}
        {entries.length === 0 && (
          <EmptyStateView
            icon="trophy"
            title={t('badges.weekly.emptyTitle')}
            message={t('badges.weekly.emptyMessage')}
            isCompact
          />
        )}
      </Card>
    </>
  );
}
