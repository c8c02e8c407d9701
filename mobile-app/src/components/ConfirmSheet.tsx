import type { ReactElement, ReactNode } from 'react';

import { useTranslation } from '../i18n/useTranslation';
import { AppText } from './AppText';
import { Button } from './Button';
import { InlineNotice } from './InlineNotice';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string | null;
  children?: ReactNode;
}

export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  error,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onCancel}
      title={title}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            haptic={isDestructive ? 'warning' : 'action'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="muted"
            isDisabled={isLoading}
            onPress={onCancel}
          />
        </>
      }
    >
      <AppText color="textMuted">{message}</AppText>
      {children}
      {error ? <InlineNotice variant="error" message={error} /> : null}
    </Sheet>
  );
}
