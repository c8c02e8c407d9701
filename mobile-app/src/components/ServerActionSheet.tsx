import type { ReactElement } from 'react';

import type { MessageKey } from '../i18n/translator';
import { ConfirmSheet } from './ConfirmSheet';
import { useServerAction } from './useServerAction';

interface ServerActionSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** Resolves to `null` on success, and otherwise to the key of a failure message. */
  action: () => Promise<MessageKey | null>;
  /** Called on cancellation and on success. */
  onClose: () => void;
  onSuccess?: () => void;
}

/** Confirms a destructive action. It stays open while `action` runs, and after a failure. */
export function ServerActionSheet({
  action,
  onClose,
  onSuccess,
  ...sheetProps
}: ServerActionSheetProps): ReactElement {
  const { isPending, failure, runAction, clearFailure } = useServerAction();

  function handleSuccess(): void {
    onClose();
    onSuccess?.();
  }

  function handleCancel(): void {
    clearFailure();
    onClose();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      isLoading={isPending}
      error={failure}
      onConfirm={() => runAction(action, handleSuccess)}
      onCancel={handleCancel}
    />
  );
}
