import { findLeg, type TripLeg, type TripRoute } from '@gleisfunk/domain';
import { groupByKey, sortPreferredFirst } from '@gleisfunk/timetable';
import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyStateView } from '../../components/EmptyStateView';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { formatLegName } from '../../i18n/formatTransit';
import { useTranslation } from '../../i18n/useTranslation';
import { openTripTab } from '../../navigation/openTripTab';
import type { ScreenProps } from '../../navigation/routeParams';
import { useAppStore, useStores, useTimetable } from '../../store/hooks';
import { BoardingOptionList } from './planning/BoardingOptionList';
import { RoutePlanner } from './planning/RoutePlanner';

export function StartTripScreen({ route: { params } }: ScreenProps<'StartTrip'>): ReactElement {
  const { t } = useTranslation();
  const timetable = useTimetable();
  const { stationId, lineId, direction } = params;
  const [route, setRoute] = useState<TripRoute | null>(() => {
    const isPreselected = lineId !== undefined && direction !== undefined;
    const leg = isPreselected ? findLeg({ stationId, lineId, direction }, timetable) : null;
    return leg && { leg, nextLeg: null };
  });

  const hasDepartures = timetable.getBoardingOptions(stationId).length > 0;
  const instruction = t(route === null ? 'trip.start.pickPlatform' : 'trip.start.pickExit');

  return (
    // The key returns the scroll position to the top for each step.
    <Screen
      key={route === null ? 'platform' : `route ${route.leg.isExitChosen}`}
      title={t('trip.start.title')}
      largeTitle={timetable.getStation(stationId)?.name}
      subtitle={hasDepartures ? instruction : undefined}
      footer={route && <StartButton route={route} />}
    >
      {route === null ? (
        <PlatformList {...params} onSelectLeg={(leg) => setRoute({ leg, nextLeg: null })} />
      ) : (
        <RoutePlanner route={route} onChangeRoute={setRoute} />
      )}
    </Screen>
  );
}

interface PlatformListProps {
  stationId: string;
  /** This line's section comes first. */
  lineId?: string;
  onSelectLeg(leg: TripLeg): void;
}

function PlatformList({ stationId, lineId, onSelectLeg }: PlatformListProps): ReactElement {
  const { t } = useTranslation();
  const allOptions = useTimetable().getDistinctBoardingOptions(stationId);
  const options = sortPreferredFirst(allOptions, ({ line }) => line.id === lineId);
  if (options.length === 0) {
    return (
      <EmptyStateView
        icon="navigate"
        title={t('trip.start.empty.title')}
        message={t('trip.start.empty.message')}
        action={{ label: t('trip.start.empty.action'), onPress: openTripTab }}
      />
    );
  }
  return (
    <>
      {[...groupByKey(options, ({ line }) => line.mode)].map(([mode, modeOptions]) => (
        <Section key={mode} title={t(`transit.modes.${mode}`)}>
          <BoardingOptionList options={modeOptions} onSelectLeg={onSelectLeg} />
        </Section>
      ))}
    </>
  );
}

function StartButton({ route }: { route: TripRoute }): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const hasAllPermissions = useAppStore('tripDevice', ({ permissions }) =>
    Object.values(permissions).every((status) => status === 'granted'),
  );
  const [replacedLeg, setReplacedLeg] = useState<TripLeg | null>(null);

  function startTrip(): void {
    setReplacedLeg(null);
    stores.trip.getState().startTrip(route, 'station');
    openTripTab();
  }

  function handlePress(): void {
    const { trip } = stores.trip.getState();
    if (trip === null) {
      startTrip();
    } else {
      setReplacedLeg(trip.leg);
    }
  }

  return (
    <>
      {!hasAllPermissions && (
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.4} isCentered>
          {t('trip.start.permissions')}
        </AppText>
      )}
      <Button
        testID="start-trip"
        label={t('trip.start.title')}
        icon="navigate"
        haptic="success"
        onPress={handlePress}
      />
      {replacedLeg !== null && (
        <ConfirmSheet
          isVisible
          title={t('trip.replace.title')}
          message={t('trip.replace.message', {
            line: formatLegName(replacedLeg, t),
          })}
          confirmLabel={t('trip.replace.action')}
          cancelLabel={t('trip.replace.cancel')}
          onConfirm={startTrip}
          onCancel={() => setReplacedLeg(null)}
        />
      )}
    </>
  );
}
