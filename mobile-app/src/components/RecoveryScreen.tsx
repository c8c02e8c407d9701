import { selectLocale, type Locale } from '@gleisfunk/domain';
import { getLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { getTranslator } from '../i18n/translator';
import type { SettingsStore } from '../store/core/createSettingsStore';
import { SCREEN_MARGIN, createStyles } from '../theme';
import { AppThemeProvider } from '../theme/AppThemeProvider';
import { EmptyStateView } from './EmptyStateView';

interface RecoveryScreenProps {
  /** `undefined` if the stores have not loaded; the device's language and appearance then apply. */
  settings: SettingsStore | undefined;
  onRetry(): void;
}

/** Replaces the app after a render error. It reads no other store, since one may be the cause. */
export function RecoveryScreen({ settings, onRetry }: RecoveryScreenProps): ReactElement {
  if (settings !== undefined) {
    return <RecoveryWithSettings settings={settings} onRetry={onRetry} />;
  }
  const languageCodes = getLocales().flatMap(({ languageCode }) => languageCode ?? []);
  return (
    <AppThemeProvider appearance="system">
      <RecoveryMessage locale={selectLocale(languageCodes)} onRetry={onRetry} />
    </AppThemeProvider>
  );
}

function RecoveryWithSettings(props: { settings: SettingsStore; onRetry(): void }): ReactElement {
  const { appearance, locale } = useStore(props.settings);
  return (
    <AppThemeProvider appearance={appearance}>
      <RecoveryMessage locale={locale} onRetry={props.onRetry} />
    </AppThemeProvider>
  );
}

function RecoveryMessage({ locale, onRetry }: { locale: Locale; onRetry(): void }): ReactElement {
  const styles = useStyles();
  const t = getTranslator(locale);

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
