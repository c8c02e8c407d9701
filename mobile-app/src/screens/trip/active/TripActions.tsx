import { getStop, type Trip } from '@gleisfunk/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useTranslation } from '../../../i18n/useTranslation';
import { useAppStore } from '../../../store/hooks';
import { ExitRow } from '../planning/ExitRow';
import type { DisplayedStop } from '../useDisplayedStop';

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
  const { leg, position } = trip;
  const currentStop = getStop(leg, progress.stopIndex);

  return (
    <Card isList>
      <ExitRow leg={leg} firstIndex={position.stopIndex + 1} onSelectExit={changeExit} />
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
    </Card>
  );
}
