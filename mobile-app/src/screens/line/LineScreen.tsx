import { getSameRideDirections, isReportOnService, type LocatedReport } from '@gleisfunk/domain';
import { useCallback, useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { useFilteredReports } from '../../components/report/useFilteredReports';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useRowLimit } from '../../components/useRowLimit';
import { formatDirectionOptions } from '../../i18n/formatTransit';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/routeParams';
import { useTimetable } from '../../store/hooks';
import { NotInTimetableScreen } from '../station/NotInTimetableScreen';
import { ReportSection } from '../station/ReportSection';
import { LineHero } from './LineHero';
import { LineStopRow } from './LineStopRow';

export function LineScreen({ navigation, route }: ScreenProps<'Line'>): ReactElement {
  const { lineId } = route.params;
  const { t } = useTranslation();
  const index = useTimetable();
  const rowLimit = useRowLimit();
  const [chosenDirection, setChosenDirection] = useState<string | null>(null);
  const reports = useFilteredReports((report) => report.lineId === lineId);
  const openStation = useCallback(
    (stationId: string) => navigation.push('Station', { stationId }),
    [navigation],
  );

  const line = index.getLine(lineId);
  const sequences = index.getStopSequences(lineId);
  const sequence = sequences.find(({ direction }) => direction === chosenDirection) ?? sequences[0];
  if (!line || !sequence) {
    return <NotInTimetableScreen subject="line" />;
  }

  const { direction } = sequence;
  const stations = sequence.stationIds.flatMap((id) => index.getStation(id) ?? []);
  const getStopReports = (stopIndex: number): LocatedReport[] =>
    reports.filter(
      (report) =>
        report.resolvedStationId === sequence.stationIds[stopIndex] &&
        isReportOnService(report, {
          line,
          sameRideDirections: getSameRideDirections(sequence, stopIndex, index),
        }),
    );
  const directionOptions = formatDirectionOptions(lineId, line.directions, index, t);

  return (
    <Screen
      key={lineId}
      testID="line-screen"
      hero={<LineHero line={line} />}
      heroColor={line.color}
      footer={
        <Button
          icon="add"
          label={t('station.newReport')}
          onPress={() => navigation.navigate('NewReport', { source: 'line', lineId })}
        />
      }
    >
      <ReportSection reports={reports} subject={{ lineId }} />
      {directionOptions.length > 1 && (
        <Section title={t('line.direction')}>
          <ChoiceGroup
            label={t('line.direction')}
            options={directionOptions}
            value={direction}
            onChange={setChosenDirection}
          />
        </Section>
      )}
      <Section title={t('transit.stopCount', { count: stations.length })}>
        <Card isList>
          {stations.slice(0, rowLimit).map((station, stopIndex) => (
            <LineStopRow
              key={`${stopIndex} ${station.id}`}
              line={line}
              station={station}
              reports={getStopReports(stopIndex)}
              isFirst={stopIndex === 0}
              isLast={stopIndex === stations.length - 1}
              onPress={openStation}
            />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
