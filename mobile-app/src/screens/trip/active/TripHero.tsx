import { getMinutesToStop, getTripProgress, type Trip } from '@gleisfunk/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { formatDirection } from '../../../i18n/formatTransit';
import { useTranslation } from '../../../i18n/useTranslation';
import { useAppStore } from '../../../store/hooks';
import { useHasLargeText, useIsNarrowWindow } from '../../../theme';
import { getHeadline } from '../getHeadline';
import { LegBadge } from '../LegBadge';
import type { DisplayedStop } from '../useDisplayedStop';

const LONG_NAME_LENGTH = 20;
const NO_BREAK_SPACE = '\u00a0';

export function TripHero({
  trip,
  progress,
}: {
  trip: Trip;
  progress: DisplayedStop;
}): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const separator = useIsNarrowWindow() ? '\n' : ' · ';
  const navigation = useNavigation();
  const endTrip = useAppStore('trip', (state) => state.endTrip);
  const [isEndSheetVisible, setIsEndSheetVisible] = useState(false);
  const { leg } = trip;
  const stopCount = leg.exitIndex - progress.stopIndex;
  const { kind, stopName } = getHeadline(trip, progress.stopIndex);
  const caption = t(`trip.hero.${kind}`);
  const estimateNote = t(trip.position.deviation ? 'trip.estimated' : 'trip.hero.estimated');
  const minutes = useAppStore('clock', ({ now }) =>
    getMinutesToStop(trip, getTripProgress(trip, now), leg.exitIndex),
  );

  return (
    <>
      <View style={styles.row}>
        <View style={[styles.line, hasLargeText && styles.fullWidth]}>
          <LegBadge leg={leg} size="large" isInverted />
          <View style={styles.direction}>
            {leg.isReplacementBus && (
              <AppText variant="caption" color="onHeroMuted">
                {t('trip.replacementBus')}
              </AppText>
            )}
            <AppText variant="bodyStrong" color="onHero">
              {formatDirection(leg.directionLabel, t)}
            </AppText>
          </View>
        </View>
        <Button
          label={t('trip.end.actionShort')}
          aria-label={t('trip.end.action')}
          variant="onHero"
          isCompact
          onPress={() => setIsEndSheetVisible(true)}
        />
      </View>
      <View accessible>
        <AppText variant="callout" color="onHeroMuted">
          {progress.isEstimated ? `${caption} · ${estimateNote}` : caption}
        </AppText>
        <AppText
          testID="next-stop"
          role="heading"
          variant={stopName.length > LONG_NAME_LENGTH ? 'display' : 'largeTitle'}
          color="onHero"
        >
          {stopName}
        </AppText>
      </View>
      <View style={styles.row}>
        <Button
          label={t('trip.change.title')}
          icon="swap-horizontal"
          variant="onHero"
          isCompact
          onPress={() => navigation.navigate('ChangeLine')}
        />
        {stopCount > 0 && (
          <AppText color="onHeroMuted" style={styles.remaining}>
            <AppText variant="bodyStrong" color="onHero">
              {t('transit.stopCount', { count: stopCount })}
            </AppText>
            {separator + t('trip.aboutMinutes', { minutes }).replaceAll(' ', NO_BREAK_SPACE)}
          </AppText>
        )}
      </View>
      <ConfirmSheet
        isVisible={isEndSheetVisible}
        title={t('trip.end.title')}
        message={t('trip.end.message')}
        confirmLabel={t('trip.end.action')}
        cancelLabel={t('trip.end.cancel')}
        isDestructive
        onConfirm={endTrip}
        onCancel={() => setIsEndSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  line: { flexGrow: 1, flexBasis: 160, flexDirection: 'row', alignItems: 'center', gap: 10 },
  fullWidth: { flexBasis: '100%' },
  direction: { flex: 1 },
  remaining: { flexGrow: 1, flexBasis: 92, textAlign: 'right' },
});
