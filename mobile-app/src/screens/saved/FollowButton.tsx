import type { FollowTarget } from '@gleisfunk/domain';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore, useStores } from '../../store/hooks';
import { AccountBenefits } from '../account/AccountBenefits';
import { SignInButtons } from '../account/SignInButtons';

interface FollowButtonProps extends FollowTarget {
  variant?: 'secondary' | 'onHero';
}

/** For an anonymous rider it shows what an account adds, and follows after the sign-in. */
export function FollowButton({
  targetType,
  targetId,
  variant = 'secondary',
}: FollowButtonProps): ReactElement {
  const { t } = useTranslation();
  const { follows } = useStores();
  const target = { targetType, targetId };
  const isRegistered = useAppStore('account', (state) => state.isRegistered);
  const isFollowed = useAppStore('follows', (state) => state.isFollowed(target));
  const [isSignInSheetVisible, setIsSignInSheetVisible] = useState(false);
  const closeSignInSheet = (): void => setIsSignInSheetVisible(false);

  function toggleFollow(): void {
    if (isRegistered) {
      follows.getState().setFollowed(target, !isFollowed);
    } else {
      setIsSignInSheetVisible(true);
    }
  }

  return (
    <>
      <Button
        label={t(isFollowed ? 'saved.follow.active' : 'saved.follow.action')}
        icon={isFollowed ? 'bookmark' : 'bookmark-outline'}
        variant={variant}
        isCompact
        onPress={toggleFollow}
      />
      <Sheet
        isVisible={isSignInSheetVisible}
        title={t('saved.follow.gateTitle')}
        onClose={closeSignInSheet}
        footer={<SignInButtons followTarget={target} onNavigate={closeSignInSheet} />}
      >
        <AccountBenefits />
      </Sheet>
    </>
  );
}
