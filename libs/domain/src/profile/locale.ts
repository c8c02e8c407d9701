export const LOCALES = ['de', 'en', 'es', 'tr'] as const;
export type Locale = (typeof LOCALES)[number];

/** Returns the first supported language in `languageCodes`, or English if there is none. */
export function selectLocale(languageCodes: readonly string[]): Locale {
  return languageCodes.find(isLocale) ?? 'en';
}

function isLocale(languageCode: string): languageCode is Locale {
  return LOCALES.some((locale) => locale === languageCode);
}
