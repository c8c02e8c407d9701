import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Tag } from '../../components/Tag';
import { formatCalendarDate } from '../../i18n/formatCalendarDate';
import { useTranslation } from '../../i18n/useTranslation';
import { useTimetable } from '../../store/hooks';
import { ExternalLinkRow } from './ExternalLinkRow';

export function AttributionSection(): ReactElement {
  const { t, locale } = useTranslation();
  const { attribution, dataDate } = useTimetable().timetable.metadata;

  return (
    <Section
      title={t('about.timetable.title')}
      footnote={attribution.isModified ? t('about.timetable.modification') : undefined}
    >
      <Card isList>
        <ExternalLinkRow
          title={attribution.publisher}
          subtitle={t('about.timetable.source')}
          url={attribution.publisherUrl}
        />
        {attribution.license !== null && (
          <ExternalLinkRow
            title={attribution.license}
            subtitle={t('about.timetable.license')}
            url={attribution.licenseUrl}
          />
        )}
        <ListRow
          title={formatCalendarDate(dataDate, locale, 'date')}
          subtitle={t('about.timetable.dataDate')}
          trailing={attribution.isModified && <Tag label={t('about.timetable.modified')} />}
        />
      </Card>
    </Section>
  );
}
