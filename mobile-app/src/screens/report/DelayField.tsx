import { useState, type ReactElement } from 'react';

import { ChoiceGroup } from '../../components/ChoiceGroup';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { useTranslation } from '../../i18n/useTranslation';
import type { ReportForm } from './useReportForm';

const PRESET_MINUTES = ['3', '5', '10', '15', '30'];
const CUSTOM_CHOICE = 'custom';

/** Tapping the selected choice again clears the delay. */
export function DelayField({ form }: { form: ReportForm }): ReactElement {
  const { t } = useTranslation();
  const { delayText } = form.values;
  const [isCustom, setIsCustom] = useState(delayText !== '' && !PRESET_MINUTES.includes(delayText));
  const choice = isCustom ? CUSTOM_CHOICE : delayText;

  function selectChoice(nextChoice: string): void {
    const isPreset = nextChoice !== CUSTOM_CHOICE;
    const isDeselected = nextChoice === choice;
    setIsCustom(!isPreset && !isDeselected);
    form.setValues({ delayText: isPreset && !isDeselected ? nextChoice : '' });
  }

  return (
    <Section title={t('report.form.delay')}>
      <ChoiceGroup
        label={t('report.form.delay')}
        options={[
          ...PRESET_MINUTES.map((minutes) => ({ value: minutes, label: minutes })),
          { value: CUSTOM_CHOICE, label: t('report.form.otherDelay') },
        ]}
        value={choice}
        onChange={selectChoice}
      />
      {isCustom && (
        <TextField
          label={t('report.form.delayField')}
          isLabelHidden
          placeholder={t('report.form.delayField')}
          autoFocus={delayText === ''}
          inputMode="numeric"
          value={delayText}
          onChangeText={(text) => form.setValues({ delayText: text })}
          error={form.errors.delay}
        />
      )}
    </Section>
  );
}
