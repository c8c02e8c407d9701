import { getStop, type Trip, type TripProgress } from '@gleisfunk/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button, type ButtonAction } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { formatDirection } from '../../../i18n/formatTransit';
import { useTranslation } from '../../../i18n/useTranslation';
import { useStores } from '../../../store/hooks';
import { useHasLargeText } from '../../../theme';
import { LegBadge } from '../LegBadge';

interface ProgressPromptProps {
  trip: Trip;
  progress: TripProgress;
}

/** Offers the one tap that the trip waits for: boarding, the planned change or the arrival. */
export function ProgressPrompt({ trip, progress }: ProgressPromptProps): ReactElement | null {
  const { t } = useTranslation();
  const { boardVehicle, confirmStop, takePlannedChange } = useStores().trip.getState();
  const { leg, nextLeg, position } = trip;
  const station = getStop(leg, progress.stopIndex).name;
  const isAtExit = progress.stopIndex === leg.exitIndex;

  if (isAtExit && nextLeg !== null) {
    const label = t('trip.prompt.change', { line: nextLeg.line.shortName });
    return (
      <PromptCard
        leading={<LegBadge leg={nextLeg} size="large" />}
        title={formatDirection(nextLeg.directionLabel, t)}
        message={t('trip.fromStation', { station: getStop(nextLeg, nextLeg.boardingIndex).name })}
        action={{ label, onPress: takePlannedChange }}
      />
    );
  }
  if (isAtExit) {
    return (
      <PromptCard
        title={t('trip.arrival.title', { station })}
        message={t('trip.prompt.arrivalHint')}
        action={{ label: t('trip.arrival.action'), onPress: () => confirmStop(leg.exitIndex) }}
      />
    );
  }
  if (position.ride === null) {
    return (
      <PromptCard
        title={t('trip.prompt.waiting', { station })}
        message={t('trip.prompt.waitingHint')}
        action={{ label: t('trip.prompt.board'), onPress: boardVehicle }}
      />
    );
  }
  return null;
}

interface PromptCardProps {
  leading?: ReactNode;
  title: string;
  message: string;
  action: ButtonAction;
}

function PromptCard({ leading, title, message, action }: PromptCardProps): ReactElement {
  const isStacked = useHasLargeText() || leading !== undefined;
  return (
    <Card style={styles.card}>
      <View style={[styles.header, isStacked && styles.fullWidth]}>
        {leading}
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {message}
          </AppText>
        </View>
      </View>
      <Button {...action} isCompact haptic="success" style={styles.button} />
    </Card>
  );
}

// The button wraps below the text, at full width, when both do not fit in one row.
const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: 12 },
  header: { flexGrow: 100, flexBasis: 170, flexDirection: 'row', alignItems: 'center', gap: 12 },
  fullWidth: { flexBasis: '100%' },
  text: { flex: 1, gap: 2 },
  button: { flexGrow: 1 },
});
