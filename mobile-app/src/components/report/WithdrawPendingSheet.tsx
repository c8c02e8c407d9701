import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { useStores } from '../../store/hooks';
import { ConfirmSheet } from '../ConfirmSheet';

interface WithdrawPendingSheetProps {
  reportId: string;
  onClose: () => void;
}

/** Confirms the withdrawal of a report from the outbox, which needs no connection. */
export function WithdrawPendingSheet({
  reportId,
  onClose,
}: WithdrawPendingSheetProps): ReactElement {
  const { t } = useTranslation();
  const { outbox, toasts } = useStores();

  function withdrawReport(): void {
    onClose();
    outbox.getState().withdrawQueuedReport(reportId);
    toasts.getState().showToast({ messageKey: 'report.ended.withdrawn.title', tone: 'success' });
  }

  return (
    <ConfirmSheet
      isVisible
      title={t('report.detail.withdrawTitle')}
      message={t('report.pending.withdrawMessage')}
      confirmLabel={t('report.detail.withdraw')}
      isDestructive
      onConfirm={withdrawReport}
      onCancel={onClose}
    />
  );
}
