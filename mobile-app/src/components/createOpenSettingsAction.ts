import { Linking } from 'react-native';

import type { Translate } from '../i18n/translator';
import { runInBackground } from '../services/logError';
import type { ButtonAction } from './Button';

/** Opens the app's page in the system settings, where a blocked permission can be granted. */
export function createOpenSettingsAction(t: Translate): ButtonAction {
  return {
    label: t('common.openSettings'),
    onPress: () => runInBackground('Opening the system settings', Linking.openSettings()),
  };
}
