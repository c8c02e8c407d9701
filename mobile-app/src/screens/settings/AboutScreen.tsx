import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/routeParams';
import { AttributionSection } from './AttributionSection';
import { Disclaimers } from './Disclaimers';
import { PublisherSection } from './PublisherSection';
import { readAppInfo } from './readAppInfo';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  const { version } = readAppInfo();

  return (
    <Screen title={t('about.title')}>
      <View style={styles.brand}>
        <BrandMark size={64} />
        <View style={styles.brandText}>
          <AppText variant="display">{t('common.appName')}</AppText>
          {version !== undefined && (
            <AppText variant="callout" color="textMuted">
              {t('about.version', { version })}
            </AppText>
          )}
        </View>
      </View>
      <Card>
        <Disclaimers />
      </Card>
      <AttributionSection />
      <PublisherSection />
      <Card isList>
        <ListRow
          icon="code-slash"
          title={t('about.licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingVertical: 8 },
  brandText: { flex: 1 },
});
