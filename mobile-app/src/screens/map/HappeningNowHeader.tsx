import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useOutboxStatus } from '../../components/report/useOutboxStatus';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore } from '../../store/hooks';
import { createStyles, MIN_TARGET_SIZE, SCREEN_MARGIN } from '../../theme';

interface HappeningNowHeaderProps {
  reportCount: number;
  isExpanded: boolean;
  isFilterVisible: boolean;
  onToggleExpansion(): void;
  onToggleFilter(): void;
}

export function HappeningNowHeader({
  reportCount,
  isExpanded,
  isFilterVisible,
  onToggleExpansion,
  onToggleFilter,
}: HappeningNowHeaderProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isLive = useAppStore('feed', (state) => state.status === 'live');
  const outboxStatus = useOutboxStatus();
  const status =
    reportCount === 0
      ? t('map.sheet.live')
      : `${t('map.sheet.live')} · ${t('common.reportCount', { count: reportCount })}`;

  return (
    <View style={styles.header}>
      <View style={styles.handle} />
      <AppPressable
        testID="happening-now-toggle"
        aria-expanded={isExpanded}
        accessibilityHint={t(isExpanded ? 'map.sheet.collapse' : 'map.sheet.expand')}
        onPress={onToggleExpansion}
        style={styles.summary}
      >
        <AppText variant="title" maxFontSizeMultiplier={1.4}>
          {t('map.sheet.title')}
        </AppText>
        {isLive && (
          <AppText variant="label" color="statusSuccess" maxFontSizeMultiplier={1.4}>
            {status}
          </AppText>
        )}
        {!isLive && outboxStatus !== null && (
          <AppText variant="label" color="accent" maxFontSizeMultiplier={1.4}>
            {t(outboxStatus === 'overdue' ? 'report.overdue.title' : 'map.sheet.pending')}
          </AppText>
        )}
      </AppPressable>
      <IconButton
        icon={isFilterVisible ? 'options' : 'options-outline'}
        color={isFilterVisible ? 'accent' : 'text'}
        label={t(isFilterVisible ? 'map.sheet.removeFilter' : 'map.sheet.filter')}
        variant="plain"
        onPress={onToggleFilter}
      />
    </View>
  );
}

const HANDLE_WIDTH = 36;

const useStyles = createStyles(({ colors, radii }) => ({
  header: { flexDirection: 'row', alignItems: 'center', paddingTop: 12, paddingRight: 2 },
  handle: {
    position: 'absolute',
    top: 8,
    left: '50%',
    marginLeft: -HANDLE_WIDTH / 2,
    width: HANDLE_WIDTH,
    height: 5,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  summary: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingLeft: SCREEN_MARGIN,
  },
}));
