import { INITIAL_BADGE_PROGRESS } from '@gleisfunk/domain';
import type { ReactElement } from 'react';

import { ErrorStateView } from '../../components/ErrorStateView';
import { InlineNotice } from '../../components/InlineNotice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SkeletonList } from '../../components/SkeletonList';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore } from '../../store/hooks';
import { AccountBenefits } from '../account/AccountBenefits';
import { SignInButtons } from '../account/SignInButtons';
import { BadgesTitle, SignedOutSummary, TierSummary } from './BadgesHero';
import { PointRules } from './PointRules';
import { TierCelebration } from './TierCelebration';
import { TierStrip } from './TierStrip';
import { WeeklyRanking } from './WeeklyRanking';

export function BadgesScreen(): ReactElement {
  const isRegistered = useAppStore('account', (state) => state.isRegistered);
  return isRegistered ? <OwnBadges /> : <SignedOutBadges />;
}

function OwnBadges(): ReactElement {
  const { t } = useTranslation();
  const { progress, status, retry } = useAppStore('badges', (state) => state);

  if (progress === null) {
    return (
      <Screen hero={<BadgesTitle />}>
        {status === 'loading' ? (
          <SkeletonList />
        ) : (
          <ErrorStateView isOffline={status === 'offline'} onRetry={retry} />
        )}
      </Screen>
    );
  }
  return (
    <Screen hero={<TierSummary progress={progress} />}>
      {status === 'offline' && <InlineNotice variant="offline" message={t('badges.offline')} />}
      {status === 'error' && (
        <InlineNotice
          variant="error"
          message={t('badges.notUpdated')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      <TierStrip progress={progress} />
      <WeeklyRanking />
      <PointRules />
      <TierCelebration />
    </Screen>
  );
}

function SignedOutBadges(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen hero={<SignedOutSummary />} footer={<SignInButtons />}>
      <TierStrip progress={INITIAL_BADGE_PROGRESS} />
      <Section title={t('account.benefits.title')}>
        <AccountBenefits />
      </Section>
      <PointRules />
    </Screen>
  );
}
