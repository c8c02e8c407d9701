import type { FollowAlertPreferences, ReportType } from '@gleisfunk/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ReportTypeSwitches } from '../../components/report/ReportTypeSwitches';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore, useStores } from '../../store/hooks';
import { QuietHoursCard } from './QuietHoursCard';

export function FollowAlertSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile } = useStores();
  const isRegistered = useAppStore('account', (state) => state.isRegistered);
  const hasPushToken = useAppStore('push', (state) => state.hasToken);
  const preferences = useAppStore('profile', (state) => state.profile.followAlerts);

  function updatePreferences(changes: Partial<FollowAlertPreferences>): void {
    profile.getState().updatePreferences({ followAlerts: { ...preferences, ...changes } });
  }

  function setTypeEnabled(type: ReportType, isEnabled: boolean): void {
    const otherTypes = preferences.reportTypes.filter((enabledType) => enabledType !== type);
    updatePreferences({ reportTypes: isEnabled ? [...otherTypes, type] : otherTypes });
  }

  if (!isRegistered) {
    return (
      <Section title={t('saved.alertSettings.title')}>
        <Card isList>
          <ListRow
            icon="bookmark"
            tone="accent"
            title={t('saved.alertSettings.signedOut')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </Card>
      </Section>
    );
  }
  return (
    <Section
      title={t('saved.alertSettings.title')}
      footnote={hasPushToken ? undefined : t('saved.alertSettings.inAppOnly')}
    >
      {hasPushToken && (
        <Card isList>
          <SwitchRow
            icon="notifications"
            tone="accent"
            title={t('saved.alertSettings.push')}
            subtitle={t('saved.alertSettings.pushHint')}
            value={preferences.isPushEnabled}
            onValueChange={(isPushEnabled) => updatePreferences({ isPushEnabled })}
          />
        </Card>
      )}
      <Card isList testID="follow-alert-types">
        <ReportTypeSwitches
          isTypeEnabled={(type) => preferences.reportTypes.includes(type)}
          onChange={setTypeEnabled}
        />
      </Card>
      <QuietHoursCard
        quietHours={preferences.quietHours}
        onChange={(quietHours) => updatePreferences({ quietHours })}
      />
    </Section>
  );
}
