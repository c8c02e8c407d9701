import type { UsageRate, UsageSummary } from '@gleisfunk/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useTranslation } from '../../../i18n/useTranslation';
import { FigureRow } from './FigureRow';
import { useFigureFormat } from './useFigureFormat';

export function RateCards({ summary }: { summary: UsageSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatCount, formatRatio } = useFigureFormat();
  const { alertOpenRates, successRates } = summary;

  function formatFraction({ count, total }: UsageRate): string {
    return t('dashboard.countOfTotal', { part: formatCount(count), total: formatCount(total) });
  }

  function renderRate(label: string, rate: UsageRate): ReactElement {
    return <FigureRow label={label} detail={formatFraction(rate)} ratio={rate.ratio} hasBar />;
  }

  return (
    <>
      <Card>
        <View>
          <AppText role="heading" variant="headline">
            {t('dashboard.alerts.title')}
          </AppText>
          <View accessible style={styles.figure}>
            <AppText variant="largeTitle">{formatRatio(alertOpenRates.all.ratio)}</AppText>
            <AppText variant="callout" color="textMuted">
              {formatFraction(alertOpenRates.all)}
            </AppText>
          </View>
        </View>
        {renderRate(t('dashboard.alerts.trip'), alertOpenRates.trip)}
        {renderRate(t('dashboard.alerts.follow'), alertOpenRates.follow)}
      </Card>
      <Card>
        {renderRate(t('dashboard.successRates.search'), successRates.search)}
        {renderRate(t('dashboard.successRates.location'), successRates.location)}
        {renderRate(t('dashboard.successRates.notifications'), successRates.notifications)}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
});
