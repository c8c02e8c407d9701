import type { ReactElement } from 'react';

import { EmptyStateView } from '../../components/EmptyStateView';
import { ErrorStateView } from '../../components/ErrorStateView';
import { FeedStatusNotice } from '../../components/report/FeedStatusNotice';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/SkeletonList';
import { TicketReminder } from '../../components/TicketReminder';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/routeParams';
import { useAppStore } from '../../store/hooks';
import type { IconName } from '../../theme';
import { HideReportButton } from '../admin/HideReportButton';
import { ReportActions } from './ReportActions';
import { ReportReliability } from './ReportReliability';
import { ReportSummary } from './ReportSummary';
import { useReportDetail, type EndReason } from './useReportDetail';

const END_ICONS: Record<EndReason, IconName> = {
  expired: 'hourglass',
  resolved: 'checkmark-done',
  removed: 'eye-off',
  flagged: 'flag',
  withdrawn: 'arrow-undo',
};

export function ReportDetailScreen({
  navigation,
  route,
}: ScreenProps<'ReportDetail'>): ReactElement {
  const { t } = useTranslation();
  const { reportId } = route.params;
  const detail = useReportDetail(reportId);
  const isOffline = useAppStore('feed', (state) => state.status === 'offline');

  return (
    <Screen
      title={t('report.detail.title')}
      footer={detail.status === 'active' && <ReportActions reportId={reportId} />}
    >
      {detail.status === 'active' && (
        <>
          <ReportSummary report={detail.report} />
          <ReportReliability report={detail.report} />
          <FeedStatusNotice />
          {detail.report.type === 'inspection' && <TicketReminder />}
          <HideReportButton reportId={reportId} />
        </>
      )}
      {detail.status === 'ended' && (
        <EmptyStateView
          icon={END_ICONS[detail.reason]}
          title={t(`report.ended.${detail.reason}.title`)}
          message={t(`report.ended.${detail.reason}.message`)}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      )}
      {detail.status === 'loading' && <SkeletonList />}
      {detail.status === 'failed' && (
        <ErrorStateView isOffline={isOffline} onRetry={detail.retry} />
      )}
    </Screen>
  );
}
