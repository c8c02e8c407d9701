import type { StopTransfers } from '@gleisfunk/domain';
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
}

export function TransferList(props: TransferListProps): ReactElement | null {
  const { transfers, impairedLineIds, isExit } = props;
  const { t, locale } = useTranslation();
  // Almost every stop has bus stops nearby. They matter where the rider gets off.
  const walkingConnections = transfers.walkingConnections
    .filter(({ lines }) => isExit || lines.some(({ mode }) => mode !== 'bus'))
    .slice(0, MAX_WALKING_CONNECTION_COUNT);
  if (transfers.lines.length === 0 && walkingConnections.length === 0) {
    return null;
  }

  return (
    <View style={[styles.list, isExit && styles.lastList]}>
      {transfers.lines.length > 0 && (
        <LineBadgeList lines={transfers.lines} markedLineIds={impairedLineIds} />
      )}
      {walkingConnections.map(({ station, distanceMeters, lines }) => {
        const walk = { station: station.name, distance: formatDistance(distanceMeters, locale, t) };
        return (
          <View key={station.id} style={styles.connection}>
            <View style={styles.walk}>
              <Icon name="walk" size={15} color="textMuted" />
              <AppText
                variant="caption"
                color="textMuted"
                aria-label={t('trip.walk', walk)}
                style={styles.walkText}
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
  walk: { flexDirection: 'row', alignItems: 'center', gap: 2, flexShrink: 1 },
  walkText: { flexShrink: 1 },
});
