import type { InspectionHistory } from '@gleisfunk/domain';
import { getElement } from '@gleisfunk/timetable';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { BarChart, type Bar } from '../../components/BarChart';
import { Card } from '../../components/Card';
import { useTranslation } from '../../i18n/useTranslation';

const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;
const LABELED_HOURS = [0, 6, 12, 18, 23];

export function InspectionCharts({ history }: { history: InspectionHistory }): ReactElement {
  const { t } = useTranslation();
  const hourBars = history.countsByHour.map((value, hour) => ({
    value,
    label: t('history.hourRange', { start: hour, end: hour + 1 }),
    axisLabel: LABELED_HOURS.includes(hour) ? String(hour) : undefined,
  }));
  const weekdayBars = WEEKDAYS.map((weekday, weekdayIndex) => ({
    value: getElement(history.countsByWeekday, weekdayIndex),
    label: t(`history.weekdays.${weekday}.long`),
    axisLabel: t(`history.weekdays.${weekday}.short`),
  }));

  return (
    <>
      <ChartCard title={t('history.byHour')} bars={hourBars} />
      <ChartCard title={t('history.byWeekday')} bars={weekdayBars} />
    </>
  );
}

function ChartCard({ title, bars }: { title: string; bars: Bar[] }): ReactElement {
  const { t } = useTranslation();
  const count = Math.max(...bars.map(({ value }) => value));
  const labels = bars.filter(({ value }) => value === count).map(({ label }) => label);
  return (
    <Card>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <BarChart
        bars={bars}
        color="inspection"
        height={116}
        summary={t('history.peak', { title, labels: labels.join(', '), count })}
      />
    </Card>
  );
}
