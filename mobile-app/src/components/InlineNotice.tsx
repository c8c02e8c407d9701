import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE, createStyles, useAppTheme, type IconName, type Tone } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

const VARIANTS = {
  info: { tone: 'accent', icon: 'information-circle' },
  offline: { tone: 'neutral', icon: 'cloud-offline' },
  warning: { tone: 'delay', icon: 'alert-circle' },
  error: { tone: 'error', icon: 'alert-circle' },
  success: { tone: 'success', icon: 'checkmark-circle' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

interface InlineNoticeProps {
  message: string;
  title?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

export function InlineNotice({
  message,
  title,
  variant = 'info',
  icon = VARIANTS[variant].icon,
  action,
  style,
}: InlineNoticeProps): ReactElement {
  const styles = useStyles();
  const { color, containerColor } = useAppTheme().tones[VARIANTS[variant].tone];
  const isOffline = variant === 'offline';
  useAnnouncement(variant === 'error' ? message : null);

  return (
    <View style={[styles.notice, { backgroundColor: containerColor }, style]}>
      <Icon name={icon} color={isOffline ? 'textMuted' : color} isInline />
      <View style={styles.text}>
        {title !== undefined && <AppText variant="bodyStrong">{title}</AppText>}
        <AppText
          role={variant === 'error' ? 'alert' : undefined}
          variant="callout"
          color={isOffline ? 'textMuted' : 'text'}
        >
          {message}
        </AppText>
        {action && (
          <AppPressable onPress={action.onPress} style={styles.action}>
            <AppText variant="bodyStrong" color={isOffline ? 'accent' : color}>
              {action.label}
            </AppText>
          </AppPressable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  notice: {
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 14,
    borderRadius: radii.card,
  },
  text: { flex: 1, gap: 2, justifyContent: 'center' },
  action: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    marginTop: -8,
    marginBottom: -14,
  },
}));
