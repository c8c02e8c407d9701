import { getStop, type Trip } from '@gleisfunk/domain';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FeedStatusNotice } from '../../../components/report/FeedStatusNotice';
import { PendingReports } from '../../../components/report/PendingReports';
import { Screen } from '../../../components/Screen';
import { TicketReminder } from '../../../components/TicketReminder';
import { useAppStore } from '../../../store/hooks';
import { ActiveNoticeBanner } from '../../notices/ActiveNoticeBanner';
import { LocationPermissionNotice, NotificationPermissionNotice } from '../PermissionNotices';
import { Timeline } from '../timeline/Timeline';
import { useDisplayedStop } from '../useDisplayedStop';
import { useMatchingReports } from '../useMatchingReports';
import { ElsewhereSection } from './ElsewhereSection';
import { NextLegSection } from './NextLegSection';
import { ProgressPrompt } from './ProgressPrompt';
import { QuickReportBar } from './QuickReportBar';
import { StillTrueCard } from './StillTrueCard';
import { TripActions } from './TripActions';
import { TripHero } from './TripHero';

/** A timeline with more stops than this would push the reports below it off the screen. */
const LONG_TIMELINE_STOP_COUNT = 8;

export function ActiveTrip({ trip }: { trip: Trip }): ReactElement {
  const { leg, nextLeg } = trip;
  const progress = useDisplayedStop(trip);
  const reports = useMatchingReports();
  const currentStationId = getStop(leg, progress.stopIndex).stationId;
  const routeStationIds = useMemo(
    () => leg.stops.slice(leg.boardingIndex, leg.exitIndex + 1).map((stop) => stop.stationId),
    [leg],
  );

  const matches = useAppStore('trip', (state) => state.matchesByReportId);
  const nextLegReports = reports.filter(({ id }) => matches.get(id)?.legName === 'nextLeg');
  const elsewhereReports = reports.filter(({ id }) => {
    const match = matches.get(id);
    return match?.legName === 'leg' && match.stopIndex === null;
  });
  const isElsewhereFirst =
    elsewhereReports.length > 0 && leg.exitIndex - progress.stopIndex > LONG_TIMELINE_STOP_COUNT;

  // Under way, the timeline matters more than a choice that the rider has already seen.
  const isWaiting = trip.position.ride === null;
  const permissionNotices = (
    <>
      <LocationPermissionNotice />
      <NotificationPermissionNotice />
    </>
  );

  return (
    <View testID="active-trip" style={styles.container}>
      <Screen hero={<TripHero trip={trip} progress={progress} />} heroColor={leg.line.color}>
        <FeedStatusNotice />
        <ProgressPrompt trip={trip} progress={progress} />
        <StillTrueCard trip={trip} reports={reports} stationId={currentStationId} />
        {isWaiting && permissionNotices}
        <ActiveNoticeBanner stationIds={routeStationIds} />
        <PendingReports />
        {isElsewhereFirst && <ElsewhereSection reports={elsewhereReports} />}
        <Timeline trip={trip} reports={reports} />
        {nextLeg !== null && <NextLegSection nextLeg={nextLeg} reports={nextLegReports} />}
        {!isElsewhereFirst && <ElsewhereSection reports={elsewhereReports} />}
        {!isWaiting && permissionNotices}
        <TripActions trip={trip} progress={progress} />
        <TicketReminder />
      </Screen>
      <QuickReportBar leg={leg} stationId={currentStationId} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
