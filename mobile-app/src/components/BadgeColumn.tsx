import type { TripLine } from '@gleisfunk/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LineBadge } from './LineBadge';

interface BadgeColumnProps {
  line: TripLine;
  isDimmed?: boolean;
}

/** A badge in a column of fixed width, so that the titles of a list align. */
export function BadgeColumn({ line, isDimmed = false }: BadgeColumnProps): ReactElement {
  return (
    <View style={[styles.column, isDimmed && styles.dimmed]}>
      <LineBadge line={line} size="large" />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: 54, alignItems: 'flex-start' },
  dimmed: { opacity: 0.6 },
});
