import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useTranslation } from '../../i18n/useTranslation';
import { ExternalLinkRow } from './ExternalLinkRow';
import { getContactUrl, readAppInfo } from './readAppInfo';

export function PublisherSection(): ReactElement | null {
  const { t } = useTranslation();
  const { name, contact } = readAppInfo().publisher;

  if (!name && !contact) {
    return null;
  }
  return (
    <Section title={t('about.publisher')}>
      <Card isList>
        {name ? <ListRow title={name} /> : null}
        {contact ? (
          <ExternalLinkRow
            title={contact}
            subtitle={t('about.contact')}
            url={getContactUrl(contact)}
          />
        ) : null}
      </Card>
    </Section>
  );
}
