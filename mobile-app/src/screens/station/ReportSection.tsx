import type { LocatedReport } from '@gleisfunk/domain';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { FeedStatusNotice } from '../../components/report/FeedStatusNotice';
import { PendingReports } from '../../components/report/PendingReports';
import { ReportCard } from '../../components/report/ReportCard';
import { useFeedLoading } from '../../components/report/useFeedLoading';
import { usePendingReports } from '../../components/report/usePendingReports';
import { useRankedReports } from '../../components/report/useRankedReports';
import { Section } from '../../components/Section';
import { SkeletonList } from '../../components/SkeletonList';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore } from '../../store/hooks';

const REPORT_PAGE_SIZE = 10;

interface ReportSectionProps {
  reports: readonly LocatedReport[];
  subject: { stationId: string } | { lineId: string };
}

/** The reports of a station or a line, by score, with the state of the feed. */
export function ReportSection({ reports, subject }: ReportSectionProps): ReactElement {
  const { t } = useTranslation();
  const rankedReports = useRankedReports(reports);
  const isLoading = useFeedLoading();
  const hasData = useAppStore('feed', (state) => state.lastUpdatedAt !== null);
  const hasPendingReports = usePendingReports(subject).length > 0;
  const [visibleCount, setVisibleCount] = useState(REPORT_PAGE_SIZE);
  const nextPageSize = Math.min(REPORT_PAGE_SIZE, reports.length - visibleCount);
  const isLine = 'lineId' in subject;

  return (
    <Section title={t('station.reports')}>
      <FeedStatusNotice />
      <PendingReports {...subject} />
      {rankedReports.slice(0, visibleCount).map((report) => (
        <ReportCard key={report.id} report={report} showsLocation={isLine} />
      ))}
      {nextPageSize > 0 && (
        <Button
          variant="text"
          label={t('station.moreReports', { count: nextPageSize })}
          onPress={() => setVisibleCount(visibleCount + REPORT_PAGE_SIZE)}
        />
      )}
      {reports.length === 0 && isLoading && <SkeletonList rowCount={1} />}
      {reports.length === 0 && !isLoading && hasData && !hasPendingReports && (
        <Card isList>
          <ListRow
            icon="radio-outline"
            tone="accent"
            title={t('common.noReports')}
            subtitle={t('map.noReportsMessage')}
          />
        </Card>
      )}
    </Section>
  );
}
