import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme, type IconName, type Tone } from '../theme';
import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 40 }: IconTileProps): ReactElement {
  const { tones, radii } = useAppTheme();
  const { color, containerColor } = tones[tone];
  const borderRadius = Math.min(radii.tile, size / 3);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: containerColor },
      ]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
