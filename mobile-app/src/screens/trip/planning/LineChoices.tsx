import { getChangeOptions, getUnavailableLines, type TripLeg } from '@gleisfunk/domain';
import { searchLines } from '@gleisfunk/timetable';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { BadgeColumn } from '../../../components/BadgeColumn';
import { Card } from '../../../components/Card';
import { EmptyStateView } from '../../../components/EmptyStateView';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { formatLineRoute } from '../../../components/search/formatLineRoute';
import { Section } from '../../../components/Section';
import { TextField } from '../../../components/TextField';
import { formatLineName } from '../../../i18n/formatTransit';
import { useTranslation } from '../../../i18n/useTranslation';
import { useTimetable } from '../../../store/hooks';
import { ChangeOptionSections } from './ChangeOptionSections';
import type { CurrentStation } from './CurrentStationCard';

interface LineChoicesProps {
  station: CurrentStation;
  /** The leg whose line and direction is not offered. */
  excludedLeg: TripLeg | null;
  onSelectLeg(leg: TripLeg): void;
}

export function LineChoices({ station, excludedLeg, onSelectLeg }: LineChoicesProps): ReactElement {
  const { t } = useTranslation();
  const timetable = useTimetable();
  const [query, setQuery] = useState('');
  const { stationId, name } = station;
  const allLines = timetable.timetable.lines;
  const foundLines = query.trim() === '' ? null : searchLines(allLines, query.trim());

  const groups = getChangeOptions(stationId, excludedLeg, timetable)
    .map((group) => ({
      ...group,
      options: group.options.filter(({ line }) => foundLines?.includes(line) ?? true),
    }))
    .filter(({ options }) => options.length > 0);
  // The city has hundreds of lines; without a query, only rapid transit is listed as unavailable.
  const stationLines = timetable.getStationLines(stationId);
  const candidateLines =
    foundLines ??
    allLines.filter(
      (line) => line.mode === 'subway' || line.mode === 'suburban' || stationLines.includes(line),
    );
  const unavailableLines = getUnavailableLines(candidateLines, stationId, timetable);

  return (
    <>
      <TextField
        label={t('trip.change.findLine')}
        placeholder={t('trip.change.findLine')}
        isLabelHidden
        icon="search"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
      />
      <ChangeOptionSections groups={groups} onSelectLeg={onSelectLeg} />
      {unavailableLines.length > 0 && (
        <Section title={t('trip.change.unavailable')}>
          <Card isList>
            {unavailableLines.map(({ line, reason }) => {
              const reasonText = t(`trip.change.${reason}`, { station: name });
              return (
                // A disabled `ListRow` would dim the reason, which must stay legible.
                <View
                  key={line.id}
                  accessible
                  role="button"
                  aria-disabled
                  aria-label={`${formatLineName(line, t)}, ${reasonText}`}
                >
                  <ListRow
                    leading={<BadgeColumn line={line} isDimmed />}
                    title={formatLineRoute(line, timetable, t)}
                    subtitle={reasonText}
                    trailing={<Icon name="ban" size={18} color="textSubtle" />}
                  />
                </View>
              );
            })}
          </Card>
        </Section>
      )}
      {groups.length === 0 && unavailableLines.length === 0 && (
        <EmptyStateView
          icon="search"
          title={t('trip.change.noLine.title')}
          message={t('trip.change.noLine.message')}
          isCompact
        />
      )}
    </>
  );
}
