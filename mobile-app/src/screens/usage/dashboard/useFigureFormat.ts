import { MIN_SHOWN_USAGE_COUNT, type Locale, type MaskedCount } from '@gleisfunk/domain';
import { useMemo } from 'react';

import { useTranslation } from '../../../i18n/useTranslation';

interface FigureFormat {
  formatCount(count: MaskedCount): string;
  /** Returns a dash for a ratio of masked counts. */
  formatRatio(ratio: number | null): string;
  formatChange(change: number): string;
  /** `day` is `YYYY-MM-DD`. */
  formatDay(day: string): string;
  formatDayWithWeekday(day: string): string;
}

function createFigureFormat(locale: Locale): FigureFormat {
  const countFormat = new Intl.NumberFormat(locale);
  const ratioFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  // A date without a time parses as midnight in UTC.
  const dayOptions = { day: 'numeric', month: 'short', timeZone: 'UTC' } as const;
  const dayFormat = new Intl.DateTimeFormat(locale, dayOptions);
  const weekdayFormat = new Intl.DateTimeFormat(locale, { ...dayOptions, weekday: 'short' });
  return {
    formatCount: (count) =>
      count === null ? `<${MIN_SHOWN_USAGE_COUNT}` : countFormat.format(count),
    formatRatio: (ratio) => (ratio === null ? '–' : ratioFormat.format(ratio)),
    formatChange: (change) => `${change < 0 ? '−' : '+'}${ratioFormat.format(Math.abs(change))}`,
    formatDay: (day) => dayFormat.format(new Date(day)),
    formatDayWithWeekday: (day) => weekdayFormat.format(new Date(day)),
  };
}

export function useFigureFormat(): FigureFormat {
  const { locale } = useTranslation();
  return useMemo(() => createFigureFormat(locale), [locale]);
}
