import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { useTranslation } from '../../i18n/useTranslation';
import { NeverIncludedSection } from './NeverIncludedSection';
import { UsageCatalog } from './UsageCatalog';

export function UsageCatalogScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen largeTitle={t('usage.catalog.title')}>
      <AppText color="textMuted">{t('usage.purpose')}</AppText>
      <NeverIncludedSection />
      <UsageCatalog />
    </Screen>
  );
}
