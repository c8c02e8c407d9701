import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmojiAvatar } from '../../components/EmojiAvatar';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/routeParams';
import { useAppStore } from '../../store/hooks';
import { AccountBenefits } from './AccountBenefits';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignInButtons } from './SignInButtons';
import { SignInCodeSheet } from './SignInCodeSheet';
import { SignOutSheet } from './SignOutSheet';

type AccountSheet = 'code' | 'signOut' | 'delete';

export function AccountScreen({ route }: ScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation();
  const isRegistered = useAppStore('account', (state) => state.isRegistered);
  const [sheet, setSheet] = useState<AccountSheet | null>(route.params?.sheet ?? null);
  const closeSheet = (): void => setSheet(null);

  return (
    <Screen title={t('account.title')} footer={isRegistered ? null : <SignInButtons />}>
      <IdentityCard isRegistered={isRegistered} />
      {isRegistered ? (
        <Card isList>
          <ListRow
            icon="phone-portrait"
            tone="accent"
            title={t('account.code.title')}
            subtitle={t('account.code.subtitle')}
            onPress={() => setSheet('code')}
          />
          <ListRow
            icon="log-out"
            title={t('account.signOut.action')}
            onPress={() => setSheet('signOut')}
          />
        </Card>
      ) : (
        <Section title={t('account.benefits.title')}>
          <AccountBenefits />
        </Section>
      )}
      <Card isList>
        <ListRow
          icon="trash"
          title={t(`account.deletion.${isRegistered ? 'registered' : 'anonymous'}.action`)}
          isDestructive
          onPress={() => setSheet('delete')}
        />
      </Card>
      {sheet === 'code' && <SignInCodeSheet onClose={closeSheet} />}
      {sheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  );
}

function IdentityCard({ isRegistered }: { isRegistered: boolean }): ReactElement {
  const { t } = useTranslation();
  const email = useAppStore('session', (state) => state.user?.email);
  const emoji = useAppStore('profile', (state) => state.profile.emoji);

  return (
    <Card style={styles.identity}>
      <EmojiAvatar emoji={emoji} size={80} aria-label={t('account.emojiLabel', { emoji })} />
      <View style={styles.identityText}>
        <AppText role="heading" variant="headline" isCentered>
          {isRegistered ? (email ?? t('account.signedIn')) : t('account.anonymous.title')}
        </AppText>
        <AppText variant="callout" color="textMuted" isCentered>
          {t(isRegistered ? 'account.emojiHint' : 'account.anonymous.message')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: 24 },
  identityText: { alignSelf: 'stretch', gap: 2 },
});
