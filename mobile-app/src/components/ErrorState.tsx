import type { ReactElement } from 'react';

import { useTranslation } from '../i18n/useTranslation';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  onRetry: () => void;
  title?: string;
  message?: string;
  isOffline?: boolean;
  isCompact?: boolean;
}

export function ErrorState({
  onRetry,
  title,
  message,
  isOffline = false,
  isCompact,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const cause = isOffline ? 'offline' : 'error';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline' : 'alert-circle'}
      tone={isOffline ? 'neutral' : 'error'}
      title={title ?? t(`common.${cause}.title`)}
      message={message ?? t(`common.${cause}.message`)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
