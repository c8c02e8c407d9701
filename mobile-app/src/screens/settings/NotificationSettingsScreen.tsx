import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { useTranslation } from '../../i18n/useTranslation';
import { FollowAlertSettings } from '../saved/FollowAlertSettings';
import { TripAlertSettings } from '../trip/TripAlertSettings';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.notifications')}>
      <TripAlertSettings />
      <FollowAlertSettings />
    </Screen>
  );
}
