import { getStop, type TripLeg } from '@gleisfunk/domain';
import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useTranslation } from '../../../i18n/useTranslation';
import { StopList } from './StopList';

interface ExitRowProps {
  leg: TripLeg;
  /** The first stop that can be chosen. */
  firstIndex: number;
  /** `null` rides to the last stop. */
  onSelectExit(exitIndex: number | null): void;
}

/** Shows the exit of `leg`, and opens a sheet with its stops. */
export function ExitRow({ leg, firstIndex, onSelectExit }: ExitRowProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectExit(exitIndex: number | null): void {
    setIsSheetVisible(false);
    onSelectExit(exitIndex);
  }

  return (
    <>
      <ListRow
        icon="exit"
        tone="accent"
        title={t('trip.plan.exit')}
        subtitle={leg.isExitChosen ? getStop(leg, leg.exitIndex).name : t('trip.plan.exitHint')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('trip.plan.exit')}
        onClose={() => setIsSheetVisible(false)}
        footer={
          leg.isExitChosen && (
            <Button label={t('trip.plan.noExit')} variant="text" onPress={() => selectExit(null)} />
          )
        }
      >
        <StopList
          leg={leg}
          firstIndex={firstIndex}
          selectedIndex={leg.isExitChosen ? leg.exitIndex : null}
          onSelectStop={selectExit}
        />
      </Sheet>
    </>
  );
}
