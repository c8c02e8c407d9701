import type { ChangeOptionGroup, TripLeg } from '@gleisfunk/domain';
import type { ReactElement } from 'react';

import { formatDistance } from '../../../components/search/formatDistance';
import { Section } from '../../../components/Section';
import { useTranslation } from '../../../i18n/useTranslation';
import { BoardingOptionList } from './BoardingOptionList';

interface ChangeOptionSectionsProps {
  groups: readonly ChangeOptionGroup[];
  onSelectLeg(leg: TripLeg): void;
}

export function ChangeOptionSections({
  groups,
  onSelectLeg,
}: ChangeOptionSectionsProps): ReactElement {
  const { t, locale } = useTranslation();
  return (
    <>
      {groups.map(({ station, distanceMeters, options }) => (
        <Section
          key={station.id}
          title={t(distanceMeters === 0 ? 'trip.fromStation' : 'trip.walk', {
            station: station.name,
            distance: formatDistance(distanceMeters, locale, t),
          })}
        >
          <BoardingOptionList options={options} onSelectLeg={onSelectLeg} />
        </Section>
      ))}
    </>
  );
}
