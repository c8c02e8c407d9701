import type { FollowTarget } from '@gleisfunk/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useTranslation } from '../../i18n/useTranslation';

interface SignInButtonsProps {
  /** Is followed once the rider has signed in. */
  followTarget?: FollowTarget;
  onNavigate?: () => void;
}

export function SignInButtons({ followTarget, onNavigate }: SignInButtonsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openSignIn(mode: 'signIn' | 'createAccount'): void {
    onNavigate?.();
    navigation.navigate('SignIn', { mode, followTarget });
  }

  return (
    <>
      <Button label={t('account.createAccount')} onPress={() => openSignIn('createAccount')} />
      <Button label={t('account.signIn')} variant="text" onPress={() => openSignIn('signIn')} />
    </>
  );
}
