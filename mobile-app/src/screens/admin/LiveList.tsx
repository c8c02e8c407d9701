import type { ReactElement, ReactNode } from 'react';

import { ErrorStateView } from '../../components/ErrorStateView';
import { InlineNotice } from '../../components/InlineNotice';
import { SkeletonList } from '../../components/SkeletonList';
import { useTranslation } from '../../i18n/useTranslation';
import type { FeedStatus } from '../../store/core/createFeedStore';

interface LiveListProps {
  status: FeedStatus;
  isEmpty: boolean;
  emptyState: ReactElement;
  onRetry: () => void;
  children: ReactNode;
}

/** Shows `emptyState` only when the server has confirmed that the list is empty. */
export function LiveList({
  status,
  isEmpty,
  emptyState,
  onRetry,
  children,
}: LiveListProps): ReactElement {
  const { t } = useTranslation();

  if (isEmpty && status === 'live') {
    return emptyState;
  }
  if (isEmpty && status === 'connecting') {
    return <SkeletonList />;
  }
  if (isEmpty) {
    return <ErrorStateView isOffline={status === 'offline'} onRetry={onRetry} />;
  }
  return (
    <>
      {status === 'offline' && <InlineNotice variant="offline" message={t('admin.offlineList')} />}
      {status === 'error' && (
        <InlineNotice
          variant="error"
          message={t('common.outdatedList')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      )}
      {children}
    </>
  );
}
