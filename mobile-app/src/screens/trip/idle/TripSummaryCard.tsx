import type { TripSummary } from '@gleisfunk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { LineBadge } from '../../../components/LineBadge';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useTranslation } from '../../../i18n/useTranslation';
import { useAppStore } from '../../../store/hooks';
import { createStyles } from '../../../theme';

const REASON_TILES = {
  arrived: { icon: 'checkmark-circle', tone: 'success' },
  manual: { icon: 'flag', tone: 'accent' },
  timeout: { icon: 'hourglass', tone: 'neutral' },
} as const;

export function TripSummaryCard({ summary }: { summary: TripSummary }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const dismissSummary = useAppStore('trip', (state) => state.dismissSummary);
  const { reason, originName, destinationName, lines } = summary;
  const title = t(`trip.summary.${reason}`);
  const figures = [
    { key: 'minutes', count: summary.durationMinutes },
    { key: 'stops', count: summary.stopCount },
    { key: 'alerts', count: summary.alertedReportCount },
  ] as const;
  useAnnouncement(title);

  return (
    <Card testID="trip-summary">
      <View style={styles.header}>
        <IconTile {...REASON_TILES[reason]} size={48} />
        <View style={styles.text}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t('trip.summary.stopped')}
          </AppText>
        </View>
      </View>
      <View style={styles.route}>
        {lines.map((line, index) => (
          <LineBadge key={index} line={line} />
        ))}
        <AppText variant="bodyStrong" style={styles.stations}>
          {summary.stopCount > 0 ? `${originName} – ${destinationName}` : originName}
        </AppText>
      </View>
      <View style={styles.figures}>
        {figures.map(({ key, count }) => (
          <View key={key} accessible style={styles.figure}>
            <AppText variant="display">{count}</AppText>
            <AppText variant="caption" color="textMuted">
              {t(`trip.summary.${key}`, { count })}
            </AppText>
          </View>
        ))}
      </View>
      <Button label={t('common.done')} variant="secondary" isCompact onPress={dismissSummary} />
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 2 },
  route: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  stations: { flexGrow: 1, flexBasis: 160 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  figure: {
    flexGrow: 1,
    minWidth: '28%',
    alignItems: 'center',
    padding: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
}));
