import type { LocatedReport } from '@gleisfunk/domain';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ReportRow } from '../../components/report/ReportRow';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore } from '../../store/hooks';

interface EqualReportOfferProps {
  report: LocatedReport;
  onConfirm: () => void;
}

export function EqualReportOffer({ report, onConfirm }: EqualReportOfferProps): ReactElement {
  const { t } = useTranslation();
  const canConfirm = useAppStore('activity', (state) => state.getAction(report.id) === null);

  return (
    <Card outlineColor="accent">
      <AppText role="heading" variant="headline">
        {t('report.form.equalTitle')}
      </AppText>
      <ReportRow report={report} context="station" />
      <AppText variant="callout" color="textMuted">
        {t(canConfirm ? 'report.form.equalMessage' : 'report.form.equalAnswered')}
      </AppText>
      {canConfirm && (
        <Button
          label={t('report.form.equalConfirm')}
          icon="checkmark"
          variant="secondary"
          haptic="success"
          onPress={onConfirm}
        />
      )}
    </Card>
  );
}
