import { useEffect, type ReactElement } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '../i18n/useTranslation';
import type { Toast } from '../store/core/createToastStore';
import { useAppStore } from '../store/hooks';
import {
  MOTION_DURATION_MS,
  SCREEN_MARGIN,
  createStyles,
  playHaptic,
  type IconName,
} from '../theme';
import { AppText } from './AppText';
import { useTotalBottomBarHeight } from './bottomBarHeights';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useIsSheetOpen } from './openSheetCount';
import { useAnnouncement } from './useAnnouncement';

const TOAST_DURATION_MS = 5000;

const TONE_ICONS: Record<Toast['tone'], IconName> = {
  success: 'checkmark-circle',
  info: 'information-circle',
  error: 'alert-circle',
};

export function ToastHost(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toasts = useAppStore('toasts', (state) => state.toasts);
  const bottomBarHeight = useTotalBottomBarHeight();

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.host, { bottom: Math.max(bottomBarHeight, insets.bottom) + 8 }]}
    >
      {toasts.map((toast) => (
        <ToastView key={toast.id} toast={toast} />
      ))}
    </KeyboardStickyView>
  );
}

function ToastView({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const dismissToast = useAppStore('toasts', (state) => state.dismissToast);
  const { id, tone, isPersistent } = toast;
  const message = t(toast.messageKey, toast.parameters);
  const isCovered = useIsSheetOpen();
  useAnnouncement(message);

  useEffect(() => {
    if (tone !== 'info') {
      playHaptic(tone);
    }
  }, [tone]);

  useEffect(() => {
    if (isPersistent || isCovered) {
      return undefined;
    }
    const timer = setTimeout(() => dismissToast(id), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id, isPersistent, isCovered, dismissToast]);

  return (
    <Animated.View entering={FadeInDown.duration(MOTION_DURATION_MS)} style={styles.toast}>
      <Icon name={TONE_ICONS[tone]} color="onInverse" />
      <AppText role="alert" variant="bodyStrong" color="onInverse" style={styles.message}>
        {message}
      </AppText>
      <IconButton
        icon="close"
        label={t('common.dismiss')}
        variant="plain"
        color="onInverse"
        onPress={() => dismissToast(id)}
      />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  host: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    gap: 8,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 4,
    paddingVertical: 2,
    borderRadius: radii.card,
    backgroundColor: colors.inverse,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, marginLeft: 10, paddingVertical: 10 },
}));
