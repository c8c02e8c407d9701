import type { ReactElement } from 'react';

import type { ButtonAction } from '../../components/Button';
import { createOpenSettingsAction } from '../../components/createOpenSettingsAction';
import { InlineNotice } from '../../components/InlineNotice';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore } from '../../store/hooks';

/** Returns the action that grants `permission`: the system's prompt, or else its settings. */
function useGrantAction(permission: 'location' | 'notifications'): ButtonAction {
  const { t } = useTranslation();
  const status = useAppStore('tripDevice', (state) => state.permissions[permission]);
  const requestPermission = useAppStore('tripDevice', (state) => state.requestPermission);

  if (status === 'blocked') {
    return createOpenSettingsAction(t);
  }
  const onPress = () => void requestPermission(permission);
  return { label: t(`alerts.permissions.allow.${permission}`), onPress };
}

export function NotificationPermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const action = useGrantAction('notifications');
  const status = useAppStore('tripDevice', (state) => state.permissions.notifications);
  if (status === 'granted' || status === 'undetermined') {
    return null;
  }

  return (
    <InlineNotice
      icon="notifications-off"
      title={t('alerts.permissions.notificationsTitle')}
      message={t('alerts.permissions.notifications')}
      action={action}
    />
  );
}

const MESSAGE_KEYS_BY_TRACKING_STATUS = {
  unauthorized: 'alerts.permissions.location',
  failed: 'alerts.permissions.trackingFailed',
  foreground: 'alerts.permissions.foregroundOnly',
} as const;

/** Says why alerts stop when the screen locks. Renders nothing if they continue. */
export function LocationPermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const action = useGrantAction('location');
  const trackingStatus = useAppStore('tripDevice', (state) => state.trackingStatus);
  if (trackingStatus === 'off' || trackingStatus === 'background') {
    return null;
  }

  return (
    <InlineNotice
      icon="phone-portrait"
      title={t('alerts.permissions.keepOpenTitle')}
      message={t(MESSAGE_KEYS_BY_TRACKING_STATUS[trackingStatus])}
      action={trackingStatus === 'unauthorized' ? action : undefined}
    />
  );
}
