import { BADGE_TIERS, getNextTierProgress, type BadgeProgress } from '@gleisfunk/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { TierMedal } from '../../components/TierMedal';
import { useTranslation } from '../../i18n/useTranslation';

const [FIRST_TIER] = BADGE_TIERS;

export function BadgesTitle(): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText role="heading" variant="largeTitle" color="onHero">
      {t('badges.title')}
    </AppText>
  );
}

export function TierSummary({ progress }: { progress: BadgeProgress }): ReactElement {
  const { t } = useTranslation();
  const { tier, reliablePoints } = progress;
  const nextTier = getNextTierProgress(reliablePoints);
  const progressLabel =
    nextTier === null
      ? t('badges.highestTier')
      : t('badges.remaining', {
          count: nextTier.remainingPoints,
          tier: t(`badges.tiers.${nextTier.tier}`),
        });

  return (
    <>
      <BadgesTitle />
      <View style={styles.summary}>
        <TierMedal tier={tier ?? FIRST_TIER} isEarned={tier !== null} size={84} />
        <View accessible style={styles.text}>
          <AppText variant="callout" color="onHeroMuted">
            {t('badges.currentTier')}
          </AppText>
          <AppText testID="current-tier" variant="display" color="onHero">
            {tier === null ? t('badges.noTier') : t(`badges.tiers.${tier}`)}
          </AppText>
          <AppText variant="callout" color="onHero">
            {t('badges.points', { count: reliablePoints })}
          </AppText>
        </View>
      </View>
      <View style={styles.progress}>
        <ProgressBar
          progress={nextTier?.fraction ?? 1}
          color="highlight"
          trackColor="heroOverlay"
          height={10}
          aria-label={progressLabel}
        />
        <AppText variant="callout" color="onHeroMuted">
          {progressLabel}
        </AppText>
      </View>
    </>
  );
}

export function SignedOutSummary(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <BadgesTitle />
      <View style={styles.summary}>
        <TierMedal tier={FIRST_TIER} isEarned size={64} />
        <View style={styles.text}>
          <AppText variant="headline" color="onHero">
            {t('badges.signedOut.title')}
          </AppText>
          <AppText variant="callout" color="onHeroMuted">
            {t('badges.signedOut.message')}
          </AppText>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  text: { flex: 1 },
  progress: { gap: 8, marginTop: 4 },
});
