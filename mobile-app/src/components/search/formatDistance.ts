import type { Locale } from '@gleisfunk/domain';

import type { Translate } from '../../i18n/translator';

/** Rounds to 10 m, and from 1 km to 100 m. */
export function formatDistance(distanceMeters: number, locale: Locale, t: Translate): string {
  const meters = Math.max(10, Math.round(distanceMeters / 10) * 10);
  if (meters < 1000) {
    return t('search.meters', { distance: meters });
  }
  const distance = (meters / 1000).toLocaleString(locale, { maximumFractionDigits: 1 });
  return t('search.kilometers', { distance });
}
