import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface SectionProps {
  title: string;
  trailing?: ReactNode;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, trailing, footnote, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="label" color="textMuted" style={styles.title}>
          {title}
        </AppText>
        {trailing}
      </View>
      {children}
      {footnote !== undefined && (
        <AppText variant="caption" color="textMuted" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, marginTop: 4 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 4 },
  title: { flex: 1 },
  footnote: { paddingHorizontal: 4 },
});
