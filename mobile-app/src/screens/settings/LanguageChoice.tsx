import { LOCALES, type Locale } from '@gleisfunk/domain';
import type { ReactElement } from 'react';

import { ChoiceGroup } from '../../components/ChoiceGroup';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore } from '../../store/hooks';

/** Each name is in its own language, so that riders find theirs from any other. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  tr: 'Türkçe',
};

export function LanguageChoice(): ReactElement {
  const { t, locale } = useTranslation();
  const setLocale = useAppStore('settings', (state) => state.setLocale);
  return (
    <ChoiceGroup
      label={t('settings.language')}
      options={LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      value={locale}
      onChange={setLocale}
      isStretched
    />
  );
}
