import { findLeg, getStop, type TripRoute } from '@gleisfunk/domain';
import { useMemo, useState, type ReactElement } from 'react';

import { BadgeColumn } from '../../../components/BadgeColumn';
import { Card } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { SectionAction } from '../../../components/SectionAction';
import { formatDirection, formatLineName } from '../../../i18n/formatTransit';
import { useTranslation } from '../../../i18n/useTranslation';
import { useAppStore, useTimetable } from '../../../store/hooks';

export function RecentTrips(): ReactElement | null {
  const { t } = useTranslation();
  const timetable = useTimetable();
  const recentTrips = useAppStore('tripPreferences', (state) => state.recentTrips);
  const clearRecentTrips = useAppStore('tripPreferences', (state) => state.clearRecentTrips);
  const [isClearSheetVisible, setIsClearSheetVisible] = useState(false);
  // A trip that the current timetable no longer has is left out.
  const routes = useMemo(
    () =>
      recentTrips.flatMap((plan): TripRoute[] => {
        const leg = findLeg(plan.leg, timetable);
        return leg ? [{ leg, nextLeg: plan.nextLeg && findLeg(plan.nextLeg, timetable) }] : [];
      }),
    [recentTrips, timetable],
  );
  if (routes.length === 0) {
    return null;
  }

  return (
    <Section
      title={t('trip.recent.title')}
      footnote={t('trip.recent.footnote')}
      trailing={
        <SectionAction
          label={t('trip.recent.clear')}
          onPress={() => setIsClearSheetVisible(true)}
        />
      }
    >
      <Card isList>
        {routes.map((route, index) => (
          <RecentTripRow key={index} route={route} />
        ))}
      </Card>
      <ConfirmSheet
        isVisible={isClearSheetVisible}
        title={t('trip.recent.clearTitle')}
        message={t('trip.recent.clearMessage')}
        confirmLabel={t('trip.recent.clearAction')}
        isDestructive
        onConfirm={() => {
          setIsClearSheetVisible(false);
          clearRecentTrips();
        }}
        onCancel={() => setIsClearSheetVisible(false)}
      />
    </Section>
  );
}

function RecentTripRow({ route }: { route: TripRoute }): ReactElement {
  const { t } = useTranslation();
  const startTrip = useAppStore('trip', (state) => state.startTrip);
  const { leg, nextLeg } = route;
  const originName = getStop(leg, leg.boardingIndex).name;
  const destinationLeg = nextLeg?.isExitChosen ? nextLeg : leg;
  const title = destinationLeg.isExitChosen
    ? `${originName} – ${getStop(destinationLeg, destinationLeg.exitIndex).name}`
    : originName;
  const subtitle = [
    formatDirection(leg.directionLabel, t),
    ...(nextLeg === null ? [] : [t('trip.recent.then', { line: nextLeg.line.shortName })]),
  ].join(' · ');

  return (
    <ListRow
      aria-label={`${t('trip.start.title')}: ${formatLineName(leg.line, t)}, ${title}, ${subtitle}`}
      leading={<BadgeColumn line={leg.line} />}
      title={title}
      subtitle={subtitle}
      trailing={<Icon name="play-circle" size={32} color="accent" />}
      onPress={() => startTrip(route, 'recent')}
    />
  );
}
