import type { ReactElement } from 'react';
import {
  StyleSheet,
  View,
  useWindowDimensions,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { IconName, Tone } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { StopIllustration } from './StopIllustration';

const MAX_TEXT_WIDTH = 320;

interface EmptyStateViewProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  /** For a section of a screen. Otherwise the state centers itself in the free space. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function EmptyStateView({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  secondaryAction,
  isCompact = false,
  style,
}: EmptyStateViewProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.container, !isCompact && styles.fullSize, style]}>
      <StopIllustration icon={icon} tone={tone} scale={isCompact ? 0.62 : 1} />
      <View style={[styles.text, { maxWidth: MAX_TEXT_WIDTH * fontScale }]}>
        <AppText role="heading" variant={isCompact ? 'headline' : 'title'} isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant={isCompact ? 'callout' : 'body'} color="textMuted" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {action && (
        <View style={styles.actions}>
          <Button {...action} variant={isCompact ? 'secondary' : 'primary'} isCompact={isCompact} />
          {secondaryAction && <Button {...secondaryAction} variant="text" isCompact={isCompact} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', gap: 12, padding: 12 },
  fullSize: { flexGrow: 1, gap: 20, paddingVertical: 32 },
  text: { gap: 6 },
  actions: { minWidth: 180, maxWidth: '100%', gap: 4 },
});
