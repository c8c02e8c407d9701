import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { useIsNarrowWindow, type IconName } from '../../theme';

interface InfoItemProps {
  icon: IconName;
  title: string;
  body: string;
}

/** In a narrow window, the icon moves beside the title and leaves the whole width to `body`. */
export function InfoItem({ icon, title, body }: InfoItemProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  return (
    <View accessible style={styles.item}>
      {!isNarrow && <IconTile icon={icon} />}
      <View style={styles.text}>
        <View style={styles.heading}>
          {isNarrow && <Icon name={icon} size={18} color="accent" isInline />}
          <AppText variant="headline" style={styles.text}>
            {title}
          </AppText>
        </View>
        <AppText variant="callout" color="textMuted">
          {body}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: 12 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
});
