import { isNearNetwork, resolveStationId, roundPoint } from '@gleisfunk/domain';
import type { Coordinates } from '@gleisfunk/timetable';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { LocationFailureNotice } from '../../components/search/LocationFailureNotice';
import { useLocationRequest } from '../../components/search/useLocationRequest';
import { formatReportLocation } from '../../i18n/formatReport';
import { useTranslation } from '../../i18n/useTranslation';
import type { MapSurfaceHandle } from '../../ports';
import { useAppStore, useStores, useTimetable } from '../../store/hooks';
import { SCREEN_MARGIN } from '../../theme';
import { getNeighborhoodBounds } from './cameraBounds';
import { LocateButton } from './LocateButton';
import { NetworkMap } from './NetworkMap';

const PIN_SIZE = 48;

interface PointPickerProps {
  startCenter: Coordinates | undefined;
  /** Receives the rounded point. */
  onPick(point: Coordinates): void;
  onBack(): void;
}

/** The rider moves the map under a fixed pin. */
export function PointPicker({ startCenter, onPick, onBack }: PointPickerProps): ReactElement {
  const { t } = useTranslation();
  const index = useTimetable();
  const { mapCamera } = useStores();
  const reports = useAppStore('reports', (state) => state.reports);
  const mapRef = useRef<MapSurfaceHandle>(null);
  const [initialCenter] = useState(
    startCenter ?? mapCamera.getState().center ?? index.timetable.metadata.center,
  );
  const [center, setCenter] = useState(initialCenter);
  const moveCamera = (position: Coordinates) =>
    mapRef.current?.fitBounds(getNeighborhoodBounds(position));
  const locationRequest = useLocationRequest(moveCamera);

  const point = roundPoint(center);
  const isValid = isNearNetwork(point, index);
  const location = { stationId: null, pointLat: point.lat, pointLon: point.lon };
  const resolvedStationId = resolveStationId({ ...location, lineId: null }, index);

  const footer = (
    <>
      <View accessible aria-live="polite" style={styles.summary}>
        <AppText variant="headline" color={isValid ? 'text' : 'statusError'} numberOfLines={1}>
          {isValid
            ? formatReportLocation({ ...location, resolvedStationId }, index, t)
            : t('map.pickLocation.outsideNetwork')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('map.pickLocation.rounding')}
        </AppText>
      </View>
      <Button
        label={t('map.pickLocation.confirm')}
        isDisabled={!isValid}
        onPress={() => onPick(point)}
      />
    </>
  );

  return (
    <Screen
      title={t('map.pickLocation.instruction')}
      isScrollable={false}
      onBack={onBack}
      footer={footer}
    >
      <NetworkMap
        ref={mapRef}
        initialBounds={getNeighborhoodBounds(initialCenter)}
        reports={reports}
        bottomInset={0}
        onMarkerPress={({ position }) => moveCamera(position)}
        onCenterChange={setCenter}
      />
      <View style={styles.pinLayer}>
        <View style={styles.pin}>
          <Icon name="location-sharp" size={PIN_SIZE} color="accent" />
        </View>
      </View>
      <View style={styles.notice}>
        <LocationFailureNotice request={locationRequest} />
      </View>
      <LocateButton request={locationRequest} style={styles.locateButton} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2, paddingHorizontal: 4, paddingBottom: 4 },
  pinLayer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  // Puts the tip of the pin, not its middle, on the center of the map.
  pin: { paddingBottom: PIN_SIZE },
  notice: { position: 'absolute', top: 8, left: SCREEN_MARGIN, right: SCREEN_MARGIN },
  locateButton: { position: 'absolute', right: SCREEN_MARGIN, bottom: 32 },
});
