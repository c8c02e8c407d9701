import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore } from '../../store/hooks';
import { Disclaimers } from '../settings/Disclaimers';
import { LanguageChoice } from '../settings/LanguageChoice';
import { UsageConsentCard } from '../usage/UsageConsentCard';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const completeOnboarding = useAppStore('settings', (state) => state.completeOnboarding);

  return (
    <Screen
      hero={
        <View style={styles.hero}>
          <View style={styles.brand}>
            <BrandMark />
            <AppText variant="display" color="onHero">
              {t('common.appName')}
            </AppText>
          </View>
          <View accessible role="heading">
            <AppText variant="largeTitle" color="onHero">
              {t('onboarding.headline')}
            </AppText>
            <AppText variant="largeTitle" color="highlight">
              {t('onboarding.headlineEmphasis')}
            </AppText>
          </View>
        </View>
      }
      footer={<Button label={t('onboarding.openMap')} onPress={completeOnboarding} />}
    >
      <View style={styles.disclaimers}>
        <Disclaimers />
      </View>
      <LanguageChoice />
      <UsageConsentCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 24, paddingVertical: 6 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  disclaimers: { paddingVertical: 4 },
});
