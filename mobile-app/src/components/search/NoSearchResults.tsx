import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import { EmptyStateView } from '../EmptyStateView';
import { useAnnouncement } from '../useAnnouncement';

export function NoSearchResults(): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('search.noResults.title'));
  return (
    <EmptyStateView
      icon="search"
      tone="neutral"
      title={t('search.noResults.title')}
      message={t('search.noResults.message')}
      isCompact
      style={styles.state}
    />
  );
}

const styles = StyleSheet.create({ state: { paddingTop: 32 } });
