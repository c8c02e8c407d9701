import { canUseReplacementBus, getStop, getTripProgress, type Trip } from '@gleisfunk/domain';
import { useState, type ReactElement } from 'react';

import { Card } from '../../components/Card';
import { EmptyStateView } from '../../components/EmptyStateView';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useTranslation } from '../../i18n/useTranslation';
import { openTripTab } from '../../navigation/openTripTab';
import { useAppStore, useStores } from '../../store/hooks';
import { playHaptic } from '../../theme';
import { LegRow } from './LegRow';
import { CurrentStationCard, getStopAsStation } from './planning/CurrentStationCard';
import { LineChoices } from './planning/LineChoices';

export function ChangeLineScreen(): ReactElement {
  const { t } = useTranslation();
  const trip = useAppStore('trip', (state) => state.trip);
  return (
    <Screen title={t('trip.change.title')} testID="change-line">
      {trip === null ? (
        <EmptyStateView
          icon="navigate"
          title={t('trip.change.ended.title')}
          message={t('trip.change.ended.message')}
          action={{ label: t('trip.change.ended.action'), onPress: openTripTab }}
        />
      ) : (
        <ChangeLineForm trip={trip} />
      )}
    </Screen>
  );
}

function ChangeLineForm({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const actions = stores.trip.getState();
  // Fixed at opening, so that the list does not change during a tap.
  const [{ leg, nextLeg, position }] = useState(trip);
  const [progress] = useState(() => getTripProgress(trip, stores.clock.getState().getNow()));
  const [station, setStation] = useState(() => getStopAsStation(leg, progress.stopIndex));
  const { stopIndex } = station;
  const hasDeviated = position.deviation !== undefined;
  const isOnRoute =
    stopIndex !== null && stopIndex >= leg.boardingIndex && stopIndex < leg.exitIndex;

  function applyChange(changeTrip: () => void): void {
    playHaptic('success');
    changeTrip();
    openTripTab();
  }

  return (
    <>
      <CurrentStationCard
        leg={leg}
        station={station}
        isEstimated={progress.isEstimated && stopIndex === progress.stopIndex}
        needsCorrection={hasDeviated}
        onChangeStation={setStation}
      />
      {nextLeg !== null && (
        <Card isList>
          <LegRow
            leg={nextLeg}
            subtitle={t('trip.change.planned', { station: getStop(leg, leg.exitIndex).name })}
            onPress={() => applyChange(actions.takePlannedChange)}
          />
        </Card>
      )}
      {isOnRoute && canUseReplacementBus(leg) && (
        <Card isList>
          <ListRow
            icon="bus"
            tone="delay"
            title={t('trip.change.replacementBus')}
            subtitle={t('trip.change.replacementBusHint')}
            onPress={() => applyChange(() => actions.switchToReplacementBus(stopIndex))}
          />
        </Card>
      )}
      <LineChoices
        station={station}
        excludedLeg={isOnRoute && !leg.isReplacementBus && !hasDeviated ? leg : null}
        onSelectLeg={(newLeg) => applyChange(() => actions.changeLine(newLeg))}
      />
    </>
  );
}
