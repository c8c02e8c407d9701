import { getStop, type TripLeg } from '@gleisfunk/domain';
import { useState, type ReactElement } from 'react';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { StationSearch } from '../../../components/search/StationSearch';
import { Sheet } from '../../../components/Sheet';
import { useTranslation } from '../../../i18n/useTranslation';
import { EditButton } from './EditButton';
import { StopList } from './StopList';

/** Stops before the boarding stop are listed for a rider who went the wrong way. */
const EARLIER_STOP_COUNT = 3;

export interface CurrentStation {
  stationId: string;
  name: string;
  /** Index into the leg's stops, or `null` for a station off the route, as in a diversion. */
  stopIndex: number | null;
}

export function getStopAsStation(leg: TripLeg, stopIndex: number): CurrentStation {
  const { stationId, name } = getStop(leg, stopIndex);
  return { stationId, name, stopIndex };
}

interface CurrentStationCardProps {
  leg: TripLeg;
  station: CurrentStation;
  isEstimated: boolean;
  /** Opens the choice of a station at once, because `station` is known to be wrong. */
  needsCorrection: boolean;
  onChangeStation(station: CurrentStation): void;
}

export function CurrentStationCard(props: CurrentStationCardProps): ReactElement {
  const { leg, station, isEstimated, needsCorrection, onChangeStation } = props;
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(needsCorrection);

  function selectStation(selectedStation: CurrentStation): void {
    setIsSheetVisible(false);
    onChangeStation(selectedStation);
  }

  function selectSearchResult({ id, name }: { id: string; name: string }): void {
    const stopIndex = leg.stops.findIndex(
      ({ stationId }, index) => stationId === id && index >= leg.boardingIndex,
    );
    selectStation({ stationId: id, name, stopIndex: stopIndex === -1 ? null : stopIndex });
  }

  return (
    <Card isList>
      <ListRow
        icon="location"
        tone="accent"
        title={station.name}
        subtitle={t(isEstimated ? 'trip.change.estimatedStation' : 'trip.change.currentStation')}
        trailing={
          <EditButton
            label={t('trip.change.correctStation')}
            onPress={() => setIsSheetVisible(true)}
          />
        }
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('trip.change.whereAreYou')}
        onClose={() => setIsSheetVisible(false)}
      >
        <StationSearch onSelectStation={selectSearchResult}>
          <StopList
            leg={leg}
            firstIndex={Math.max(0, leg.boardingIndex - EARLIER_STOP_COUNT)}
            selectedIndex={station.stopIndex}
            showsMinutes={false}
            onSelectStop={(stopIndex) => selectStation(getStopAsStation(leg, stopIndex))}
          />
        </StationSearch>
      </Sheet>
    </Card>
  );
}
