import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '../../i18n/useTranslation';
import type { AlertBanner } from '../../store/alerts/createAlertsStore';
import { useStores } from '../../store/hooks';
import { MOTION_DURATION_MS, createStyles, playHaptic } from '../../theme';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { useIsSheetOpen } from '../openSheetCount';
import { ReportTypeTile } from '../ReportTypeTile';
import { useAnnouncement } from '../useAnnouncement';

const BANNER_DURATION_MS = 10_000;

export function AlertBannerView({ banner }: { banner: AlertBanner }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isSheetOpen = useIsSheetOpen();
  const { dismissBanner, openTarget } = useStores().alerts.getState();
  const { title, body, report, target } = banner;
  useAnnouncement(`${title}. ${body}`);

  useEffect(() => {
    if (!banner.isSilent) {
      playHaptic('warning');
    }
  }, [banner]);

  useEffect(() => {
    // A sheet covers the banner, so the timer starts when the sheet closes.
    const timer = isSheetOpen ? undefined : setTimeout(dismissBanner, BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner, dismissBanner, isSheetOpen]);

  return (
    <Animated.View
      entering={FadeInUp.duration(MOTION_DURATION_MS)}
      style={[styles.banner, { top: insets.top + 4 }]}
    >
      <AppPressable
        testID="alert-banner"
        aria-label={`${title}, ${body}`}
        onPress={() => openTarget(target, report?.source ?? null)}
        style={styles.content}
      >
        {report ? (
          <ReportTypeTile type={report.type} size={44} />
        ) : (
          <IconTile icon="exit" size={44} />
        )}
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {body}
          </AppText>
        </View>
      </AppPressable>
      <IconButton
        icon="close"
        label={t('alerts.dismiss')}
        variant="plain"
        color="textMuted"
        onPress={dismissBanner}
      />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, isDark, radii, shadows }) => ({
  banner: {
    position: 'absolute',
    left: 8,
    right: 8,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    borderRadius: radii.card,
    // A shadow does not separate the banner from a dark screen.
    backgroundColor: isDark ? colors.surfaceMuted : colors.surface,
    boxShadow: shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 12,
    paddingVertical: 12,
  },
  text: { flex: 1, gap: 2 },
}));
