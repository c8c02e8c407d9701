import { LOCALES, type Locale } from '@gleisfunk/domain';

/** Each name is in its own language, so that riders find theirs from any other. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  tr: 'Türkçe',
};

export const LANGUAGE_OPTIONS = LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
