import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '../../components/Section';
import { Tag } from '../../components/Tag';
import { useTranslation } from '../../i18n/useTranslation';

const EXCLUSIONS = ['location', 'stations', 'lines', 'searchText', 'comments', 'deviceId'] as const;

export function NeverIncludedSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('usage.neverIncluded.title')}>
      <View style={styles.tags}>
        {EXCLUSIONS.map((exclusion) => (
          <Tag
            key={exclusion}
            label={t(`usage.neverIncluded.${exclusion}`)}
            icon="close"
            iconColor="statusError"
            isLarge
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
