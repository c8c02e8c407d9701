import {
  groupReportsByLocation,
  type LocatedReport,
  type ReportGroup,
  type ReportType,
} from '@gleisfunk/domain';
import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FeedStatusNotice } from '../../components/report/FeedStatusNotice';
import { PendingReports } from '../../components/report/PendingReports';
import { useRankedReports } from '../../components/report/useRankedReports';
import { IsInsideCardContext } from '../../components/useLayerColor';
import { useTimetable } from '../../store/hooks';
import { createStyles, SCREEN_MARGIN } from '../../theme';
import { HappeningNowHeader } from './HappeningNowHeader';
import { HappeningNowPlaceholder } from './HappeningNowPlaceholder';
import { ReportGroupRow } from './ReportGroupRow';
import { ReportTypeFilter } from './ReportTypeFilter';
import { useBackHandler } from './useBackHandler';

interface HappeningNowSheetProps {
  /** Already filtered by `typeFilter`. */
  reports: readonly LocatedReport[];
  typeFilter: ReportType | null;
  collapsedHeight: number;
  topInset: number;
  onChangeTypeFilter(type: ReportType | null): void;
  /** Must keep its identity between renders. */
  onSelectGroup(group: ReportGroup): void;
}

export function HappeningNowSheet({
  reports,
  typeFilter,
  collapsedHeight,
  topInset,
  onChangeTypeFilter,
  onSelectGroup,
}: HappeningNowSheetProps): ReactElement {
  const styles = useStyles();
  const index = useTimetable();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const [isFilterVisible, setIsFilterVisible] = useState(false);
  const rankedReports = useRankedReports(reports);
  const groups = useMemo(
    () => groupReportsByLocation(rankedReports, index),
    [index, rankedReports],
  );
  const snapPoints = useMemo(() => [collapsedHeight, '100%'], [collapsedHeight]);
  useBackHandler(isExpanded, () => sheetRef.current?.collapse());

  /** Hiding the chips also resets them, so that no filter is active unseen. */
  function toggleFilter(): void {
    setIsFilterVisible(!isFilterVisible);
    onChangeTypeFilter(null);
  }

  return (
    <BottomSheet
      ref={sheetRef}
      snapPoints={snapPoints}
      topInset={topInset}
      enableDynamicSizing={false}
      animateOnMount={false}
      // By default the sheet is one accessibility element, which hides its rows from VoiceOver.
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      handleComponent={null}
      backgroundComponent={null}
      style={styles.sheet}
      onChange={(snapIndex) => setIsExpanded(snapIndex > 0)}
    >
      <IsInsideCardContext value>
        <HappeningNowHeader
          reportCount={reports.length}
          isExpanded={isExpanded}
          isFilterVisible={isFilterVisible}
          onToggleExpansion={() => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1)}
          onToggleFilter={toggleFilter}
        />
        {isFilterVisible && <ReportTypeFilter value={typeFilter} onChange={onChangeTypeFilter} />}
        <BottomSheetFlatList<ReportGroup>
          data={groups}
          keyExtractor={(group: ReportGroup) => group.id}
          renderItem={({ item }: { item: ReportGroup }) => (
            <ReportGroupRow {...item} onPress={onSelectGroup} />
          )}
          windowSize={isExpanded ? 5 : 1}
          ListHeaderComponent={
            <>
              <View style={styles.notice}>
                <FeedStatusNotice />
              </View>
              <PendingReports />
            </>
          }
          ListEmptyComponent={<HappeningNowPlaceholder isFiltered={typeFilter !== null} />}
        />
      </IsInsideCardContext>
    </BottomSheet>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.sheet,
  },
  notice: { paddingHorizontal: SCREEN_MARGIN },
}));
