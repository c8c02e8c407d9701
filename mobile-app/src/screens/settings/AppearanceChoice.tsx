import type { ReactElement } from 'react';

import { ChoiceGroup } from '../../components/ChoiceGroup';
import { useTranslation } from '../../i18n/useTranslation';
import { APPEARANCES, type Appearance } from '../../store/core/createSettingsStore';
import { useAppStore } from '../../store/hooks';
import type { IconName } from '../../theme';

const APPEARANCE_ICONS: Record<Appearance, IconName> = {
  system: 'contrast',
  light: 'sunny',
  dark: 'moon',
};

export function AppearanceChoice(): ReactElement {
  const { t } = useTranslation();
  const appearance = useAppStore('settings', (state) => state.appearance);
  const setAppearance = useAppStore('settings', (state) => state.setAppearance);
  return (
    <ChoiceGroup
      label={t('settings.appearance')}
      options={APPEARANCES.map((value) => ({
        value,
        label: t(`settings.appearances.${value}`),
        icon: APPEARANCE_ICONS[value],
      }))}
      value={appearance}
      onChange={setAppearance}
      isStretched
    />
  );
}
