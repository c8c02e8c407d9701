import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { LineBadge } from '../../components/LineBadge';
import { Section } from '../../components/Section';
import { formatDirectionName, formatLineName } from '../../i18n/formatTransit';
import { useTranslation } from '../../i18n/useTranslation';
import { useTimetable } from '../../store/hooks';
import { MIN_TARGET_SIZE, createStyles } from '../../theme';
import type { ReportForm } from './useReportForm';

const COLLAPSED_LINE_COUNT = 8;

/** Tapping the selected line or direction again clears it. */
export function LineField({ form }: { form: ReportForm }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const index = useTimetable();
  const [isExpanded, setIsExpanded] = useState(false);
  const { lineOptions, values, setValues } = form;
  const { lineId, direction } = values;

  if (lineOptions.length === 0) {
    return null;
  }
  const visibleLines = lineOptions.filter(
    (line, lineIndex) => isExpanded || lineIndex < COLLAPSED_LINE_COUNT || line.id === lineId,
  );
  const directionChoices = form.directionOptions.flatMap((value) => {
    const label = lineId === null ? undefined : index.getDirectionLabel(lineId, value);
    return label === undefined ? [] : { value, label: formatDirectionName(label, t) };
  });

  return (
    <Section title={t('report.form.line')}>
      <Card style={styles.card}>
        <View role="radiogroup" aria-label={t('report.form.line')} style={styles.lines}>
          {visibleLines.map((line) => (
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
          {visibleLines.length < lineOptions.length && (
            <Chip
              role="button"
              label={`+${lineOptions.length - visibleLines.length}`}
              aria-label={t('report.form.moreLines', { count: lineOptions.length })}
              isSelected={false}
              onPress={() => setIsExpanded(true)}
              style={styles.moreLines}
            />
          )}
        </View>
        {directionChoices.length > 0 && (
          <ChoiceGroup
            label={t('report.form.direction')}
            options={directionChoices}
            value={direction}
            onChange={(value) => setValues({ direction: value === direction ? null : value })}
          />
        )}
      </Card>
    </Section>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  card: { padding: 12, gap: 8 },
  lines: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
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
  moreLines: { marginLeft: 4 },
}));
