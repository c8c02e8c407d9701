import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { useHasLargeText, type IconName } from '../../theme';

interface InfoItemProps {
  icon: IconName;
  title: string;
  body: string;
}

export function InfoItem({ icon, title, body }: InfoItemProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View accessible style={styles.item}>
      {!hasLargeText && <IconTile icon={icon} />}
      <View style={styles.text}>
        <AppText variant="headline">{title}</AppText>
        <AppText variant="callout" color="textMuted">
          {body}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: 12 },
  text: { flex: 1 },
});
