import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { useFeedLoading } from '../../components/report/useFeedLoading';
import { usePendingReports } from '../../components/report/usePendingReports';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore } from '../../store/hooks';
import { SCREEN_MARGIN } from '../../theme';

const SKELETON_TITLE_WIDTHS = [150, 190, 120];

/** Replaces an empty list. It fits the height of the collapsed sheet. */
export function HappeningNowPlaceholder({
  isFiltered,
}: {
  isFiltered: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const isLoading = useFeedLoading();
  const hasData = useAppStore('feed', (state) => state.lastUpdatedAt !== null);
  const hasPendingReports = usePendingReports().length > 0;

  if (isLoading) {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')}>
        {SKELETON_TITLE_WIDTHS.map((width) => (
          <View key={width} style={styles.skeletonRow}>
            <View style={styles.skeletonText}>
              <SkeletonBlock width={width} />
              <SkeletonBlock width={96} height={22} />
            </View>
            <SkeletonBlock width={48} height={30} radius={15} />
          </View>
        ))}
      </View>
    );
  }
  return hasData && !hasPendingReports ? (
    <ListRow
      icon="radio-outline"
      tone="accent"
      title={t('common.noReports')}
      subtitle={t(isFiltered ? 'map.sheet.emptyFilterMessage' : 'map.noReportsMessage')}
    />
  ) : null;
}

const styles = StyleSheet.create({
  skeletonRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 12,
  },
  skeletonText: { flex: 1, gap: 6 },
});
