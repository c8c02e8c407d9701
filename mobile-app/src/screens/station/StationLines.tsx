import type { Line } from '@gleisfunk/timetable';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { Card } from '../../components/Card';
import { LineBadge } from '../../components/LineBadge';
import { Section } from '../../components/Section';
import { formatLineName } from '../../i18n/formatTransit';
import { useTranslation } from '../../i18n/useTranslation';
import { MIN_TARGET_SIZE } from '../../theme';

interface StationLinesProps {
  lines: readonly Line[];
  onSelectLine(line: Line): void;
}

export function StationLines({ lines, onSelectLine }: StationLinesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('station.lines')}>
      <Card style={styles.card}>
        {lines.map((line) => (
          <AppPressable
            key={line.id}
            testID={`station-line-${line.id}`}
            aria-label={formatLineName(line, t)}
            onPress={() => onSelectLine(line)}
            style={styles.line}
          >
            <LineBadge line={line} size="large" />
          </AppPressable>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 10 },
  line: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 5, justifyContent: 'center' },
});
