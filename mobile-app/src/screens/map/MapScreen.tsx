import type { ReportGroup, ReportType, SelectedMarker } from '@gleisfunk/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFilteredReports } from '../../components/report/useFilteredReports';
import { useLocationRequest } from '../../components/search/useLocationRequest';
import type { MapSurfaceHandle } from '../../ports';
import { useStores, useTimetable } from '../../store/hooks';
import { createStyles, useAppTheme, withOpacity } from '../../theme';
import { getClusterBounds, getNeighborhoodBounds, getOverviewBounds } from './cameraBounds';
import { HappeningNowSheet } from './HappeningNowSheet';
import { MapOverlay, OVERLAY_ROW_HEIGHT } from './MapOverlay';
import { NetworkMap } from './NetworkMap';
import { PointReportsSheet } from './PointReportsSheet';

/** The header and two rows. */
const MAX_COLLAPSED_SHEET_HEIGHT = 200;
const MAX_COLLAPSED_SHEET_FRACTION = 0.26;

export function MapScreen(): ReactElement {
  const styles = useStyles();
  const { radii } = useAppTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { center } = useTimetable().timetable.metadata;
  const { setCameraCenter } = useStores().mapCamera.getState();
  const mapRef = useRef<MapSurfaceHandle>(null);
  const [typeFilter, setTypeFilter] = useState<ReportType | null>(null);
  const [openGroupId, setOpenGroupId] = useState<string | null>(null);
  const reports = useFilteredReports(({ type }) => typeFilter === null || type === typeFilter);
  const locationRequest = useLocationRequest((position) =>
    mapRef.current?.fitBounds(getNeighborhoodBounds(position)),
  );
  const sheetHeight = Math.min(
    MAX_COLLAPSED_SHEET_HEIGHT,
    Math.round(useWindowDimensions().height * MAX_COLLAPSED_SHEET_FRACTION),
  );

  const openLocation = useCallback(
    ({ id, station, reports: [report, ...otherReports] }: ReportGroup | SelectedMarker) => {
      if (station) {
        navigation.navigate('Station', { stationId: station.id });
      } else if (report && otherReports.length === 0) {
        navigation.navigate('ReportDetail', { reportId: report.id });
      } else {
        setOpenGroupId(id);
      }
    },
    [navigation],
  );

  function handleMarkerPress(marker: SelectedMarker): void {
    if (marker.memberPositions) {
      mapRef.current?.fitBounds(getClusterBounds(marker.memberPositions));
    } else {
      openLocation(marker);
    }
  }

  return (
    <View testID="map-screen" style={styles.screen}>
      {/* The map ends behind the sheet's corners, so its center is the center of what is visible. */}
      <View style={[styles.screen, { marginBottom: sheetHeight - radii.sheet }]}>
        <NetworkMap
          ref={mapRef}
          initialBounds={getOverviewBounds(center)}
          reports={reports}
          bottomInset={radii.sheet + OVERLAY_ROW_HEIGHT}
          onMarkerPress={handleMarkerPress}
          onCenterChange={setCameraCenter}
        />
      </View>
      <View style={[styles.statusBarScrim, { height: insets.top }]} />
      <MapOverlay locationRequest={locationRequest} bottomInset={sheetHeight} />
      <HappeningNowSheet
        reports={reports}
        typeFilter={typeFilter}
        collapsedHeight={sheetHeight}
        topInset={insets.top + OVERLAY_ROW_HEIGHT}
        onChangeTypeFilter={setTypeFilter}
        onSelectGroup={openLocation}
      />
      {openGroupId !== null && (
        <PointReportsSheet groupId={openGroupId} onClose={() => setOpenGroupId(null)} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.mapLand },
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: withOpacity(colors.mapLand, 0.8),
    boxShadow: `0 0 12px 8px ${withOpacity(colors.mapLand, 0.9)}`,
    pointerEvents: 'none',
  },
}));
