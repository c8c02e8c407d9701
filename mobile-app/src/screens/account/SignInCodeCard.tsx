import {
  MINUTE_MS,
  SECOND_MS,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  formatSignInCode,
} from '@gleisfunk/domain';
import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { useTranslation } from '../../i18n/useTranslation';
import { runInBackground } from '../../services/logError';
import { useStores } from '../../store/hooks';

interface SignInCodeCardProps {
  code: string;
  expiresAt: number;
  onRenew: () => void;
}

function useRemainingMs(expiresAt: number): number {
  const { getNow } = useStores().clock.getState();
  const [now, setNow] = useState(getNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(getNow()), SECOND_MS);
    return () => clearInterval(timer);
  }, [getNow]);
  return Math.max(0, expiresAt - now);
}

/** Returns "4:07". */
function formatCountdown(durationMs: number): string {
  const seconds = Math.floor((durationMs % MINUTE_MS) / SECOND_MS);
  return `${Math.floor(durationMs / MINUTE_MS)}:${String(seconds).padStart(2, '0')}`;
}

export function SignInCodeCard({ code, expiresAt, onRenew }: SignInCodeCardProps): ReactElement {
  const { t } = useTranslation();
  const remainingMs = useRemainingMs(expiresAt);
  const [isCopied, setIsCopied] = useState(false);
  const formattedCode = formatSignInCode(code);
  const isExpired = remainingMs === 0;

  function copyCode(): void {
    runInBackground('Copying the sign-in code', setStringAsync(formattedCode).then(setIsCopied));
  }

  return (
    <Card style={styles.card}>
      <AppText
        testID="sign-in-code"
        // Spaces make a screen reader spell the code.
        aria-label={[...formattedCode].join(' ')}
        hasTabularFigures
        variant="display"
        color={isExpired ? 'textSubtle' : 'text'}
        isCentered
        style={[styles.code, isExpired && styles.expiredCode]}
      >
        {formattedCode}
      </AppText>
      <View style={styles.countdown}>
        <ProgressBar
          progress={remainingMs / (SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS)}
          height={6}
        />
        <AppText role="timer" hasTabularFigures variant="label" color="textMuted" isCentered>
          {isExpired
            ? t('account.code.expired')
            : t('account.code.remaining', { time: formatCountdown(remainingMs) })}
        </AppText>
      </View>
      {isExpired ? (
        <Button label={t('account.code.renew')} icon="refresh" onPress={onRenew} />
      ) : (
        <Button
          label={t(isCopied ? 'account.code.copied' : 'account.code.copy')}
          icon={isCopied ? 'checkmark' : 'copy-outline'}
          variant="secondary"
          onPress={copyCode}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16, paddingTop: 24 },
  code: { letterSpacing: 1 },
  expiredCode: { textDecorationLine: 'line-through' },
  countdown: { gap: 8 },
});
