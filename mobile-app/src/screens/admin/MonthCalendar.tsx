import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { formatCalendarDate } from '../../i18n/formatCalendarDate';
import { useTranslation } from '../../i18n/useTranslation';
import { MIN_TARGET_SIZE, createStyles } from '../../theme';
import { getMonthStart, getMonthWeeks } from './getMonthWeeks';

/** All dates are `YYYY-MM-DD`. */
interface MonthCalendarProps {
  selectedDate: string;
  minDate: string;
  maxDate: string;
  /** Days that already have a notice. */
  markedDates: readonly string[];
  onSelectDate: (date: string) => void;
}

/** Unlike the platform's pickers, it selects a day without a time zone and can mark days. */
export function MonthCalendar({
  selectedDate,
  minDate,
  maxDate,
  markedDates,
  onSelectDate,
}: MonthCalendarProps): ReactElement {
  const styles = useStyles();
  const { t, locale } = useTranslation();
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDate));
  const weeks = getMonthWeeks(monthStart);

  function renderDay(date: string): ReactElement {
    if (getMonthStart(date) !== monthStart) {
      return <View key={date} style={styles.cell} />;
    }
    const isSelected = date === selectedDate;
    const isDisabled = date < minDate || date > maxDate;
    const isMarked = markedDates.includes(date);
    return (
      <AppPressable
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={formatCalendarDate(date, locale, 'fullDate')}
        accessibilityHint={isMarked ? t('admin.editor.dayWithNotice') : undefined}
        disabled={isDisabled}
        onPress={() => onSelectDate(date)}
        style={[styles.cell, isSelected && styles.selectedDay, isDisabled && styles.disabledDay]}
      >
        <AppText
          variant="bodyStrong"
          color={isSelected ? 'onInverse' : 'text'}
          maxFontSizeMultiplier={1.3}
        >
          {formatCalendarDate(date, locale, 'day')}
        </AppText>
        {isMarked && <View style={styles.marker} />}
      </AppPressable>
    );
  }

  return (
    <Card style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          variant="plain"
          label={t('admin.editor.previousMonth')}
          isDisabled={monthStart <= minDate}
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <AppText role="heading" variant="headline" isCentered style={styles.column}>
          {formatCalendarDate(monthStart, locale, 'monthAndYear')}
        </AppText>
        <IconButton
          icon="chevron-forward"
          variant="plain"
          label={t('admin.editor.nextMonth')}
          isDisabled={getMonthStart(monthStart, 1) > maxDate}
          onPress={() => setMonthStart(getMonthStart(monthStart, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weeks[0]?.map((date) => (
          <AppText
            key={date}
            variant="micro"
            color="textSubtle"
            isCentered
            maxFontSizeMultiplier={1.3}
            style={styles.column}
          >
            {formatCalendarDate(date, locale, 'shortWeekday')}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.row}>
          {week.map(renderDay)}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  calendar: { padding: 8, gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  cell: { flex: 1, minHeight: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  selectedDay: { borderRadius: radii.tile, backgroundColor: colors.inverse },
  disabledDay: { opacity: 0.3 },
  marker: {
    position: 'absolute',
    bottom: 5,
    width: 16,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.highlight,
  },
}));
