import type { Locale } from '@gleisfunk/domain';
import { memoizeByKey } from '@gleisfunk/timetable';
import { I18n } from 'i18n-js';

import { de } from './locales/de';
import { en, type Messages } from './locales/en';
import { es } from './locales/es';
import { tr } from './locales/tr';

interface PluralForms {
  one: string;
  other: string;
}

type KeyPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeyPath<Tree[Key]>}`;
}[keyof Tree & string];

export type MessageKey = KeyPath<Messages>;

/** `parameters` fills `%{name}` placeholders; `count` also selects the plural form. */
export type Translate = (key: MessageKey, parameters?: Record<string, string | number>) => string;

const i18n = new I18n({ de, en, es, tr });

function createTranslator(locale: Locale): Translate {
  // Every row of a list requests the same labels, and `i18n.t` is slow.
  const getLabel = memoizeByKey((key: MessageKey) => i18n.t(key, { locale }));
  return (key, parameters) => (parameters ? i18n.t(key, { ...parameters, locale }) : getLabel(key));
}

const TRANSLATORS: Record<Locale, Translate> = {
  de: createTranslator('de'),
  en: createTranslator('en'),
  es: createTranslator('es'),
  tr: createTranslator('tr'),
};

/** Returns the same function for the same `locale`, so it is safe in dependency arrays. */
export function getTranslator(locale: Locale): Translate {
  return TRANSLATORS[locale];
}
