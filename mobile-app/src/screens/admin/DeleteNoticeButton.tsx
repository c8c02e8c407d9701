import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore } from '../../store/hooks';
import { useModeratorAction } from './useModeratorAction';

interface DeleteNoticeButtonProps {
  noticeId: string;
  onDeleted: () => void;
}

export function DeleteNoticeButton({ noticeId, onDeleted }: DeleteNoticeButtonProps): ReactElement {
  const { t } = useTranslation();
  const deleteNotice = useAppStore('moderation', (state) => state.deleteNotice);
  const { isPending, failure, runAction, clearFailure } = useModeratorAction();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet(): void {
    clearFailure();
    setIsConfirming(false);
  }

  function handleDeleted(): void {
    closeSheet();
    onDeleted();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="statusError"
        label={t('admin.editor.delete.label')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('admin.editor.delete.title')}
        message={t('admin.editor.delete.message')}
        confirmLabel={t('common.delete')}
        isDestructive
        isLoading={isPending}
        error={failure}
        onConfirm={() => runAction(() => deleteNotice(noticeId), handleDeleted)}
        onCancel={closeSheet}
      />
    </>
  );
}
