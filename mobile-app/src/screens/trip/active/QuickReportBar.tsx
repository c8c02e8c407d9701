import { REPORT_TYPES, type ReportType, type TripLeg } from '@gleisfunk/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { View, useWindowDimensions } from 'react-native';

import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { useBottomBarRegistration } from '../../../components/bottomBarHeights';
import { ReportTypeTile } from '../../../components/ReportTypeTile';
import { useTranslation } from '../../../i18n/useTranslation';
import { createStyles } from '../../../theme';

const SHORT_SCREEN_HEIGHT = 700;

interface QuickReportBarProps {
  leg: TripLeg;
  stationId: string;
}

/** The first of the two taps of a report: the form opens with every field filled in. */
export const QuickReportBar = memo(function QuickReportBar({
  leg,
  stationId,
}: QuickReportBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const [height, setHeight] = useState(0);
  useBottomBarRegistration(height);

  function openReportForm(type: ReportType): void {
    const route = { location: { stationId }, lineId: leg.line.id, direction: leg.direction };
    navigation.navigate('NewReport', { source: 'trip', type, ...route });
  }

  return (
    <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)} style={styles.bar}>
      {REPORT_TYPES.map((type) => (
        <AppPressable
          key={type}
          aria-label={t('trip.quickReport', { type: t(`transit.reportTypes.${type}`) })}
          haptic="action"
          onPress={() => openReportForm(type)}
          style={styles.tile}
        >
          <ReportTypeTile type={type} size={isShortScreen ? 34 : 44} />
          <AppText variant="micro" maxFontSizeMultiplier={1.3} isCentered>
            {t(`transit.reportTypes.${type}`)}
          </AppText>
        </AppPressable>
      ))}
    </View>
  );
});

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 8,
    paddingTop: 12,
    paddingBottom: 4,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.sheet,
  },
  tile: { flex: 1, alignItems: 'center', gap: 4 },
}));
