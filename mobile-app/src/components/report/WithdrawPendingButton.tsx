import { useState, type ReactElement } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { useStores } from '../../store/hooks';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';

/** Withdraws a report that is still in the outbox, which needs no connection. */
export function WithdrawPendingButton({ reportId }: { reportId: string }): ReactElement {
  const { t } = useTranslation();
  const { outbox, toasts } = useStores();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function withdrawReport(): void {
    setIsSheetVisible(false);
    outbox.getState().withdrawQueuedReport(reportId);
    toasts.getState().showToast({ messageKey: 'report.ended.withdrawn.title', tone: 'success' });
  }

  return (
    <>
      <Button
        label={t('report.detail.withdraw')}
        icon="arrow-undo-outline"
        variant="muted"
        isCompact
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        title={t('report.detail.withdrawTitle')}
        message={t('report.pending.withdrawMessage')}
        confirmLabel={t('report.detail.withdraw')}
        isDestructive
        onConfirm={withdrawReport}
        onCancel={() => setIsSheetVisible(false)}
      />
    </>
  );
}
