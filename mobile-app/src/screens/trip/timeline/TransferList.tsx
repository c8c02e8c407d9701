import type { StopTransfers } from '@gleisfunk/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { LineBadgeList } from '../../../components/LineBadgeList';
import { formatDistance } from '../../../components/search/formatDistance';
import { useTranslation } from '../../../i18n/useTranslation';
import { useTransferLineCount } from './useTransferLineCount';

interface TransferListProps {
  transfers: StopTransfers;
  impairedLineIds: readonly string[];
}

export function TransferList({
  transfers,
  impairedLineIds,
}: TransferListProps): ReactElement | null {
  const { t, locale } = useTranslation();
  const maxLineCount = useTransferLineCount();
  if (transfers.lines.length === 0 && transfers.walkingConnections.length === 0) {
    return null;
  }

  return (
    <View style={styles.list}>
      {transfers.lines.length > 0 && (
        <LineBadgeList
          lines={transfers.lines}
          markedLineIds={impairedLineIds}
          maxCount={maxLineCount}
        />
      )}
      {transfers.walkingConnections.map(({ station, distanceMeters, lines }) => {
        const walk = { station: station.name, distance: formatDistance(distanceMeters, locale, t) };
        return (
          <View key={station.id} style={styles.connection}>
            <LineBadgeList lines={lines} markedLineIds={impairedLineIds} maxCount={3} />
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
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The list overlaps the padding of the stop's touch target, so it must not take its touches.
  list: { gap: 6, marginTop: -8, paddingBottom: 6, pointerEvents: 'none' },
  connection: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  walk: { flexGrow: 1, flexBasis: 160, flexDirection: 'row', alignItems: 'center', gap: 2 },
  walkText: { flex: 1 },
});
