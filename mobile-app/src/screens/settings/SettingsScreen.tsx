import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { EmojiAvatar } from '../../components/EmojiAvatar';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore } from '../../store/hooks';
import { AdminLink } from '../admin/AdminLink';
import { WeeklyOptInRow } from '../badges/WeeklyOptInRow';
import { AppearanceChoice } from './AppearanceChoice';
import { AttributionSection } from './AttributionSection';
import { LanguageChoice } from './LanguageChoice';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const email = useAppStore('session', (state) => state.user?.email);
  const emoji = useAppStore('profile', (state) => state.profile.emoji);
  const hasUsageConsent = useAppStore('usage', (state) => state.consent !== null);

  return (
    <Screen largeTitle={t('common.tabs.Settings')}>
      <Card isList>
        <ListRow
          leading={<EmojiAvatar emoji={emoji} size={48} />}
          title={t('settings.account')}
          subtitle={email ?? t('settings.withoutAccount')}
          onPress={() => navigation.navigate('Account')}
        />
      </Card>
      <AdminLink />
      <Section title={t('settings.language')}>
        <LanguageChoice />
      </Section>
      <Section title={t('settings.appearance')}>
        <AppearanceChoice />
      </Section>
      <Section title={t('settings.preferences')}>
        <Card isList>
          <ListRow
            icon="notifications"
            tone="accent"
            title={t('settings.notifications')}
            subtitle={t('settings.notificationsDetail')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <ListRow
            icon="stats-chart"
            tone="accent"
            title={t('settings.usageStatistics')}
            subtitle={t(hasUsageConsent ? 'settings.on' : 'settings.off')}
            onPress={() => navigation.navigate('UsageStatistics')}
          />
          <WeeklyOptInRow />
        </Card>
      </Section>
      <Section title={t('common.appName')}>
        <Card isList>
          <ListRow
            icon="information-circle"
            title={t('about.title')}
            subtitle={t('settings.aboutDetail')}
            onPress={() => navigation.navigate('About')}
          />
          <ListRow
            icon="lock-closed"
            title={t('about.privacy.title')}
            subtitle={t('settings.privacyDetail')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </Card>
      </Section>
      <AttributionSection />
    </Screen>
  );
}
