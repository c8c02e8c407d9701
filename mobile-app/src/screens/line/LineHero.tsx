import type { Line } from '@gleisfunk/timetable';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { LineBadge } from '../../components/LineBadge';
import { formatLineRoute } from '../../components/search/formatLineRoute';
import { useTranslation } from '../../i18n/useTranslation';
import { useTimetable } from '../../store/hooks';
import { FollowButton } from '../saved/FollowButton';

export function LineHero({ line }: { line: Line }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const index = useTimetable();

  return (
    <>
      <View style={styles.bar}>
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          variant="onHero"
          onPress={() => navigation.goBack()}
        />
        <FollowButton targetType="line" targetId={line.id} variant="onHero" />
      </View>
      <View style={styles.name}>
        <LineBadge line={line} size="large" isInverted />
        <AppText aria-hidden variant="bodyStrong" color="onHeroMuted">
          {t(`transit.modes.${line.mode}`)}
        </AppText>
      </View>
      <AppText role="heading" variant="display" color="onHero">
        {formatLineRoute(line, index, t)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -6,
    marginHorizontal: -4,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: 4 },
});
