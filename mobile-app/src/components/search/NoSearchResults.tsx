import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { EmptyState } from '../EmptyState';
import { useAnnouncement } from '../useAnnouncement';

export function NoSearchResults(): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('search.noResults.title'));
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('search.noResults.title')}
      message={t('search.noResults.message')}
      isCompact
    />
  );
}
