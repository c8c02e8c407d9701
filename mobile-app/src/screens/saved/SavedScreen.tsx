import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyStateView } from '../../components/EmptyStateView';
import { ErrorStateView } from '../../components/ErrorStateView';
import { IconButton } from '../../components/IconButton';
import { InlineNotice } from '../../components/InlineNotice';
import { FeedStatusNotice } from '../../components/report/FeedStatusNotice';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/SkeletonList';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore } from '../../store/hooks';
import { SavedItemList } from './SavedItemList';

export function SavedScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRegistered = useAppStore('account', (state) => state.isRegistered);

  return (
    <Screen
      largeTitle={t('common.tabs.Saved')}
      trailing={
        <IconButton
          icon="notifications-outline"
          label={t('saved.recentAlerts.title')}
          onPress={() => navigation.navigate('RecentAlerts')}
        />
      }
    >
      {isRegistered ? (
        <SavedContent />
      ) : (
        <EmptyStateView
          icon="bookmark"
          style={styles.emptyState}
          title={t('saved.empty.title')}
          message={t('saved.empty.signedOut')}
          action={{
            label: t('account.createAccount'),
            onPress: () => navigation.navigate('SignIn', { mode: 'createAccount' }),
          }}
          secondaryAction={{
            label: t('account.signIn'),
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      )}
    </Screen>
  );
}

function SavedContent(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { follows, hasLoaded, status, retry } = useAppStore('follows', (state) => state);

  if (follows.length > 0) {
    return (
      <>
        <FeedStatusNotice />
        {status === 'error' && (
          <InlineNotice
            variant="error"
            message={t('saved.notSynchronized')}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        )}
        <SavedItemList follows={follows} />
      </>
    );
  }
  if (status === 'error' || (status === 'offline' && !hasLoaded)) {
    return <ErrorStateView isOffline={status === 'offline'} onRetry={retry} />;
  }
  if (!hasLoaded) {
    return <SkeletonList />;
  }
  return (
    <EmptyStateView
      icon="bookmark"
      style={styles.emptyState}
      title={t('saved.empty.title')}
      message={t('saved.empty.message')}
      action={{
        label: t('saved.empty.search'),
        icon: 'search',
        onPress: () => navigation.navigate('Search'),
      }}
    />
  );
}

const styles = StyleSheet.create({ emptyState: { alignSelf: 'center', maxWidth: 296 } });
