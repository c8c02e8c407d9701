import type { UsageSeries } from '@gleisfunk/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Tag } from '../../../components/Tag';
import { useTranslation } from '../../../i18n/useTranslation';
import type { ColorName } from '../../../theme';
import { DailyChart } from './DailyChart';
import { useFigureFormat } from './useFigureFormat';

interface SeriesCardProps {
  title: string;
  series: UsageSeries;
  /** The figure above the chart while no day is selected. */
  headline: 'total' | 'dailyAverage';
  color: ColorName;
  chartHeight?: number;
}

export function SeriesCard({
  title,
  series,
  headline,
  color,
  chartHeight = 96,
}: SeriesCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount, formatDayWithWeekday } = useFigureFormat();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedDay = selectedIndex === null ? undefined : series.days[selectedIndex];

  function formatCaption(): string {
    if (selectedDay === undefined) {
      return t(`dashboard.${headline}`);
    }
    const isToday = selectedDay === series.days.at(-1);
    return isToday ? t('dashboard.todaySoFar') : formatDayWithWeekday(selectedDay.day);
  }

  return (
    <Card>
      <View>
        <View style={styles.header}>
          <AppText role="heading" variant="headline" style={styles.title}>
            {title}
          </AppText>
          {series.change !== null && <ChangeTag change={series.change} />}
        </View>
        <View accessible style={styles.figure}>
          <AppText variant="largeTitle">
            {formatCount(selectedDay ? selectedDay.count : series[headline])}
          </AppText>
          <AppText variant="callout" color="textMuted" style={styles.caption}>
            {formatCaption()}
          </AppText>
        </View>
      </View>
      <DailyChart
        label={title}
        days={series.days}
        color={color}
        height={chartHeight}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
    </Card>
  );
}

function ChangeTag({ change }: { change: number }): ReactElement {
  const { t } = useTranslation();
  const label = useFigureFormat().formatChange(change);
  const isDecrease = change < 0;
  return (
    <View accessible aria-label={t('dashboard.change', { change: label })}>
      <Tag
        label={label}
        icon={isDecrease ? 'trending-down' : 'trending-up'}
        tone={isDecrease ? 'error' : 'success'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  caption: { flex: 1 },
});
