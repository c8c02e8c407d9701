import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { useTranslation } from '../../i18n/useTranslation';
import { ExternalLinkRow } from './ExternalLinkRow';
import { getContactUrl, readAppInfo } from './readAppInfo';

export function PublisherSection(): ReactElement | null {
  const { t } = useTranslation();
  const { publisher } = readAppInfo();

  if (publisher === undefined) {
    return null;
  }
  return (
    <Section title={t('about.publisher')}>
      <Card isList>
        <ExternalLinkRow
          title={publisher.name}
          subtitle={publisher.contact}
          url={getContactUrl(publisher.contact)}
        />
      </Card>
    </Section>
  );
}
