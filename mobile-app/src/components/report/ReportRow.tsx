import type { LocatedReport } from '@gleisfunk/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  formatReliability,
  formatReportHeadline,
  type HeadlineContext,
} from '../../i18n/formatReport';
import { useTranslation } from '../../i18n/useTranslation';
import { useTimetable } from '../../store/hooks';
import {
  MIN_TARGET_SIZE,
  REPORT_TYPE_ICONS,
  createStyles,
  useAppTheme,
  useIsNarrowWindow,
} from '../../theme';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useAgeMinutes } from './useAgeMinutes';

interface ReportRowProps {
  report: LocatedReport;
  context?: HeadlineContext;
  /** Replaces the headline. */
  title?: string;
}

/** The compact form of a report, for use inside a card. Opens the report's detail screen. */
export const ReportRow = memo(function ReportRow({
  report,
  context = 'none',
  title,
}: ReportRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useAppTheme();
  const isNarrow = useIsNarrowWindow();
  const navigation = useNavigation();
  const index = useTimetable();
  const headline = title ?? formatReportHeadline(report, context, index, t);
  const reliability = formatReliability(report, useAgeMinutes(report), t);

  return (
    <AppPressable
      aria-label={`${headline}, ${reliability}`}
      style={[styles.row, { backgroundColor: tones[report.type].containerColor }]}
      onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}
    >
      <Icon name={REPORT_TYPE_ICONS[report.type]} color={report.type} />
      <View style={styles.text}>
        <AppText variant="label" color={report.type}>
          {headline}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {reliability}
        </AppText>
      </View>
      {!isNarrow && <Icon name="chevron-forward" size={16} color="textMuted" />}
    </AppPressable>
  );
});

const useStyles = createStyles(({ radii }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radii.tile,
  },
  text: { flex: 1 },
}));
