import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useTranslation } from '../../../i18n/useTranslation';
import { MIN_TARGET_SIZE, useAppTheme } from '../../../theme';
import { Track } from './Track';

interface PassedStopsRowProps {
  stopCount: number;
  isExpanded: boolean;
  onPress: () => void;
}

export function PassedStopsRow({
  stopCount,
  isExpanded,
  onPress,
}: PassedStopsRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <AppPressable aria-expanded={isExpanded} onPress={onPress} style={styles.row}>
      <Track color={colors.surfaceMuted} above="none" below="passed" marker="passed" />
      <View style={styles.content}>
        <AppText variant="callout" color="textSubtle" style={styles.text}>
          {t('trip.timeline.passed', { count: stopCount })}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textSubtle" />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', gap: 4 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  text: { flexShrink: 1 },
});
