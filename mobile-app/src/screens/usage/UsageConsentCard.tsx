import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Toggle } from '../../components/Toggle';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore } from '../../store/hooks';
import { MIN_TARGET_SIZE } from '../../theme';

/** The onboarding toggle. It starts off, so declining takes no action. */
export function UsageConsentCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGranted = useAppStore('usage', (state) => state.consent !== null);
  const setConsent = useAppStore('usage', (state) => state.setConsent);

  return (
    <Card style={styles.card}>
      <AppPressable
        role="link"
        aria-label={t('usage.seeCatalog')}
        onPress={() => navigation.navigate('UsageCatalog')}
        style={styles.text}
      >
        <AppText variant="bodyStrong">{t('usage.share')}</AppText>
        <AppText variant="label" color="accent">
          {t('usage.seeCatalog')}
        </AppText>
      </AppPressable>
      <AppPressable
        role="switch"
        aria-label={t('usage.share')}
        aria-checked={isGranted}
        hitSlop={12}
        onPress={() => setConsent(!isGranted)}
        style={styles.toggle}
      >
        <Toggle isOn={isGranted} />
      </AppPressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  text: { flex: 1, gap: 2, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  toggle: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
