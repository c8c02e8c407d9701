import { REPORT_TYPES } from '@gleisfunk/domain';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore } from '../../store/hooks';
import { REPORT_TYPE_ICONS } from '../../theme';
import { NotificationPermissionNotice } from './PermissionNotices';

export function TripAlertSettings(): ReactElement {
  const { t } = useTranslation();
  const preferences = useAppStore('tripPreferences', (state) => state);

  return (
    <Section title={t('alerts.settings.title')} footnote={t('alerts.settings.footnote')}>
      <NotificationPermissionNotice />
      <Card isList testID="trip-alert-settings">
        {REPORT_TYPES.map((type) => (
          <SwitchRow
            key={type}
            title={t(`transit.reportTypes.${type}`)}
            icon={REPORT_TYPE_ICONS[type]}
            tone={type}
            value={!preferences.mutedReportTypes.includes(type)}
            onValueChange={(isEnabled) => preferences.setAlertEnabled(type, isEnabled)}
          />
        ))}
        <SwitchRow
          title={t('alerts.settings.reminder')}
          subtitle={t('alerts.settings.reminderHint')}
          icon="exit"
          tone="accent"
          value={preferences.isReminderEnabled}
          onValueChange={preferences.setReminderEnabled}
        />
      </Card>
    </Section>
  );
}
