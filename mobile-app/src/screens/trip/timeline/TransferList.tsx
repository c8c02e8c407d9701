import type { StopTransfers } from '@gleisfunk/domain';
import type { Line } from '@gleisfunk/timetable';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { LineBadgeList } from '../../../components/LineBadgeList';
import { formatDistance } from '../../../components/search/formatDistance';
import { useTranslation } from '../../../i18n/useTranslation';

const MAX_WALKING_CONNECTION_COUNT = 2;

interface TransferListProps {
  transfers: StopTransfers;
  impairedLineIds: readonly string[];
  isExit: boolean;
  isBusRide: boolean;
}

export function TransferList(props: TransferListProps): ReactElement | null {
  const { transfers, impairedLineIds, isExit, isBusRide } = props;
  const { t, locale } = useTranslation();
  // Almost every stop has bus stops nearby. They matter where the rider gets off.
  const walkingConnections = transfers.walkingConnections
    .filter(({ lines }) => isExit || lines.some(({ mode }) => mode !== 'bus'))
    .slice(0, MAX_WALKING_CONNECTION_COUNT);
  if (transfers.lines.length === 0 && walkingConnections.length === 0) {
    return null;
  }

  // On a train, buses are plain text, so that their badges do not drown out the rail lines.
  const hasBadge = ({ id, mode }: Line) =>
    isBusRide || mode !== 'bus' || impairedLineIds.includes(id);
  const badgeLines = transfers.lines.filter(hasBadge);
  const busNames = transfers.lines
    .filter((line) => !hasBadge(line))
    .map(({ shortName }) => shortName)
    .join(', ');

  return (
    <View style={[styles.list, isExit && styles.lastList]}>
      {transfers.lines.length > 0 && (
        <View style={styles.connection}>
          {badgeLines.length > 0 && (
            <LineBadgeList
              lines={badgeLines}
              markedLineIds={impairedLineIds}
              style={styles.shrinkable}
            />
          )}
          {busNames !== '' && (
            <View style={styles.note}>
              <Icon name="bus" size={14} color="textSubtle" />
              <AppText
                variant="caption"
                color="textSubtle"
                aria-label={`${t('transit.modes.bus')} ${busNames}`}
                style={styles.shrinkable}
              >
                {busNames}
              </AppText>
            </View>
          )}
        </View>
      )}
      {walkingConnections.map(({ station, distanceMeters, lines }) => {
        const walk = { station: station.name, distance: formatDistance(distanceMeters, locale, t) };
        return (
          <View key={station.id} style={styles.connection}>
            <View style={styles.note}>
              <Icon name="walk" size={15} color="textMuted" />
              <AppText
                variant="caption"
                color="textMuted"
                aria-label={t('trip.walk', walk)}
                style={styles.shrinkable}
              >
                {`${walk.distance} · ${walk.station}`}
              </AppText>
            </View>
            <LineBadgeList lines={lines} markedLineIds={impairedLineIds} maxCount={3} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The list overlaps the padding of the stop's touch target and lets touches through to it.
  list: { gap: 6, marginTop: -8, paddingBottom: 6, pointerEvents: 'none' },
  lastList: { paddingBottom: 12 },
  connection: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  note: { flexDirection: 'row', alignItems: 'center', gap: 4, flexShrink: 1 },
  shrinkable: { flexShrink: 1 },
});
