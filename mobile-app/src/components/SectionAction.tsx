import type { ReactElement } from 'react';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

/** A text button for `trailing` of a `Section`. Its touch area extends beyond the header. */
export function SectionAction({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <AppPressable hitSlop={16} onPress={onPress}>
      <AppText variant="label" color="accent">
        {label}
      </AppText>
    </AppPressable>
  );
}
