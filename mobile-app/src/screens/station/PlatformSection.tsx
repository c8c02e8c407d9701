import {
  getMostSevereType,
  isReportOnService,
  type LocatedReport,
  type PlatformService,
  type ServedPlatform,
} from '@gleisfunk/domain';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CountBadge } from '../../components/CountBadge';
import { Icon } from '../../components/Icon';
import { InlineNotice } from '../../components/InlineNotice';
import { LineBadge } from '../../components/LineBadge';
import { ListRow } from '../../components/ListRow';
import { areRowPropsEqual } from '../../components/report/areRowPropsEqual';
import { Section } from '../../components/Section';
import { formatDirection, formatLineName } from '../../i18n/formatTransit';
import { useTranslation } from '../../i18n/useTranslation';
import { useTimetable } from '../../store/hooks';

/** A longer list starts collapsed to `INITIAL_PLATFORM_COUNT` platforms. */
const MAX_UNCOLLAPSED_COUNT = 10;
const INITIAL_PLATFORM_COUNT = 8;

interface PlatformSectionProps {
  /** Only with the services that can be boarded. */
  platforms: readonly ServedPlatform[];
  reports: readonly LocatedReport[];
  /** Must keep its identity between renders. */
  onSelectService(service: PlatformService): void;
}

/** One card per platform, with one row per line and direction. */
export function PlatformSection({
  platforms,
  reports,
  onSelectService,
}: PlatformSectionProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const showsAll = isExpanded || platforms.length <= MAX_UNCOLLAPSED_COUNT;
  const visiblePlatforms = showsAll ? platforms : platforms.slice(0, INITIAL_PLATFORM_COUNT);
  const hiddenCount = platforms.length - visiblePlatforms.length;

  return (
    <Section title={t('station.platforms')}>
      {platforms.length === 0 && <InlineNotice message={t('station.noDepartures')} />}
      {visiblePlatforms.map(({ platform, services }) => (
        <Card key={platform.id} isList>
          {platform.code !== '' && (
            <AppText variant="label" color="textMuted" style={styles.code}>
              {t('transit.platformCode', { code: platform.code })}
            </AppText>
          )}
          {services.map((service) => (
            <ServiceRow
              key={`${service.line.id} ${service.direction}`}
              service={service}
              reports={reports.filter((report) => isReportOnService(report, service))}
              onSelectService={onSelectService}
            />
          ))}
        </Card>
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={t('station.morePlatforms', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

interface ServiceRowProps extends Omit<PlatformSectionProps, 'platforms'> {
  service: PlatformService;
}

const ServiceRow = memo(function ServiceRow({
  service,
  reports,
  onSelectService,
}: ServiceRowProps): ReactElement {
  const { t } = useTranslation();
  const label = useTimetable().getDirectionLabel(service.line.id, service.direction);
  const count = reports.length;
  const type = getMostSevereType(reports);
  const title = label ? formatDirection(label, t) : service.line.shortName;
  const name = `${formatLineName(service.line, t)} ${title}`;

  return (
    <ListRow
      testID={`platform-row-${service.line.id}-${service.direction}`}
      leading={<LineBadge line={service.line} />}
      title={title}
      aria-label={count === 0 ? name : `${name}, ${t('common.reportCount', { count })}`}
      accessibilityHint={t('station.boardingHint')}
      onPress={() => onSelectService(service)}
      trailing={
        <View style={styles.trailing}>
          {type && <CountBadge count={count} type={type} />}
          <Icon name="navigate" size={18} color="accent" />
        </View>
      }
    />
  );
}, areRowPropsEqual);

const styles = StyleSheet.create({
  code: { paddingHorizontal: 16, paddingTop: 10 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 10, marginVertical: -4 },
});
