import { getStop, type Trip } from '@gleisfunk/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useTranslation } from '../../../i18n/useTranslation';
import { useAppStore } from '../../../store/hooks';
import type { DisplayedStop } from '../useDisplayedStop';
import { StopList } from '../planning/StopList';

export function TripActions({
  trip,
  progress,
}: {
  trip: Trip;
  progress: DisplayedStop;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const changeExit = useAppStore('trip', (state) => state.changeExit);
  const [isExitSheetVisible, setIsExitSheetVisible] = useState(false);
  const { leg, position } = trip;
  const currentStop = getStop(leg, progress.stopIndex);

  function selectExit(exitIndex: number | null): void {
    setIsExitSheetVisible(false);
    changeExit(exitIndex);
  }

  return (
    <Card isList>
      <ListRow
        icon="exit"
        tone="accent"
        title={t('trip.plan.exit')}
        subtitle={leg.isExitChosen ? getStop(leg, leg.exitIndex).name : t('trip.plan.exitHint')}
        onPress={() => setIsExitSheetVisible(true)}
      />
      <ListRow
        icon="business"
        tone="accent"
        title={t('trip.actions.station')}
        subtitle={currentStop.name}
        onPress={() => navigation.navigate('Station', { stationId: currentStop.stationId })}
      />
      <ListRow
        icon="notifications"
        tone="accent"
        title={t('trip.actions.alerts')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <Sheet
        isVisible={isExitSheetVisible}
        title={t('trip.plan.exit')}
        onClose={() => setIsExitSheetVisible(false)}
        footer={
          leg.isExitChosen && (
            <Button label={t('trip.plan.noExit')} variant="text" onPress={() => selectExit(null)} />
          )
        }
      >
        <StopList
          leg={leg}
          firstIndex={position.stopIndex + 1}
          selectedIndex={leg.isExitChosen ? leg.exitIndex : null}
          onSelectStop={selectExit}
        />
      </Sheet>
    </Card>
  );
}
