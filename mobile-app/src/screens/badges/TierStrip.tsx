import {
  BADGE_TIERS,
  BADGE_TIER_POINTS,
  DAY_MS,
  type BadgeProgress,
  type BadgeTier,
  type Locale,
} from '@gleisfunk/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { TierMedal } from '../../components/TierMedal';
import { useTranslation } from '../../i18n/useTranslation';
import { useStores } from '../../store/hooks';

/** Fits the longest word of a tier name at the default text size. */
const MIN_TIER_WIDTH = 76;
/** The screen margins and the card's padding. */
const HORIZONTAL_INSETS = 48;
/** Until then a date without its year is unambiguous. */
const MAX_AGE_WITHOUT_YEAR_MS = 330 * DAY_MS;

/** Returns "Dec 19", or "Dec 2025" for an older date. A full date does not fit the column. */
function formatEarnedDate(earnedAt: number, now: number, locale: Locale): string {
  const isRecent = now - earnedAt < MAX_AGE_WITHOUT_YEAR_MS;
  return new Date(earnedAt).toLocaleDateString(
    locale,
    isRecent ? { day: 'numeric', month: 'short' } : { month: 'short', year: 'numeric' },
  );
}

/** Shows every tier: an earned one with its date, any other with its threshold. */
export function TierStrip({ progress }: { progress: BadgeProgress }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const fitsOneRow = BADGE_TIERS.length * MIN_TIER_WIDTH * fontScale <= width - HORIZONTAL_INSETS;
  return (
    <Card style={styles.strip}>
      {BADGE_TIERS.map((tier) => (
        <View key={tier} style={fitsOneRow ? styles.quarterWidth : styles.halfWidth}>
          <TierColumn tier={tier} earnedAt={progress.earnedAt[tier]} />
        </View>
      ))}
    </Card>
  );
}

function TierColumn({ tier, earnedAt }: { tier: BadgeTier; earnedAt?: number }): ReactElement {
  const { t, locale } = useTranslation();
  const { now } = useStores().clock.getState();
  const name = t(`badges.tiers.${tier}`);
  const points = BADGE_TIER_POINTS[tier];
  const date = earnedAt === undefined ? null : formatEarnedDate(earnedAt, now, locale);
  const label =
    date === null
      ? t('badges.lockedLabel', { tier: name, points })
      : t('badges.earnedLabel', { tier: name, date });

  return (
    <View accessible role="img" aria-label={label} style={styles.tier}>
      <TierMedal tier={tier} isEarned={date !== null} />
      <AppText variant="micro" isCentered style={styles.name}>
        {name}
      </AppText>
      <AppText variant="caption" color="textMuted" isCentered>
        {date ?? t('badges.threshold', { points })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 8 },
  quarterWidth: { width: '25%' },
  halfWidth: { width: '50%' },
  tier: { alignItems: 'center', gap: 2, paddingVertical: 6 },
  name: { marginTop: 4 },
});
