import type { ReactElement } from 'react';

import { ChoiceGroup } from '../../components/ChoiceGroup';
import { LANGUAGE_OPTIONS } from '../../i18n/languageNames';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore } from '../../store/hooks';

export function LanguageChoice(): ReactElement {
  const { t, locale } = useTranslation();
  const setLocale = useAppStore('settings', (state) => state.setLocale);
  return (
    <ChoiceGroup
      label={t('settings.language')}
      options={LANGUAGE_OPTIONS}
      value={locale}
      onChange={setLocale}
      isStretched
    />
  );
}
