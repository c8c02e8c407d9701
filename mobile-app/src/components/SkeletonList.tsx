import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../i18n/useTranslation';
import { Card } from './Card';
import { SkeletonBlock } from './SkeletonBlock';

export function SkeletonList({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Card key={rowIndex} style={styles.row}>
          <SkeletonBlock width={48} height={48} radius={14} />
          <View style={styles.lines}>
            <SkeletonBlock width="55%" />
            <SkeletonBlock width="85%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: 10 },
});
