import type { ReactElement } from 'react';

import { IconButton } from '../../../components/IconButton';

export function EditButton(props: { label: string; onPress: () => void }): ReactElement {
  return <IconButton {...props} icon="pencil" variant="plain" color="accent" />;
}
