import type { Locale } from '@gleisfunk/domain';

import { PHONE_VIEWPORT } from '../support/previewPage';

export interface Variant {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  colorScheme: 'light' | 'dark';
  locale: Locale;
  /** The system text size. Default: 1. */
  fontScale?: number;
}

const PHONE = { viewport: PHONE_VIEWPORT, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 640 }, insets: { top: 24, bottom: 16 } };

export const VARIANTS = {
  light: { ...PHONE, colorScheme: 'light', locale: 'en' },
  dark: { ...PHONE, colorScheme: 'dark', locale: 'en' },
  'de-320': { ...SMALL_PHONE, colorScheme: 'light', locale: 'de' },
  'tr-320': { ...SMALL_PHONE, colorScheme: 'dark', locale: 'tr' },
  'es-320': { ...SMALL_PHONE, colorScheme: 'light', locale: 'es' },
  /** Shows content that a phone reaches only by scrolling. */
  tall: { ...PHONE, viewport: { width: 390, height: 1800 }, colorScheme: 'light', locale: 'en' },
  /** 200% text size, in the language with the longest words. */
  'large-text': { ...PHONE, colorScheme: 'light', locale: 'de', fontScale: 2 },
  'large-text-tall': {
    ...PHONE,
    viewport: { width: 390, height: 1800 },
    colorScheme: 'light',
    locale: 'de',
    fontScale: 2,
  },
} satisfies Record<string, Variant>;

export type VariantName = keyof typeof VARIANTS;

export const DEFAULT_VARIANT_NAMES: VariantName[] = ['light', 'dark', 'de-320', 'tr-320'];
