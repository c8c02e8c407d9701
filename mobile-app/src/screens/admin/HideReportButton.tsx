import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore } from '../../store/hooks';
import { HideReportSheet } from './HideReportSheet';

/** Renders nothing unless the rider is a moderator. */
export function HideReportButton({ reportId }: { reportId: string }): ReactElement | null {
  const { t } = useTranslation();
  const isModerator = useAppStore('session', (state) => state.isModerator);
  const [isConfirming, setIsConfirming] = useState(false);

  if (!isModerator) {
    return null;
  }
  return (
    <>
      <Button
        label={t('admin.hide.asModerator')}
        icon="eye-off"
        variant="destructiveSecondary"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      <HideReportSheet
        reportId={reportId}
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
