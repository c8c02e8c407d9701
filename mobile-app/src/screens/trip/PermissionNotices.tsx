import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import type { ButtonAction } from '../../components/Button';
import { InlineNotice } from '../../components/InlineNotice';
import { useTranslation } from '../../i18n/useTranslation';
import { runInBackground } from '../../services/logError';
import { useAppStore } from '../../store/hooks';

/** Returns the action that grants a refused permission, or `null` if it is not refused. */
function useGrantAction(permission: 'location' | 'notifications'): ButtonAction | null {
  const { t } = useTranslation();
  const status = useAppStore('tripDevice', (state) => state.permissions[permission]);
  const requestPermission = useAppStore('tripDevice', (state) => state.requestPermission);

  if (status === 'denied') {
    const onPress = () => void requestPermission(permission);
    return { label: t(`alerts.permissions.allow.${permission}`), onPress };
  }
  if (status === 'blocked') {
    const onPress = () => runInBackground('Opening the system settings', Linking.openSettings());
    return { label: t('common.openSettings'), onPress };
  }
  return null;
}

export function NotificationPermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const action = useGrantAction('notifications');
  return (
    action && (
      <InlineNotice
        icon="notifications-off"
        title={t('alerts.permissions.notificationsTitle')}
        message={t('alerts.permissions.notifications')}
        action={action}
      />
    )
  );
}

/** Says why alerts stop when the screen locks. Renders nothing if they continue. */
export function LocationPermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const action = useGrantAction('location');
  const trackingStatus = useAppStore('tripDevice', (state) => state.trackingStatus);
  if (action === null && (trackingStatus === 'off' || trackingStatus === 'background')) {
    return null;
  }

  const trackingKey = trackingStatus === 'failed' ? 'trackingFailed' : 'foregroundOnly';
  return (
    <InlineNotice
      icon="phone-portrait"
      title={t('alerts.permissions.keepOpenTitle')}
      message={t(`alerts.permissions.${action === null ? trackingKey : 'location'}`)}
      action={action ?? undefined}
    />
  );
}
