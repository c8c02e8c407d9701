import { MIN_SHOWN_USAGE_COUNT, USAGE_PERIODS, type UsagePeriod } from '@gleisfunk/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { EmptyStateView } from '../../components/EmptyStateView';
import { ErrorStateView } from '../../components/ErrorStateView';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { InlineNotice } from '../../components/InlineNotice';
import { Screen } from '../../components/Screen';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore } from '../../store/hooks';
import { DashboardSkeleton } from './dashboard/DashboardSkeleton';
import { SummaryCards } from './dashboard/SummaryCards';
import { useFigureFormat } from './dashboard/useFigureFormat';

export function UsageDashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFigureFormat();
  const [period, setPeriod] = useState<UsagePeriod>(7);
  const { summaries, isLoading, failure, loadSummaries } = useAppStore(
    'usageDashboard',
    (state) => state,
  );
  const summary = summaries?.[period];
  const reloadSummaries = (): void => void loadSummaries();

  useEffect(() => {
    void loadSummaries();
  }, [loadSummaries]);

  if (summary === undefined && failure !== null) {
    return (
      <Screen title={t('dashboard.title')}>
        {failure === 'denied' ? (
          <EmptyStateView
            icon="lock-closed"
            tone="neutral"
            title={t('dashboard.denied.title')}
            message={t('dashboard.denied.message')}
          />
        ) : (
          <ErrorStateView isOffline={failure === 'offline'} onRetry={reloadSummaries} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title={t('dashboard.title')}
      trailing={
        <IconButton
          icon="refresh"
          label={t('dashboard.refresh')}
          isLoading={isLoading}
          onPress={reloadSummaries}
        />
      }
    >
      <View style={styles.toolbar}>
        <ChoiceGroup
          label={t('dashboard.period')}
          options={USAGE_PERIODS.map((dayCount) => ({
            value: dayCount,
            label: t('dashboard.days', { dayCount }),
          }))}
          value={period}
          onChange={setPeriod}
        />
        {summary && (
          <AppText variant="label" color="textMuted" style={styles.range}>
            {`${formatDay(summary.firstDay)} – ${formatDay(summary.lastDay)}`}
          </AppText>
        )}
      </View>
      <View style={styles.note}>
        <Icon name="shield-checkmark" size={16} color="textMuted" />
        <AppText variant="caption" color="textMuted" style={styles.noteText}>
          {t('dashboard.consentNote', { minimum: MIN_SHOWN_USAGE_COUNT })}
        </AppText>
      </View>
      {failure !== null && (
        <InlineNotice
          variant={failure === 'offline' ? 'offline' : 'error'}
          message={t('dashboard.reloadFailed')}
        />
      )}
      {summary === undefined && <DashboardSkeleton />}
      {summary?.hasCounts === true && <SummaryCards key={period} summary={summary} />}
      {summary?.hasCounts === false && (
        <EmptyStateView
          icon="stats-chart"
          title={t('dashboard.empty.title')}
          message={t('dashboard.empty.message')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  range: { paddingHorizontal: 4 },
  note: { flexDirection: 'row', gap: 8, paddingHorizontal: 4 },
  noteText: { flex: 1 },
});
