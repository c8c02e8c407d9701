import type { FollowAlertPreferences } from '@gleisfunk/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useTranslation } from '../../i18n/useTranslation';
import { useTimetable } from '../../store/hooks';
import { useHasLargeText } from '../../theme';

type QuietHours = NonNullable<FollowAlertPreferences['quietHours']>;

const DEFAULT_QUIET_HOURS: QuietHours = { startHour: 22, endHour: 7 };
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

interface QuietHoursCardProps {
  quietHours: QuietHours | null;
  onChange: (quietHours: QuietHours | null) => void;
}

function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

export function QuietHoursCard({ quietHours, onChange }: QuietHoursCardProps): ReactElement {
  const { t } = useTranslation();
  const { cityName } = useTimetable().timetable.metadata;

  return (
    <Card isList>
      <SwitchRow
        icon="moon"
        tone="accent"
        title={t('saved.alertSettings.quietHours')}
        subtitle={t('saved.alertSettings.quietHoursHint', { city: cityName })}
        value={quietHours !== null}
        onValueChange={(isEnabled) => onChange(isEnabled ? DEFAULT_QUIET_HOURS : null)}
      />
      {quietHours !== null && (
        <>
          <HourRow
            title={t('saved.alertSettings.startHour')}
            hour={quietHours.startHour}
            excludedHour={quietHours.endHour}
            onChange={(startHour) => onChange({ ...quietHours, startHour })}
          />
          <HourRow
            title={t('saved.alertSettings.endHour')}
            hour={quietHours.endHour}
            excludedHour={quietHours.startHour}
            onChange={(endHour) => onChange({ ...quietHours, endHour })}
          />
        </>
      )}
    </Card>
  );
}

interface HourRowProps {
  title: string;
  hour: number;
  /** The other end of the range. Equal ends would make it empty. */
  excludedHour: number;
  onChange: (hour: number) => void;
}

function HourRow({ title, hour, excludedHour, onChange }: HourRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const [isPicking, setIsPicking] = useState(false);

  function selectHour(selectedHour: number): void {
    setIsPicking(false);
    onChange(selectedHour);
  }

  return (
    <>
      <ListRow title={title} value={formatHour(hour)} onPress={() => setIsPicking(true)} />
      <Sheet isVisible={isPicking} title={title} onClose={() => setIsPicking(false)}>
        <View role="radiogroup" aria-label={title} style={styles.hours}>
          {HOURS.map((option) => (
            <Chip
              key={option}
              label={formatHour(option)}
              isSelected={option === hour}
              isDisabled={option === excludedHour}
              onPress={() => selectHour(option)}
              style={[styles.hour, hasLargeText && styles.largeHour]}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  hours: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  hour: { flexBasis: '22%', flexGrow: 1, paddingHorizontal: 4 },
  largeHour: { flexBasis: '30%' },
});
