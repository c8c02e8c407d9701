import {
  getChangeOptions,
  getRunTimeSeconds,
  getStop,
  roundToMinutes,
  setLegExit,
  type TripLeg,
  type TripRoute,
} from '@gleisfunk/domain';
import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { useTranslation } from '../../../i18n/useTranslation';
import { useTimetable } from '../../../store/hooks';
import { LegRow } from '../LegRow';
import { ChangeOptionSections } from './ChangeOptionSections';
import { EditButton } from './EditButton';
import { ExitRow } from './ExitRow';
import { StopList } from './StopList';

interface RoutePlannerProps {
  route: TripRoute;
  /** `null` returns to the choice of a platform. */
  onChangeRoute(route: TripRoute | null): void;
}

/** The optional steps after the platform: the exit, a line to change to there, and its exit. */
export function RoutePlanner({ route, onChangeRoute }: RoutePlannerProps): ReactElement {
  const { t } = useTranslation();
  const { leg } = route;
  const selectExit = (exitIndex: number | null) =>
    onChangeRoute({ leg: setLegExit(leg, exitIndex), nextLeg: null });
  const stopCount = leg.exitIndex - leg.boardingIndex;
  const minutes = roundToMinutes(getRunTimeSeconds(leg, leg.boardingIndex, leg.exitIndex));

  return (
    <>
      <Card isList>
        <LegRow
          leg={leg}
          trailing={
            <EditButton label={t('trip.plan.editLine')} onPress={() => onChangeRoute(null)} />
          }
        />
      </Card>
      <Section title={`${t('trip.plan.exit')} · ${t('common.optional')}`}>
        {leg.isExitChosen ? (
          <Card isList>
            <ListRow
              icon="exit"
              tone="accent"
              title={getStop(leg, leg.exitIndex).name}
              subtitle={`${t('transit.stopCount', { count: stopCount })} · ${t('trip.aboutMinutes', { minutes })}`}
              trailing={
                <EditButton label={t('trip.plan.editExit')} onPress={() => selectExit(null)} />
              }
            />
          </Card>
        ) : (
          <StopList
            leg={leg}
            firstIndex={leg.boardingIndex + 1}
            selectedIndex={null}
            onSelectStop={selectExit}
          />
        )}
      </Section>
      {leg.isExitChosen && (
        <NextLegPicker route={route} onSelectLeg={(nextLeg) => onChangeRoute({ leg, nextLeg })} />
      )}
    </>
  );
}

interface NextLegPickerProps {
  route: TripRoute;
  onSelectLeg(nextLeg: TripLeg | null): void;
}

function NextLegPicker({ route, onSelectLeg }: NextLegPickerProps): ReactElement | null {
  const { t } = useTranslation();
  const timetable = useTimetable();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { leg, nextLeg } = route;
  const groups = getChangeOptions(getStop(leg, leg.exitIndex).stationId, leg, timetable);
  if (groups.length === 0) {
    return null;
  }

  function selectLeg(selectedLeg: TripLeg | null): void {
    setIsSheetVisible(false);
    onSelectLeg(selectedLeg);
  }

  const openSheet = () => setIsSheetVisible(true);

  return (
    <Section title={`${t('trip.plan.change')} · ${t('common.optional')}`}>
      <Card isList>
        {nextLeg === null ? (
          <ListRow
            icon="swap-horizontal"
            tone="accent"
            title={t('trip.plan.addChange')}
            subtitle={t('trip.plan.addChangeHint')}
            onPress={openSheet}
          />
        ) : (
          <>
            <LegRow leg={nextLeg} onPress={openSheet} />
            <ExitRow
              leg={nextLeg}
              firstIndex={nextLeg.boardingIndex + 1}
              onSelectExit={(exitIndex) => onSelectLeg(setLegExit(nextLeg, exitIndex))}
            />
          </>
        )}
      </Card>
      <Sheet
        isVisible={isSheetVisible}
        title={t('trip.plan.change')}
        onClose={() => setIsSheetVisible(false)}
        footer={
          nextLeg && (
            <Button
              label={t('trip.plan.noChange')}
              variant="text"
              onPress={() => selectLeg(null)}
            />
          )
        }
      >
        <ChangeOptionSections groups={groups} onSelectLeg={selectLeg} />
      </Sheet>
    </Section>
  );
}
