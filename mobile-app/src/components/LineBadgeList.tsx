import { sortPreferredFirst, type Line } from '@gleisfunk/timetable';
import { memo, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useTranslation } from '../i18n/useTranslation';
import { createStyles } from '../theme';
import { AppText } from './AppText';
import { LineBadge } from './LineBadge';
import { areRowPropsEqual } from './report/areRowPropsEqual';

interface LineBadgeListProps {
  lines: readonly Line[];
  maxCount?: number;
  /** Lines with reports. They sort first, so that `maxCount` does not hide them. */
  markedLineIds?: readonly string[];
  style?: StyleProp<ViewStyle>;
}

export const LineBadgeList = memo(function LineBadgeList({
  lines,
  maxCount = 6,
  markedLineIds = [],
  style,
}: LineBadgeListProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isMarked = (line: Line): boolean => markedLineIds.includes(line.id);
  const sortedLines = sortPreferredFirst(lines, isMarked);
  const overflowCount = lines.length - maxCount;

  return (
    <View style={[styles.list, style]}>
      {sortedLines.slice(0, maxCount).map((line) =>
        isMarked(line) ? (
          <View key={line.id}>
            <LineBadge line={line} />
            <View accessible role="img" aria-label={t('common.hasReports')} style={styles.marker} />
          </View>
        ) : (
          <LineBadge key={line.id} line={line} />
        ),
      )}
      {overflowCount > 0 && (
        <AppText
          variant="label"
          color="textMuted"
          maxFontSizeMultiplier={1.5}
          aria-label={t('common.moreLines', { count: overflowCount })}
          style={styles.overflow}
        >
          +{overflowCount}
        </AppText>
      )}
    </View>
  );
}, areRowPropsEqual);

const useStyles = createStyles(({ colors, radii }) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  marker: {
    position: 'absolute',
    top: -6,
    right: -4,
    width: 12,
    height: 12,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.statusError,
  },
  overflow: { marginLeft: 4 },
}));
