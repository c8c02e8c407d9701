import { selectLocale } from '@gleisfunk/domain';
import { getLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { getTranslator } from '../i18n/translator';
import { SCREEN_MARGIN, createStyles } from '../theme';
import { EmptyStateView } from './EmptyStateView';

/** Replaces the app after a render error. It reads no store, since a store may be the cause. */
export function RecoveryScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const styles = useStyles();
  const languageCodes = getLocales().flatMap(({ languageCode }) => languageCode ?? []);
  const t = getTranslator(selectLocale(languageCodes));

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyStateView
        icon="construct"
        title={t('common.recovery.title')}
        message={t('common.recovery.message')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 48 },
}));
