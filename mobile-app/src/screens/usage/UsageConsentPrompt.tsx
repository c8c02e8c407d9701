import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Sheet } from '../../components/Sheet';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore } from '../../store/hooks';
import { NeverIncludedSection } from './NeverIncludedSection';
import { UsageCatalog } from './UsageCatalog';

/** Asks a rider who accepted an earlier consent text again. Closing the sheet declines. */
export function UsageConsentPrompt(): ReactElement {
  const { t } = useTranslation();
  const isConsentOutdated = useAppStore('usage', (state) => state.isConsentOutdated);
  const setConsent = useAppStore('usage', (state) => state.setConsent);
  const [isCatalogVisible, setIsCatalogVisible] = useState(false);

  return (
    <Sheet
      isVisible={isConsentOutdated}
      onClose={() => setConsent(false)}
      title={t('usage.prompt.title')}
      footer={
        // Both answers have the same weight.
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('usage.prompt.decline')}
            onPress={() => setConsent(false)}
          />
          <Button
            variant="secondary"
            label={t('usage.prompt.accept')}
            onPress={() => setConsent(true)}
          />
        </ButtonRow>
      }
    >
      <AppText color="textMuted">{t('usage.prompt.message')}</AppText>
      <NeverIncludedSection />
      {isCatalogVisible ? (
        <UsageCatalog />
      ) : (
        <Button
          variant="text"
          label={t('usage.seeCatalog')}
          onPress={() => setIsCatalogVisible(true)}
        />
      )}
    </Sheet>
  );
}
