import { getMostSevereType, type Trip } from '@gleisfunk/domain';
import type { ReactElement } from 'react';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { CountBadge } from '../../components/CountBadge';
import { Icon } from '../../components/Icon';
import { formatLineName } from '../../i18n/formatTransit';
import { useTranslation } from '../../i18n/useTranslation';
import { openTripTab } from '../../navigation/openTripTab';
import { useAppStore } from '../../store/hooks';
import { HeroColorProvider, createStyles } from '../../theme';
import { getHeadline } from './getHeadline';
import { LegBadge } from './LegBadge';
import { useDisplayedStop } from './useDisplayedStop';
import { useMatchingReports } from './useMatchingReports';

/** Sits above the tabs during a trip. */
export function TripBar(): ReactElement | null {
  const trip = useAppStore('trip', (state) => state.trip);
  return (
    trip && (
      <HeroColorProvider color={trip.leg.line.color}>
        <TripBarContent trip={trip} />
      </HeroColorProvider>
    )
  );
}

function TripBarContent({ trip }: { trip: Trip }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const reports = useMatchingReports();
  const { leg } = trip;
  const { stopIndex, isEstimated } = useDisplayedStop(trip);
  const { kind, stopName } = getHeadline(trip, stopIndex);
  const text = t(`trip.bar.${kind}`, { station: stopName });
  const severestType = getMostSevereType(reports);
  const labels = [
    t('trip.bar.label'),
    formatLineName(leg.line, t),
    text,
    ...(isEstimated ? [t('trip.estimated')] : []),
    t('common.reportCount', { count: reports.length }),
  ];

  return (
    <AppPressable
      testID="trip-bar"
      aria-label={labels.join(', ')}
      onPress={openTripTab}
      style={styles.bar}
    >
      <LegBadge leg={leg} isInverted />
      <AppText
        variant="bodyStrong"
        color="onHero"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        {text}
        {isEstimated && (
          <AppText variant="caption" color="onHeroMuted" maxFontSizeMultiplier={1.4}>
            {` · ${t('trip.estimated')}`}
          </AppText>
        )}
      </AppText>
      {severestType === null ? (
        <Icon name="chevron-forward" size={18} color="onHeroMuted" />
      ) : (
        <CountBadge count={reports.length} type={severestType} variant="onHero" />
      )}
    </AppPressable>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  bar: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    margin: 8,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.card,
    backgroundColor: colors.hero,
    boxShadow: shadows.floating,
  },
  text: { flex: 1 },
}));
