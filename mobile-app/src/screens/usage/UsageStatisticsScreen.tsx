import type { Locale } from '@gleisfunk/domain';
import { isSameYear } from 'date-fns/isSameYear';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/routeParams';
import { useAppStore, useNow } from '../../store/hooks';
import { NeverIncludedSection } from './NeverIncludedSection';
import { PendingCountsSection } from './PendingCountsSection';

function formatConsentDate(grantedAt: number, now: number, locale: Locale): string {
  const year = isSameYear(grantedAt, now) ? undefined : 'numeric';
  return new Date(grantedAt).toLocaleDateString(locale, { day: 'numeric', month: 'long', year });
}

export function UsageStatisticsScreen({
  navigation,
}: ScreenProps<'UsageStatistics'>): ReactElement {
  const { t, locale } = useTranslation();
  const now = useNow();
  const consent = useAppStore('usage', (state) => state.consent);
  const setConsent = useAppStore('usage', (state) => state.setConsent);
  const status = consent
    ? t('usage.onSince', { date: formatConsentDate(consent.grantedAt, now, locale) })
    : t('usage.off');

  return (
    <Screen title={t('usage.title')}>
      <Card isList>
        <SwitchRow
          title={t('usage.share')}
          subtitle={status}
          value={consent !== null}
          onValueChange={setConsent}
        />
      </Card>
      {consent === null && (
        <AppText variant="callout" color="textMuted" style={styles.note}>
          {t('usage.purpose')}
        </AppText>
      )}
      <NeverIncludedSection />
      <PendingCountsSection />
      <Card isList>
        <ListRow
          title={t('usage.catalog.link')}
          onPress={() => navigation.navigate('UsageCatalog')}
        />
      </Card>
      <AppText variant="callout" color="textMuted" style={styles.note}>
        {t('usage.footnote')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: 4 } });
