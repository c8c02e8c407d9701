import type { ReactElement } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { InlineNotice } from '../../components/InlineNotice';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore, useStores } from '../../store/hooks';
import { useAccountAction } from './useAccountAction';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { account } = useStores();
  const action = useAccountAction();
  const hasUnsentFollows = useAppStore('follows', (state) => state.hasPendingChanges);
  const hasUnsentEntries = useAppStore('outbox', (state) => state.entries.length > 0);
  const hasUnsentPreferences = useAppStore(
    'profile',
    (state) => Object.keys(state.pendingChanges).length > 0,
  );

  async function signOut(): Promise<void> {
    if (await action.runAction(account.getState().signOut)) {
      onClose();
    }
  }

  return (
    <ConfirmSheet
      isVisible
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      confirmLabel={t('account.signOut.action')}
      isLoading={action.isRunning}
      error={action.errors.form}
      onConfirm={() => void signOut()}
      onCancel={onClose}
    >
      {(hasUnsentFollows || hasUnsentEntries || hasUnsentPreferences) && (
        <InlineNotice variant="warning" message={t('account.signOut.unsentChanges')} />
      )}
    </ConfirmSheet>
  );
}
