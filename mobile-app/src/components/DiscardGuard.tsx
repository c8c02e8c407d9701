import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useTranslation } from '../i18n/useTranslation';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardGuardProps {
  hasUnsavedInput: boolean;
  title: string;
  message: string;
}

/** Asks before the screen is closed by a button, a swipe or Android's back button. */
export function DiscardGuard({ hasUnsavedInput, title, message }: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction !== null) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title={title}
      message={message}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      isDestructive
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
