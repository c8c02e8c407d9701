import { useEffect, useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { ErrorStateView } from '../../components/ErrorStateView';
import { InlineNotice } from '../../components/InlineNotice';
import { Sheet } from '../../components/Sheet';
import { SkeletonList } from '../../components/SkeletonList';
import { useTranslation } from '../../i18n/useTranslation';
import type { SignInCodeResult } from '../../store/account/createAccountStore';
import { useStores } from '../../store/hooks';
import { SignInCodeCard } from './SignInCodeCard';
import { formatAccountFailure } from './useAccountAction';

export function SignInCodeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { account } = useStores();
  // `null` while a code is being requested.
  const [result, setResult] = useState<SignInCodeResult | null>(null);
  const requestCode = (): void => setResult(null);

  useEffect(() => {
    if (result === null) {
      void account.getState().createSignInCode().then(setResult);
    }
  }, [account, result]);

  return (
    <Sheet isVisible title={t('account.code.title')} onClose={onClose}>
      {typeof result === 'string' ? (
        <ErrorStateView
          isOffline={result === 'offline'}
          message={result === 'offline' ? undefined : formatAccountFailure(result, t)}
          onRetry={requestCode}
          isCompact
        />
      ) : (
        <>
          <AppText color="textMuted">{t('account.code.instructions')}</AppText>
          {result === null ? (
            <SkeletonList rowCount={2} />
          ) : (
            <SignInCodeCard {...result} onRenew={requestCode} />
          )}
          <InlineNotice icon="shield-checkmark" message={t('account.code.warning')} />
        </>
      )}
    </Sheet>
  );
}
