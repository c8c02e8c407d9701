import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useTranslation } from '../../i18n/useTranslation';

const ACCOUNT_BENEFITS = [
  { name: 'follows', icon: 'bookmark' },
  { name: 'badges', icon: 'ribbon' },
  { name: 'devices', icon: 'phone-portrait' },
] as const;

export function AccountBenefits(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isList>
      {ACCOUNT_BENEFITS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          tone="accent"
          title={t(`account.benefits.${name}.title`)}
          subtitle={t(`account.benefits.${name}.message`)}
        />
      ))}
    </Card>
  );
}
