import { useState, type ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { ServerActionSheet } from '../../components/ServerActionSheet';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore } from '../../store/hooks';

interface DeleteNoticeButtonProps {
  noticeId: string;
  onDeleted: () => void;
}

export function DeleteNoticeButton({ noticeId, onDeleted }: DeleteNoticeButtonProps): ReactElement {
  const { t } = useTranslation();
  const deleteNotice = useAppStore('moderation', (state) => state.deleteNotice);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="statusError"
        label={t('admin.editor.delete.label')}
        onPress={() => setIsConfirming(true)}
      />
      <ServerActionSheet
        isVisible={isConfirming}
        title={t('admin.editor.delete.title')}
        message={t('admin.editor.delete.message')}
        confirmLabel={t('common.delete')}
        action={() => deleteNotice(noticeId)}
        onClose={() => setIsConfirming(false)}
        onSuccess={onDeleted}
      />
    </>
  );
}
