import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { createStyles } from '../theme';

interface EmojiAvatarProps {
  emoji: string;
  size?: number;
  /** If omitted, screen readers skip the avatar. */
  'aria-label'?: string;
}

export function EmojiAvatar({
  emoji,
  size = 28,
  'aria-label': label,
}: EmojiAvatarProps): ReactElement {
  const styles = useStyles();
  const isLabeled = label !== undefined;
  return (
    <View
      role="img"
      accessible={isLabeled}
      aria-hidden={!isLabeled}
      aria-label={label}
      style={[styles.avatar, { width: size, height: size }]}
    >
      <Text allowFontScaling={false} style={[styles.emoji, { fontSize: size * 0.54 }]}>
        {emoji}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  // Android applies the alpha of the text color to emoji, and its default is translucent.
  emoji: { color: colors.text },
}));
