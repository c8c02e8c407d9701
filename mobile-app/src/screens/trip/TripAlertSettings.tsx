import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ReportTypeSwitches } from '../../components/report/ReportTypeSwitches';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore } from '../../store/hooks';
import { NotificationPermissionNotice } from './PermissionNotices';

export function TripAlertSettings(): ReactElement {
  const { t } = useTranslation();
  const preferences = useAppStore('tripPreferences', (state) => state);

  return (
    <Section title={t('alerts.settings.title')} footnote={t('alerts.settings.footnote')}>
      <NotificationPermissionNotice />
      <Card isList testID="trip-alert-settings">
        <ReportTypeSwitches
          isTypeEnabled={(type) => !preferences.mutedReportTypes.includes(type)}
          onChange={preferences.setAlertEnabled}
        />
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
