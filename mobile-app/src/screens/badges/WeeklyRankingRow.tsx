import type { WeeklyRankingEntry } from '@gleisfunk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { EmojiAvatar } from '../../components/EmojiAvatar';
import { Tag } from '../../components/Tag';
import { useTranslation } from '../../i18n/useTranslation';
import { createStyles } from '../../theme';

/** The longest bar leaves room for the "You" tag. */
const MAX_BAR_PERCENTAGE = 72;

interface WeeklyRankingRowProps {
  rank: number;
  entry: WeeklyRankingEntry;
  topScore: number;
}

export function WeeklyRankingRow({ rank, entry, topScore }: WeeklyRankingRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { emoji, score, isCaller } = entry;
  const rider = isCaller ? t('badges.weekly.you') : emoji;
  const width = `${(score / topScore) * MAX_BAR_PERCENTAGE}%` as const;

  return (
    <View
      accessible
      role="img"
      aria-label={t('badges.weekly.entry', { rank, rider, count: score })}
      style={styles.row}
    >
      <AppText variant="caption" color="textMuted" style={styles.rank}>
        {rank}
      </AppText>
      <EmojiAvatar emoji={emoji} size={36} />
      <View style={styles.barArea}>
        <View style={[styles.bar, isCaller && styles.ownBar, { width }]} />
        {isCaller && <Tag label={rider} tone="accent" />}
      </View>
      <AppText variant="headline" style={styles.score}>
        {score}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  rank: { minWidth: 18 },
  barArea: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  bar: { flexShrink: 1, height: 8, borderRadius: radii.full, backgroundColor: colors.surfaceMuted },
  ownBar: { backgroundColor: colors.accent },
  score: { minWidth: 24, textAlign: 'right' },
}));
