import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore } from '../../store/hooks';
import { Disclaimers } from '../settings/Disclaimers';
import { LanguageChoice } from '../settings/LanguageChoice';
import { UsageConsentCard } from '../usage/UsageConsentCard';

/** Below this window height, a full-size hero pushes the consent switch out of view. */
const MIN_REGULAR_HEIGHT = 740;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const completeOnboarding = useAppStore('settings', (state) => state.completeOnboarding);
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const headlineVariant = isCompact ? 'display' : 'largeTitle';

  return (
    <Screen
      hero={
        <View style={isCompact ? styles.compactHero : styles.hero}>
          <View style={styles.brand}>
            <BrandMark size={isCompact ? 32 : 52} />
            <AppText variant={isCompact ? 'title' : 'display'} color="onHero">
              {t('common.appName')}
            </AppText>
          </View>
          <View accessible role="heading">
            <AppText variant={headlineVariant} color="onHero">
              {t('onboarding.headline')}
            </AppText>
            <AppText variant={headlineVariant} color="highlight">
              {t('onboarding.headlineEmphasis')}
            </AppText>
          </View>
        </View>
      }
      footer={<Button label={t('onboarding.openMap')} onPress={completeOnboarding} />}
    >
      <View style={!isCompact && styles.disclaimers}>
        <Disclaimers />
      </View>
      <LanguageChoice />
      <UsageConsentCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 24, paddingVertical: 6 },
  compactHero: { gap: 8, marginBottom: -4 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  disclaimers: { paddingVertical: 4 },
});
