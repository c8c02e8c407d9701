import { MAX_NOTICE_LEAD_DAYS, addCalendarDays } from '@gleisfunk/domain';
import { useState, type ReactElement } from 'react';

import { Card } from '../../components/Card';
import { InlineNotice } from '../../components/InlineNotice';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { formatCalendarDate } from '../../i18n/formatCalendarDate';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore } from '../../store/hooks';
import { MonthCalendar } from './MonthCalendar';

interface NoticeDateFieldProps {
  date: string;
  /** The current day in the city. */
  today: string;
  error: string | null;
  onChange: (date: string) => void;
}

export function NoticeDateField({
  date,
  today,
  error,
  onChange,
}: NoticeDateFieldProps): ReactElement {
  const { t, locale } = useTranslation();
  const notices = useAppStore('notices', (state) => state.notices);
  const [isPicking, setIsPicking] = useState(false);

  function selectDate(selectedDate: string): void {
    onChange(selectedDate);
    setIsPicking(false);
  }

  return (
    <Section title={t('admin.editor.date')}>
      <Card isList>
        <ListRow
          icon="calendar"
          tone="accent"
          title={formatCalendarDate(date, locale, 'fullDate')}
          subtitle={t('notices.period')}
          accessibilityHint={t('admin.editor.chooseDate')}
          onPress={() => setIsPicking(true)}
        />
      </Card>
      {error !== null && <InlineNotice variant="error" message={error} />}
      <Sheet
        isVisible={isPicking}
        title={t('admin.editor.chooseDate')}
        onClose={() => setIsPicking(false)}
      >
        <MonthCalendar
          selectedDate={date}
          minDate={today}
          maxDate={addCalendarDays(today, MAX_NOTICE_LEAD_DAYS)}
          markedDates={notices.map((notice) => notice.date)}
          onSelectDate={selectDate}
        />
      </Sheet>
    </Section>
  );
}
