import { REPORT_TYPES, type ReportType } from '@gleisfunk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { ReportTypeTile } from '../../components/ReportTypeTile';
import { useTranslation } from '../../i18n/useTranslation';
import { createStyles, useAppTheme, useIsNarrowWindow } from '../../theme';

interface ReportTypePickerProps {
  value: ReportType | null;
  onChange: (type: ReportType) => void;
}

export function ReportTypePicker({ value, onChange }: ReportTypePickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppTheme();
  const isStacked = useIsNarrowWindow();

  return (
    <View role="radiogroup" aria-label={t('report.form.typeLabel')} style={styles.grid}>
      {REPORT_TYPES.map((type) => (
        <AppPressable
          key={type}
          role="radio"
          aria-label={t(`transit.reportTypes.${type}`)}
          aria-checked={type === value}
          onPress={() => onChange(type)}
          style={[
            styles.option,
            isStacked && styles.stackedOption,
            type === value && { borderColor: colors[type] },
          ]}
        >
          <ReportTypeTile type={type} size={44} />
          <AppText variant="bodyStrong" maxFontSizeMultiplier={1.7} style={styles.label}>
            {t(`transit.reportTypes.${type}`)}
          </AppText>
        </AppPressable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  stackedOption: { flexDirection: 'column', gap: 4, paddingHorizontal: 4, paddingVertical: 8 },
  label: { flexShrink: 1 },
}));
