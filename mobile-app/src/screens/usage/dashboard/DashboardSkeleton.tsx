import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { SkeletonBlock } from '../../../components/SkeletonBlock';
import { useTranslation } from '../../../i18n/useTranslation';

const CHART_HEIGHTS = [148, 108, 108];

export function DashboardSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible aria-busy aria-label={t('common.loading')} style={styles.cards}>
      {CHART_HEIGHTS.map((chartHeight, index) => (
        <Card key={index}>
          <SkeletonBlock width="40%" />
          <SkeletonBlock width="28%" height={30} />
          <SkeletonBlock height={chartHeight} radius={14} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: 12 } });
