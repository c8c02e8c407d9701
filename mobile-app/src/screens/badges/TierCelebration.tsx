import { BADGE_TIER_POINTS, type BadgeTier } from '@gleisfunk/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TierMedal } from '../../components/TierMedal';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore, useStores } from '../../store/hooks';
import { playHaptic, useAppTheme } from '../../theme';

const BURST_SIZE = 200;
const BURST_CENTER = BURST_SIZE / 2;
const RAY_ANGLES = Array.from({ length: 16 }, (_, index) => index * 22.5);

/** Opens once for a new tier, when My badges is focused. */
export function TierCelebration(): ReactElement | null {
  const { t } = useTranslation();
  const { dismissCelebration } = useStores().badges.getState();
  const tier = useAppStore('badges', (state) => state.tierToCelebrate);
  const isFocused = useIsFocused();

  if (tier === null || !isFocused) {
    return null;
  }
  return (
    <Sheet
      isVisible
      title={t('badges.celebration.title')}
      onClose={dismissCelebration}
      footer={<Button label={t('common.continue')} onPress={dismissCelebration} />}
    >
      <MedalBurst tier={tier} />
      <AppText variant="largeTitle" isCentered>
        {t(`badges.tiers.${tier}`)}
      </AppText>
      <AppText color="textMuted" isCentered>
        {t('badges.celebration.message', { points: BADGE_TIER_POINTS[tier] })}
      </AppText>
    </Sheet>
  );
}

function MedalBurst({ tier }: { tier: BadgeTier }): ReactElement {
  const { colors } = useAppTheme();
  const scale = useSharedValue(0.4);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    playHaptic('success');
    // Reanimated skips the spring if the system asks for reduced motion.
    scale.set(withSpring(1, { duration: 500, dampingRatio: 0.5 }));
  }, [scale]);

  return (
    <Animated.View aria-hidden style={[styles.burst, scaleStyle]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={BURST_SIZE} height={BURST_SIZE}>
          {RAY_ANGLES.map((angle, index) => (
            <Rect
              key={angle}
              x={BURST_CENTER - 3}
              y={index % 2 === 0 ? 8 : 22}
              width={6}
              height={index % 2 === 0 ? 22 : 8}
              rx={3}
              fill={index % 2 === 0 ? colors.highlight : colors.accent}
              transform={`rotate(${angle} ${BURST_CENTER} ${BURST_CENTER})`}
            />
          ))}
        </Svg>
      </View>
      <TierMedal tier={tier} isEarned size={116} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  burst: {
    width: BURST_SIZE,
    height: BURST_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
