import { HIDING_FLAG_COUNT, REVIEW_QUEUE_STATES } from '@gleisfunk/domain';
import type { ReactElement } from 'react';

import { EmptyStateView } from '../../components/EmptyStateView';
import { Section } from '../../components/Section';
import { useRowLimit } from '../../components/useRowLimit';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore } from '../../store/hooks';
import { LiveList } from './LiveList';
import { ReviewCard } from './ReviewCard';

export function ReviewQueue(): ReactElement {
  const { t } = useTranslation();
  const { reports, status, retry } = useAppStore('reviewQueue', (state) => state);
  const rowLimit = useRowLimit();
  const groups = REVIEW_QUEUE_STATES.map((state) => ({
    state,
    title:
      state === 'hidden'
        ? t('admin.queue.hiddenGroup', { flagCount: HIDING_FLAG_COUNT })
        : t('admin.queue.visibleGroup'),
    reports: reports.filter((report) => report.state === state).slice(0, rowLimit),
  })).filter((group) => group.reports.length > 0);

  return (
    <LiveList
      status={status}
      isEmpty={reports.length === 0}
      onRetry={retry}
      emptyState={
        <EmptyStateView
          icon="flag"
          title={t('admin.queue.empty.title')}
          message={t('admin.queue.empty.message')}
        />
      }
    >
      {groups.map((group) => (
        <Section key={group.state} title={group.title}>
          {group.reports.map((report) => (
            <ReviewCard key={report.id} report={report} />
          ))}
        </Section>
      ))}
    </LiveList>
  );
}
