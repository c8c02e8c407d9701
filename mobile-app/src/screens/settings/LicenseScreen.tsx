import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routeParams';
import licenses from './licenses.json';

export function LicenseScreen({ route }: ScreenProps<'License'>): ReactElement {
  const { packageName } = route.params;
  const entry = licenses.packages.find(({ name }) => name === packageName);
  if (entry === undefined) {
    throw new RangeError(`packageName ${packageName} is not in licenses.json`);
  }
  const paragraphs = entry.paragraphIndexes.map((index) => licenses.paragraphs[index]);

  return (
    <Screen title={entry.license}>
      <AppText role="heading" variant="title">
        {entry.name}
      </AppText>
      <Card>
        <AppText selectable variant="callout" color="textMuted">
          {paragraphs.join('\n\n')}
        </AppText>
      </Card>
    </Screen>
  );
}
