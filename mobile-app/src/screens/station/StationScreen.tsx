import { getBoardingPlatforms, isRepeatedService, type PlatformService } from '@gleisfunk/domain';
import { useCallback, useMemo, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { LineBadgeList } from '../../components/LineBadgeList';
import { ListRow } from '../../components/ListRow';
import { useFilteredReports } from '../../components/report/useFilteredReports';
import { Screen } from '../../components/Screen';
import { StationRow } from '../../components/search/StationRow';
import { useFittingLineCount } from '../../components/search/useFittingLineCount';
import { Section } from '../../components/Section';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/routeParams';
import { useTimetable } from '../../store/hooks';
import { SCREEN_MARGIN, useIsNarrowWindow } from '../../theme';
import { ActiveNoticeBanner } from '../notices/ActiveNoticeBanner';
import { FollowButton } from '../saved/FollowButton';
import { NotInTimetableScreen } from './NotInTimetableScreen';
import { PlatformSection } from './PlatformSection';
import { ReportSection } from './ReportSection';
import { StationLines } from './StationLines';

export function StationScreen({ navigation, route }: ScreenProps<'Station'>): ReactElement {
  const { stationId } = route.params;
  const { t } = useTranslation();
  const index = useTimetable();
  const isNarrow = useIsNarrowWindow();
  const maxLineCount = useFittingLineCount(2 * SCREEN_MARGIN);
  const reports = useFilteredReports((report) => report.resolvedStationId === stationId);
  const platforms = useMemo(() => getBoardingPlatforms(stationId, index), [index, stationId]);
  const stationIds = useMemo(() => [stationId], [stationId]);
  const planTrip = useCallback(
    (service: PlatformService) => {
      // A direction alone would select the first visit; without one, StartTrip offers each visit.
      const direction = isRepeatedService(service, platforms) ? undefined : service.direction;
      navigation.navigate('StartTrip', { stationId, lineId: service.line.id, direction });
    },
    [navigation, platforms, stationId],
  );

  const station = index.getStation(stationId);
  if (!station) {
    return <NotInTimetableScreen subject="station" />;
  }
  const lines = index.getStationLines(stationId);

  // Without their icons, both buttons fit one row of a narrow window.
  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={isNarrow ? undefined : 'add'}
        label={t('station.newReport')}
        onPress={() =>
          navigation.navigate('NewReport', { source: 'station', location: { stationId } })
        }
      />
      <Button
        icon={isNarrow ? undefined : 'navigate'}
        label={t('station.startTrip')}
        isDisabled={platforms.length === 0}
        onPress={() => navigation.navigate('StartTrip', { stationId })}
      />
    </ButtonRow>
  );

  return (
    <Screen
      key={stationId}
      testID="station-screen"
      largeTitle={station.name}
      trailing={<FollowButton targetType="station" targetId={stationId} />}
      footer={footer}
    >
      <LineBadgeList lines={lines} maxCount={maxLineCount} />
      <ActiveNoticeBanner stationIds={stationIds} />
      <ReportSection reports={reports} subject={{ stationId }} />
      <Card isList>
        <ListRow
          icon="stats-chart"
          title={t('history.title')}
          onPress={() => navigation.navigate('InspectionHistory', { stationId })}
        />
      </Card>
      <PlatformSection platforms={platforms} reports={reports} onSelectService={planTrip} />
      <StationLines
        lines={lines}
        onSelectLine={({ id }) => navigation.push('Line', { lineId: id })}
      />
      {station.walkingTransfers.length > 0 && (
        <Section title={t('station.walkingTransfers')}>
          <Card isList>
            {station.walkingTransfers.map(({ stationId: transferId, distanceMeters }) => {
              const transferStation = index.getStation(transferId);
              return (
                transferStation && (
                  <StationRow
                    key={transferId}
                    station={transferStation}
                    distanceMeters={distanceMeters}
                    onPress={() => navigation.push('Station', { stationId: transferId })}
                  />
                )
              );
            })}
          </Card>
        </Section>
      )}
    </Screen>
  );
}
