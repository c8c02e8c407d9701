import { getRefusalReason } from '@gleisfunk/domain';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ServerActionSheet } from '../../components/ServerActionSheet';
import type { MessageKey } from '../../i18n/translator';
import { useTranslation } from '../../i18n/useTranslation';
import { logError } from '../../services/logError';
import { useStores } from '../../store/hooks';

export function WithdrawButton({ reportId }: { reportId: string }): ReactElement {
  const { t } = useTranslation();
  const { activity } = useStores();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function withdrawReport(): Promise<MessageKey | null> {
    try {
      await activity.getState().withdrawReport(reportId);
      return null;
    } catch (error) {
      if (getRefusalReason(error) === 'reportEnded') {
        return 'report.refusals.reportEnded';
      }
      logError('Withdrawing a report', error);
      return 'report.detail.withdrawFailed';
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
      <ServerActionSheet
        isVisible={isSheetVisible}
        title={t('report.detail.withdrawTitle')}
        message={t('report.detail.withdrawMessage')}
        confirmLabel={t('report.detail.withdraw')}
        action={withdrawReport}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
