import {
  listUsageProperties,
  USAGE_EVENT_NAMES,
  USAGE_RETENTION_MONTHS,
  type UsageEventName,
} from '@gleisfunk/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { InlineNotice } from '../../components/InlineNotice';
import { Section } from '../../components/Section';
import { Tag } from '../../components/Tag';
import { useTranslation } from '../../i18n/useTranslation';
import type { IconName } from '../../theme';
import { formatEventTitle, formatEventValue } from './formatUsage';

const EVENT_ICONS: Record<UsageEventName, IconName> = {
  deviceActive: 'phone-portrait',
  screenViewed: 'albums',
  searchCompleted: 'search',
  reportStarted: 'create',
  reportSubmitted: 'paper-plane',
  reportRefused: 'hand-left',
  reportWithdrawn: 'arrow-undo',
  voteSubmitted: 'checkmark-circle',
  outboxEntrySent: 'cloud-done',
  outboxEntryDropped: 'cloud-offline',
  tripStarted: 'navigate',
  tripBoarded: 'train',
  tripEnded: 'flag',
  lineChanged: 'swap-horizontal',
  alertRaised: 'notifications',
  alertOpened: 'open',
  permissionAnswered: 'key',
  followChanged: 'bookmark',
  accountChanged: 'person',
  tierReached: 'ribbon',
  weeklyOptInChanged: 'podium',
};

/** Explains how counts are handled, and lists every event and value of the catalog. */
export function UsageCatalog(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <InlineNotice
        icon="shield-checkmark"
        message={t('usage.catalog.handling', { monthCount: USAGE_RETENTION_MONTHS })}
      />
      <Section title={t('usage.catalog.link')}>
        {USAGE_EVENT_NAMES.map((name) => (
          <EventCard key={name} name={name} />
        ))}
      </Section>
    </>
  );
}

function EventCard({ name }: { name: UsageEventName }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={EVENT_ICONS[name]} size={36} />
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {formatEventTitle(name, t)}
        </AppText>
      </View>
      {listUsageProperties(name).map(({ property, values }) => (
        <View key={property} accessible style={styles.property}>
          <AppText variant="caption" color="textMuted">
            {t(`usage.properties.${property}`)}
          </AppText>
          <View style={styles.values}>
            {values.map((value) => (
              <Tag key={value} label={formatEventValue({ name, property, value }, t)} />
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
  property: { gap: 4 },
  values: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
