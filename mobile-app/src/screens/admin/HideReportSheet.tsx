import type { ReactElement } from 'react';

import { ServerActionSheet } from '../../components/ServerActionSheet';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore } from '../../store/hooks';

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

  return (
    <ServerActionSheet
      isVisible={isVisible}
      title={t('admin.hide.title')}
      message={t('admin.hide.message')}
      confirmLabel={t('admin.hide.confirm')}
      action={() => moderateReport(reportId, 'hide')}
      onClose={onClose}
    />
  );
}
