import { createLeg, getImpairedLineIds, getNextStationId, type TripLeg } from '@gleisfunk/domain';
import type { BoardingOption } from '@gleisfunk/timetable';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BadgeColumn } from '../../../components/BadgeColumn';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Tag } from '../../../components/Tag';
import { formatDirection, formatLineName } from '../../../i18n/formatTransit';
import { useTranslation } from '../../../i18n/useTranslation';
import { useAppStore, useTimetable } from '../../../store/hooks';

interface BoardingOptionListProps {
  options: readonly BoardingOption[];
  onSelectLeg(leg: TripLeg): void;
}

/** One row per platform, line and direction. */
export function BoardingOptionList({
  options,
  onSelectLeg,
}: BoardingOptionListProps): ReactElement {
  const impairedLineIds = getImpairedLineIds(useAppStore('reports', (state) => state.reports));
  return (
    <Card isList>
      {options.map((option) => (
        <BoardingOptionRow
          key={`${option.line.id} ${option.sequence.direction} ${option.stopIndex}`}
          option={option}
          isImpaired={impairedLineIds.has(option.line.id)}
          onSelectLeg={onSelectLeg}
        />
      ))}
    </Card>
  );
}

interface BoardingOptionRowProps {
  option: BoardingOption;
  isImpaired: boolean;
  onSelectLeg(leg: TripLeg): void;
}

function BoardingOptionRow({
  option,
  isImpaired,
  onSelectLeg,
}: BoardingOptionRowProps): ReactElement {
  const { t } = useTranslation();
  const timetable = useTimetable();
  const { line, platform, sequence, stopIndex } = option;
  const label = timetable.getDirectionLabel(line.id, sequence.direction, platform.stationId);
  const direction = label === undefined ? line.shortName : formatDirection(label, t);
  const nextStationId = getNextStationId(sequence, stopIndex) ?? '';
  const details = [
    ...(platform.code === '' ? [] : [t('transit.platformCode', { code: platform.code })]),
    t('trip.bar.next', { station: timetable.getStation(nextStationId)?.name ?? '' }),
  ];
  const warnings = isImpaired ? [t('trip.plan.impaired')] : [];

  return (
    <ListRow
      aria-label={[`${formatLineName(line, t)} ${direction}`, ...details, ...warnings].join(', ')}
      leading={<BadgeColumn line={line} />}
      title={direction}
      subtitle={details.join(' · ')}
      onPress={() => onSelectLeg(createLeg(option, timetable))}
    >
      {isImpaired && (
        <Tag label={t('trip.plan.impaired')} icon="warning" tone="disruption" style={styles.tag} />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'flex-start', marginTop: 2 },
});
