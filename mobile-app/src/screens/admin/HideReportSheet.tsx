import type { ReactElement } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore } from '../../store/hooks';
import { useModeratorAction } from './useModeratorAction';

interface HideReportSheetProps {
  reportId: string;
  isVisible: boolean;
  onClose: () => void;
}

export function HideReportSheet({
  reportId,
  isVisible,
  onClose,
}: HideReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const moderateReport = useAppStore('moderation', (state) => state.moderateReport);
  const { isPending, failure, runAction, clearFailure } = useModeratorAction();

  function handleCancel(): void {
    clearFailure();
    onClose();
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('admin.hide.title')}
      message={t('admin.hide.message')}
      confirmLabel={t('admin.hide.confirm')}
      isDestructive
      isLoading={isPending}
      error={failure}
      onConfirm={() => runAction(() => moderateReport(reportId, 'hide'), onClose)}
      onCancel={handleCancel}
    />
  );
}
