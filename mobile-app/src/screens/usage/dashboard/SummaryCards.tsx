import type { UsageSummary } from '@gleisfunk/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { useTranslation } from '../../../i18n/useTranslation';
import type { ColorName } from '../../../theme';
import { formatEventValue } from '../formatUsage';
import { Breakdown } from './Breakdown';
import { FigureRow } from './FigureRow';
import { FunnelCard } from './FunnelCard';
import { RateCards } from './RateCards';
import { SeriesCard } from './SeriesCard';
import { useFigureFormat } from './useFigureFormat';

const TRIP_COLOR: ColorName = 'crowding';
const REPORT_COLOR: ColorName = 'inspection';
const TRIP_STEPS = ['started', 'boarded', 'arrived'] as const;
const REPORT_STEPS = ['started', 'submitted', 'published'] as const;
const LISTED_SCREEN_COUNT = 6;

export function SummaryCards({ summary }: { summary: UsageSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFigureFormat();
  const { series, tripFunnel, reportFunnel, breakdowns } = summary;

  function renderBreakdown(name: keyof typeof breakdowns, color: ColorName): ReactElement {
    return (
      <Breakdown
        title={t(`dashboard.breakdowns.${name}`)}
        breakdown={breakdowns[name]}
        color={color}
      />
    );
  }

  return (
    <>
      <SeriesCard
        title={t('dashboard.series.activeDevices')}
        series={series.activeDevices}
        headline="dailyAverage"
        color="accent"
        chartHeight={136}
      />
      <SeriesCard
        title={t('dashboard.series.trips')}
        series={series.trips}
        headline="total"
        color={TRIP_COLOR}
      />
      <SeriesCard
        title={t('dashboard.series.reports')}
        series={series.reports}
        headline="total"
        color={REPORT_COLOR}
      />
      <AppText variant="caption" color="textMuted" style={styles.note}>
        {t('dashboard.changeNote')}
      </AppText>
      <Section title={t('dashboard.sections.funnels')}>
        <FunnelCard
          title={t('dashboard.tripFunnel.title')}
          steps={TRIP_STEPS.map((step) => ({
            label: t(`dashboard.tripFunnel.${step}`),
            rate: tripFunnel[step],
          }))}
          color={TRIP_COLOR}
        >
          {renderBreakdown('tripEndings', TRIP_COLOR)}
        </FunnelCard>
        <FunnelCard
          title={t('dashboard.reportFunnel.title')}
          steps={REPORT_STEPS.map((step) => ({
            label: t(`dashboard.reportFunnel.${step}`),
            rate: reportFunnel[step],
          }))}
          color={REPORT_COLOR}
        >
          {renderBreakdown('reportRefusals', REPORT_COLOR)}
        </FunnelCard>
      </Section>
      <Section title={t('dashboard.sections.engagement')}>
        <RateCards summary={summary} />
      </Section>
      <Section title={t('dashboard.sections.audience')}>
        <Card style={styles.audienceCard}>
          {renderBreakdown('languages', 'accent')}
          {renderBreakdown('platforms', 'accent')}
        </Card>
        <Card>
          <AppText role="heading" variant="label" color="textMuted">
            {t('dashboard.breakdowns.screens')}
          </AppText>
          {breakdowns.screens.entries
            .slice(0, LISTED_SCREEN_COUNT)
            .map(({ value, count, share }) => (
              <FigureRow
                key={value}
                label={formatEventValue({ ...breakdowns.screens, value }, t)}
                detail={formatCount(count)}
                ratio={share}
                hasBar
              />
            ))}
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: 4 }, audienceCard: { gap: 20 } });
