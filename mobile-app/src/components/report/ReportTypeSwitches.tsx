import { REPORT_TYPES, type ReportType } from '@gleisfunk/domain';
import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { REPORT_TYPE_ICONS } from '../../theme';
import { SwitchRow } from '../SwitchRow';

interface ReportTypeSwitchesProps {
  isTypeEnabled: (type: ReportType) => boolean;
  onChange: (type: ReportType, isEnabled: boolean) => void;
}

/** One row per report type, for a list card. */
export function ReportTypeSwitches({
  isTypeEnabled,
  onChange,
}: ReportTypeSwitchesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {REPORT_TYPES.map((type) => (
        <SwitchRow
          key={type}
          icon={REPORT_TYPE_ICONS[type]}
          tone={type}
          title={t(`transit.reportTypes.${type}`)}
          value={isTypeEnabled(type)}
          onValueChange={(isEnabled) => onChange(type, isEnabled)}
        />
      ))}
    </>
  );
}
