import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../i18n/useTranslation';
import { MIN_TARGET_SIZE, SCREEN_MARGIN } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  trailing?: ReactNode;
  isModal: boolean;
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  trailing,
  isModal,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = onBack ?? (() => navigation.goBack());

  if (isModal) {
    return (
      <View style={[styles.header, styles.modalHeader]}>
        <AppText role="heading" variant="display" style={styles.title}>
          {title}
        </AppText>
        {trailing}
        <IconButton icon="close" label={t('common.close')} onPress={goBack} />
      </View>
    );
  }

  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
      {title !== undefined && (
        <AppText
          role="heading"
          variant="headline"
          isCentered
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 6,
  },
  modalHeader: { paddingTop: 16 },
  title: { flex: 1 },
  trailing: { minWidth: MIN_TARGET_SIZE, flexShrink: 1, alignItems: 'flex-end' },
});
