import { getStop, type Trip } from '@gleisfunk/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button, type ButtonAction } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { formatDirection } from '../../../i18n/formatTransit';
import { useTranslation } from '../../../i18n/useTranslation';
import { useStores } from '../../../store/hooks';
import type { DisplayedStop } from '../useDisplayedStop';
import { useHasLargeText } from '../../../theme';
import { LegBadge } from '../LegBadge';

interface ProgressPromptProps {
  trip: Trip;
  progress: DisplayedStop;
}

/** Offers the one tap that the trip waits for: boarding, a change or the arrival. */
export function ProgressPrompt({ trip, progress }: ProgressPromptProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { boardVehicle, confirmStop, takePlannedChange } = useStores().trip.getState();
  const { leg, nextLeg } = trip;
  const { deviation, ride } = trip.position;
  const station = getStop(leg, progress.stopIndex).name;
  const isAtExit = progress.stopIndex === leg.exitIndex;

  // A rider who has got off at the estimated exit is off the route too.
  if (deviation === 'pastExit' || (deviation === 'offRoute' && !isAtExit)) {
    const exitName = getStop(leg, leg.exitIndex).name;
    return (
      <PromptCard
        leading={<IconTile icon="compass" tone="error" />}
        title={t(`trip.deviation.${deviation}.title`, { station: exitName })}
        message={t(`trip.deviation.${deviation}.message`)}
        action={{
          label: t('trip.deviation.action'),
          onPress: () => navigation.navigate('ChangeLine'),
        }}
      />
    );
  }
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
  if (ride === null) {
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
