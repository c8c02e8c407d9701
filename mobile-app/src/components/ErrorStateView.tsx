import type { ReactElement } from 'react';

import { useTranslation } from '../i18n/useTranslation';
import { EmptyStateView } from './EmptyStateView';

interface ErrorStateViewProps {
  onRetry: () => void;
  message?: string;
  isOffline?: boolean;
  isCompact?: boolean;
}

export function ErrorStateView({
  onRetry,
  message,
  isOffline = false,
  isCompact,
}: ErrorStateViewProps): ReactElement {
  const { t } = useTranslation();
  const cause = isOffline ? 'offline' : 'error';
  return (
    <EmptyStateView
      icon={isOffline ? 'cloud-offline' : 'alert-circle'}
      tone={isOffline ? 'neutral' : 'error'}
      title={t(`common.${cause}.title`)}
      message={message ?? t(`common.${cause}.message`)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
