import { RELIABLE_CONFIRM_COUNT } from '@gleisfunk/domain';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useTranslation } from '../../i18n/useTranslation';

const POINT_RULES = [
  { name: 'report', icon: 'megaphone', tone: 'accent' },
  { name: 'confirm', icon: 'checkmark-done', tone: 'success' },
  { name: 'point', icon: 'star', tone: 'highlight' },
] as const;

export function PointRules(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('badges.rules.title')}>
      <Card isList>
        {POINT_RULES.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`badges.rules.${name}.title`, { confirmCount: RELIABLE_CONFIRM_COUNT })}
            subtitle={t(`badges.rules.${name}.message`)}
          />
        ))}
      </Card>
    </Section>
  );
}
