import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useBottomInset } from '../../components/useBottomInset';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/routeParams';
import { SCREEN_MARGIN, createStyles } from '../../theme';
import licenses from './licenses.json';

export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const bottomInset = useBottomInset();

  return (
    <Screen title={t('about.licenses.title')} isScrollable={false}>
      <FlatList
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        contentContainerStyle={{
          paddingHorizontal: SCREEN_MARGIN,
          paddingBottom: bottomInset + SCREEN_MARGIN,
        }}
        ListHeaderComponent={
          <AppText color="textMuted" style={styles.introduction}>
            {t('about.licenses.introduction', { packageCount: licenses.packages.length })}
          </AppText>
        }
        renderItem={({ item, index }) => (
          <ListRow
            title={item.name}
            subtitle={item.license}
            style={[
              styles.row,
              index === 0 && styles.firstRow,
              index === licenses.packages.length - 1 && styles.lastRow,
            ]}
            onPress={() => navigation.navigate('License', { packageName: item.name })}
          />
        )}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  introduction: { paddingHorizontal: 4, paddingTop: 4, paddingBottom: 16 },
  row: { backgroundColor: colors.surface },
  firstRow: { paddingTop: 14, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: {
    paddingBottom: 14,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
