import { getRefusalReason } from '@gleisfunk/domain';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useTranslation } from '../../i18n/useTranslation';
import { useStores } from '../../store/hooks';

export function WithdrawButton({ reportId }: { reportId: string }): ReactElement {
  const { t } = useTranslation();
  const { activity } = useStores();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function confirmWithdrawal(): Promise<void> {
    setIsWithdrawing(true);
    setError(null);
    try {
      await activity.getState().withdrawReport(reportId);
    } catch (cause) {
      const hasEnded = getRefusalReason(cause) === 'reportEnded';
      setError(t(hasEnded ? 'report.refusals.reportEnded' : 'report.detail.withdrawFailed'));
    } finally {
      setIsWithdrawing(false);
    }
  }

  return (
    <>
      <Button
        label={t('report.detail.withdraw')}
        icon="arrow-undo-outline"
        variant="muted"
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        title={t('report.detail.withdrawTitle')}
        message={t('report.detail.withdrawMessage')}
        confirmLabel={t('report.detail.withdraw')}
        isDestructive
        isLoading={isWithdrawing}
        error={error}
        onConfirm={() => void confirmWithdrawal()}
        onCancel={() => setIsSheetVisible(false)}
      />
    </>
  );
}
