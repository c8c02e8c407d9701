import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore } from '../../store/hooks';
import { formatEventCounts } from './formatUsage';

export function PendingCountsSection(): ReactElement {
  const { t } = useTranslation();
  const pendingCounts = useAppStore('usage', (state) => state.pendingCounts);
  const rows = formatEventCounts(pendingCounts, t);

  return (
    <Section title={t('usage.pending.title')}>
      {rows.length === 0 ? (
        <Card>
          <AppText color="textMuted">{t('usage.pending.empty')}</AppText>
        </Card>
      ) : (
        <Card isList>
          {rows.map(({ name, title, details, count }) => (
            <ListRow
              key={name}
              testID={`pending-${name}`}
              title={title}
              subtitle={details === '' ? undefined : details}
              trailing={<AppText variant="headline">{count}</AppText>}
            />
          ))}
        </Card>
      )}
    </Section>
  );
}
