import {
  INSPECTION_HISTORY_WEEK_COUNT,
  RETENTION_DAYS,
  USAGE_RETENTION_MONTHS,
} from '@gleisfunk/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/routeParams';
import { useHasLargeText } from '../../theme';
import { PublisherSection } from './PublisherSection';

const TOPIC_GROUPS = [
  {
    name: 'device',
    topics: [
      { name: 'location', icon: 'locate' },
      { name: 'localData', icon: 'phone-portrait' },
    ],
  },
  {
    name: 'server',
    topics: [
      { name: 'reports', icon: 'chatbubble' },
      { name: 'profile', icon: 'happy' },
      { name: 'account', icon: 'person' },
      { name: 'inspections', icon: 'ticket' },
      { name: 'usage', icon: 'stats-chart' },
      { name: 'moderation', icon: 'shield-checkmark' },
    ],
  },
] as const;

/** The texts quote the constants that the server deletes by, so both always agree. */
const RETENTION_PARAMETERS = {
  reportDays: RETENTION_DAYS.report,
  weeklyScoreDays: RETENTION_DAYS.weeklyScore,
  moderationLogDays: RETENTION_DAYS.moderationLog,
  inspectionWeeks: INSPECTION_HISTORY_WEEK_COUNT,
  usageMonths: USAGE_RETENTION_MONTHS,
};

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();

  return (
    <Screen largeTitle={t('about.privacy.title')} subtitle={t('about.privacy.introduction')}>
      {TOPIC_GROUPS.map((group) => (
        <Section key={group.name} title={t(`about.privacy.groups.${group.name}`)}>
          {group.topics.map(({ name, icon }) => (
            <Card key={name}>
              <View style={styles.header}>
                {!hasLargeText && <IconTile icon={icon} />}
                <AppText role="heading" variant="headline" style={styles.fill}>
                  {t(`about.privacy.topics.${name}.title`)}
                </AppText>
              </View>
              <AppText color="textMuted">{t(`about.privacy.topics.${name}.body`)}</AppText>
              <View style={styles.retention}>
                <Icon name="hourglass-outline" size={16} color="accent" isInline />
                <AppText variant="label" style={styles.fill}>
                  {t(`about.privacy.topics.${name}.retention`, RETENTION_PARAMETERS)}
                </AppText>
              </View>
            </Card>
          ))}
        </Section>
      ))}
      <Section title={t('about.privacy.providers.title')}>
        <Card>
          <AppText color="textMuted">{t('about.privacy.providers.body')}</AppText>
        </Card>
      </Section>
      <Section title={t('about.privacy.deletion.title')}>
        <Card>
          <AppText color="textMuted">{t('about.privacy.deletion.body')}</AppText>
          <Button
            label={t('about.privacy.deletion.action')}
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('Account')}
          />
        </Card>
      </Section>
      <PublisherSection />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  retention: { flexDirection: 'row', gap: 8 },
  fill: { flex: 1 },
});
