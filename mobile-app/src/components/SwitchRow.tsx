import type { ReactElement } from 'react';

import type { IconName, Tone } from '../theme';
import { ListRow } from './ListRow';
import { Toggle } from './Toggle';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is one switch: a single touch target and a single screen reader stop. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onValueChange(!value)}
      trailing={<Toggle isOn={value} />}
    />
  );
}
