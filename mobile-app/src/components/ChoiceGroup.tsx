import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText, type IconName } from '../theme';
import { Chip } from './Chip';

interface ChoiceGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Makes the chips fill the row. */
  isStretched?: boolean;
}

export function ChoiceGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isStretched = false,
}: ChoiceGroupProps<Value>): ReactElement {
  const stretchedStyle = useHasLargeText() ? styles.stretchedLarge : styles.stretched;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={isStretched && stretchedStyle}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  stretched: { flexGrow: 1, paddingHorizontal: 4 },
  stretchedLarge: { flexGrow: 1 },
});
