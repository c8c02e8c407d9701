import { REPORT_TYPES, type ReportType } from '@gleisfunk/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Chip } from '../../components/Chip';
import { useTranslation } from '../../i18n/useTranslation';
import { REPORT_TYPE_ICONS, SCREEN_MARGIN } from '../../theme';

interface ReportTypeFilterProps {
  /** `null` selects all types. */
  value: ReportType | null;
  onChange(value: ReportType | null): void;
}

/** Uses Gesture Handler's `ScrollView`, which on Android also scrolls inside a bottom sheet. */
export function ReportTypeFilter({ value, onChange }: ReportTypeFilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('map.sheet.filter')}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <Chip
        label={t('map.sheet.allTypes')}
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {REPORT_TYPES.map((type) => (
        <Chip
          key={type}
          label={t(`transit.reportTypes.${type}`)}
          icon={REPORT_TYPE_ICONS[type]}
          isSelected={value === type}
          onPress={() => onChange(type)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 6, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 2 },
});
