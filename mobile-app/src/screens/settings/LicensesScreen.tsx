import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useBottomInset } from '../../components/useBottomInset';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/routeParams';
import { SCREEN_MARGIN } from '../../theme';
import licenses from './licenses.json';

export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();

  return (
    <Screen title={t('about.licenses.title')} isScrollable={false}>
      <FlashList
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        contentContainerStyle={{ paddingBottom: bottomInset + SCREEN_MARGIN }}
        ListHeaderComponent={
          <AppText color="textMuted" style={styles.introduction}>
            {t('about.licenses.introduction', { packageCount: licenses.packages.length })}
          </AppText>
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={item.license}
            onPress={() => navigation.navigate('License', { packageName: item.name })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
