import {
  getMostSevereType,
  isRepeatedService,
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
import { useHasLargeText } from '../../theme';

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
              key={`${service.line.id} ${service.direction} ${service.nextStationId}`}
              showsNextStation={isRepeatedService(service, platforms)}
              service={service}
              stationId={platform.stationId}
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
  stationId: string;
  showsNextStation: boolean;
}

const ServiceRow = memo(function ServiceRow({
  service,
  stationId,
  showsNextStation,
  reports,
  onSelectService,
}: ServiceRowProps): ReactElement {
  const { t } = useTranslation();
  const index = useTimetable();
  const hasLargeText = useHasLargeText();
  const label = index.getDirectionLabel(service.line.id, service.direction, stationId);
  const count = reports.length;
  const type = getMostSevereType(reports);
  const title = label ? formatDirection(label, t) : service.line.shortName;
  const nextStation = showsNextStation ? index.getStation(service.nextStationId ?? '') : undefined;
  const subtitle = nextStation && t('trip.bar.next', { station: nextStation.name });
  const spokenParts = [
    `${formatLineName(service.line, t)} ${title}`,
    subtitle,
    count > 0 && t('common.reportCount', { count }),
  ];
  const lineBadge = <LineBadge line={service.line} />;
  const countBadge = type && <CountBadge count={count} type={type} />;

  return (
    <ListRow
      testID={`platform-row-${service.line.id}-${service.direction}`}
      leading={!hasLargeText && lineBadge}
      title={title}
      subtitle={subtitle}
      aria-label={spokenParts.filter(Boolean).join(', ')}
      accessibilityHint={t('station.boardingHint')}
      onPress={() => onSelectService(service)}
      trailing={
        <View style={styles.trailing}>
          {!hasLargeText && countBadge}
          <Icon name="navigate" size={18} color="accent" />
        </View>
      }
    >
      {hasLargeText && (
        <View style={styles.badges}>
          {lineBadge}
          {countBadge}
        </View>
      )}
    </ListRow>
  );
}, areRowPropsEqual);

const styles = StyleSheet.create({
  code: { paddingHorizontal: 16, paddingTop: 10 },
  badges: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: 2 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 10, marginVertical: -4 },
});
