import type { Locale } from '@gleisfunk/domain';
import { getElement } from '@gleisfunk/timetable';

import { getTranslator } from '../../i18n/translator';
import type { LocalNotification } from '../../ports';
import type { AlertSource, ReportAlert } from './alert';

const MAX_LISTED_ALERT_COUNT = 3;

/** Returns one notification for a burst. Its id stays the same while `alerts` grows at the end. */
export function createAlertNotification(
  source: AlertSource,
  alerts: readonly ReportAlert[],
  locale: Locale,
): LocalNotification {
  const { reportId, texts } = getElement(alerts, 0);
  const fields = { id: `alert-${reportId}`, channel: 'alerts' } as const;
  if (alerts.length === 1) {
    return { ...fields, ...texts[locale], target: { kind: 'report', reportId } };
  }

  const t = getTranslator(locale);
  const lines = alerts.slice(0, MAX_LISTED_ALERT_COUNT).map((alert) => alert.texts[locale].title);
  if (alerts.length > lines.length) {
    lines.push(t('alerts.more', { count: alerts.length - lines.length }));
  }
  return {
    ...fields,
    title: t(`alerts.groupTitle.${source}`, { count: alerts.length }),
    body: lines.join('\n'),
    target: { kind: source === 'trip' ? 'trip' : 'recentAlerts' },
  };
}
