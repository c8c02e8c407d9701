import type { Locale } from '@gleisfunk/domain';

import { useAppStore } from '../store/hooks';
import { getTranslator, type Translate } from './translator';

export function useTranslation(): { t: Translate; locale: Locale } {
  const locale = useAppStore('settings', (state) => state.locale);
  return { t: getTranslator(locale), locale };
}
