import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import { InfoItem } from './InfoItem';

const DISCLAIMERS = [
  { name: 'ticket', icon: 'ticket' },
  { name: 'independence', icon: 'people' },
  { name: 'account', icon: 'lock-closed' },
] as const;

export function Disclaimers(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {DISCLAIMERS.map(({ name, icon }) => (
        <InfoItem
          key={name}
          icon={icon}
          title={t(`about.disclaimers.${name}.title`)}
          body={t(`about.disclaimers.${name}.body`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 14 } });
