import {
  CONFIRMATION_EXTENSION_MINUTES,
  MAX_LIFETIME_MINUTES,
  getAgeMinutes,
  getFreshness,
  getLifetimeMinutes,
  getRemainingMinutes,
  type Report,
} from '@gleisfunk/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { formatAge, formatOrigin } from '../../i18n/formatReport';
import { useTranslation } from '../../i18n/useTranslation';
import { useNow } from '../../store/hooks';

/** The facts by which a rider judges a report: age, confirmations, origin and remaining time. */
export function ReportReliability({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { type, confirmCount, denyCount } = report;
  const isExtendable = getLifetimeMinutes(type, confirmCount) < MAX_LIFETIME_MINUTES;

  return (
    <>
      <View style={styles.facts}>
        <LabeledValue
          value={formatAge(getAgeMinutes(report, now), t)}
          label={t('report.age.posted')}
        />
        <LabeledValue
          value={String(confirmCount)}
          label={t('report.detail.confirmations', { count: confirmCount })}
        />
        <LabeledValue value={formatOrigin(report, t)} label={t('report.origin.label')} />
      </View>
      <Card style={styles.lifetime}>
        <AppText variant="bodyStrong">
          {t('report.detail.remaining', { count: getRemainingMinutes(report, now) })}
        </AppText>
        <ProgressBar progress={getFreshness(report, now)} color={type} />
        <AppText variant="caption" color="textSubtle">
          {isExtendable
            ? t('report.detail.extension', { minutes: CONFIRMATION_EXTENSION_MINUTES })
            : t('report.detail.maxLifetime', { minutes: MAX_LIFETIME_MINUTES })}
          {denyCount > 0 && ` ${t('report.detail.denials', { count: denyCount })}`}
        </AppText>
      </Card>
    </>
  );
}

function LabeledValue({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <Card style={styles.fact}>
      <View accessible>
        <AppText variant="headline">{value}</AppText>
        <AppText variant="caption" color="textSubtle">
          {label}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  fact: { flexGrow: 1, paddingHorizontal: 14, paddingVertical: 14 },
  lifetime: { gap: 8 },
});
