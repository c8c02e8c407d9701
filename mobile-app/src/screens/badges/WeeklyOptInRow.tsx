import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore, useStores } from '../../store/hooks';

/** A row for a list card. For an anonymous rider it opens the account screen. */
export function WeeklyOptInRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setOptIn } = useStores().weeklyRanking.getState();
  const isRegistered = useAppStore('account', (state) => state.isRegistered);
  const isOptedIn = useAppStore('profile', (state) => state.profile.weeklyOptIn);

  return isRegistered ? (
    <SwitchRow
      icon="trophy"
      tone="accent"
      title={t('badges.weekly.optIn')}
      subtitle={t('badges.weekly.optInHint')}
      value={isOptedIn}
      onValueChange={setOptIn}
    />
  ) : (
    <ListRow
      icon="trophy"
      tone="accent"
      title={t('badges.weekly.optIn')}
      subtitle={t('badges.weekly.optInSignedOut')}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
