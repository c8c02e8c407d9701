import { sortPreferredFirst } from '@gleisfunk/timetable';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { Card } from '../../components/Card';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { LineBadge } from '../../components/LineBadge';
import { Section } from '../../components/Section';
import { formatDirectionOptions, formatLineName } from '../../i18n/formatTransit';
import { useTranslation } from '../../i18n/useTranslation';
import { useTimetable } from '../../store/hooks';
import { MIN_TARGET_SIZE, createStyles } from '../../theme';
import { TRAILING_FADE_WIDTH, TrailingFade } from './TrailingFade';
import type { ReportForm } from './useReportForm';

/** Tapping the selected line or direction again clears it. */
export function LineField({ form }: { form: ReportForm }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const index = useTimetable();
  const { lineOptions, values, setValues } = form;
  const { lineId, direction } = values;
  const [initialLineId] = useState(lineId);

  if (lineOptions.length === 0) {
    return null;
  }
  // The preselected line comes first, so that it is visible without scrolling.
  const lines = sortPreferredFirst(lineOptions, (line) => line.id === initialLineId);
  const directionChoices =
    lineId === null
      ? []
      : formatDirectionOptions(
          lineId,
          form.directionOptions,
          index,
          t,
          form.location?.resolvedStationId,
        );

  return (
    <Section title={t('report.form.line')}>
      <Card style={styles.card}>
        <View>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            role="radiogroup"
            aria-label={t('report.form.line')}
            contentContainerStyle={styles.lines}
          >
            {lines.map((line) => (
              <AppPressable
                key={line.id}
                role="radio"
                aria-label={formatLineName(line, t)}
                aria-checked={line.id === lineId}
                onPress={() =>
                  setValues({ lineId: line.id === lineId ? null : line.id, direction: null })
                }
                style={[styles.line, line.id === lineId && styles.selectedLine]}
              >
                <LineBadge line={line} size="large" />
              </AppPressable>
            ))}
          </ScrollView>
          <TrailingFade />
        </View>
        {directionChoices.length > 0 && (
          <View style={styles.inset}>
            <ChoiceGroup
              label={t('report.form.direction')}
              options={directionChoices}
              value={direction}
              onChange={(value) => setValues({ direction: value === direction ? null : value })}
            />
          </View>
        )}
      </Card>
    </Section>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  card: { paddingHorizontal: 0, paddingVertical: 12, gap: 8, overflow: 'hidden' },
  inset: { paddingHorizontal: 12 },
  lines: { paddingLeft: 12, paddingRight: TRAILING_FADE_WIDTH },
  line: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.tile,
  },
  selectedLine: { borderColor: colors.text },
}));
