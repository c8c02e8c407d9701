import {
  MAX_NOTICE_TEXT_LENGTH,
  REQUIRED_NOTICE_LOCALE,
  type EventNoticeDraft,
  type Locale,
  type NoticeErrors,
  type NoticeText,
} from '@gleisfunk/domain';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { LANGUAGE_OPTIONS } from '../../i18n/languageNames';
import { useTranslation } from '../../i18n/useTranslation';

interface NoticeTextFieldsProps {
  texts: EventNoticeDraft['texts'];
  errors: NoticeErrors;
  editedLocale: Locale;
  onSelectLocale: (locale: Locale) => void;
  onChange: (texts: EventNoticeDraft['texts']) => void;
}

export function NoticeTextFields({
  texts,
  errors,
  editedLocale,
  onSelectLocale,
  onChange,
}: NoticeTextFieldsProps): ReactElement {
  const { t } = useTranslation();
  const text = texts[editedLocale];
  const isRequired = editedLocale === REQUIRED_NOTICE_LOCALE;

  function renderField(field: keyof NoticeText): ReactElement {
    const error = errors[`${editedLocale}.${field}`];
    const maxCount = MAX_NOTICE_TEXT_LENGTH[field];
    return (
      <TextField
        label={t(`admin.editor.fields.${field}`)}
        value={text[field]}
        maxCount={maxCount}
        multiline={field === 'body'}
        error={error && t(`admin.editor.errors.${error}`, { maxCount })}
        onChangeText={(value) =>
          onChange({ ...texts, [editedLocale]: { ...text, [field]: value } })
        }
      />
    );
  }

  return (
    <Section
      title={t('admin.editor.text')}
      footnote={t(isRequired ? 'admin.editor.requiredLanguage' : 'admin.editor.optionalLanguage')}
    >
      <ChoiceGroup
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={editedLocale}
        onChange={onSelectLocale}
        isStretched
      />
      <Card key={editedLocale}>
        {renderField('title')}
        {renderField('body')}
      </Card>
    </Section>
  );
}
