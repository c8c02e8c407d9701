import { MAX_COMMENT_LENGTH } from '@gleisfunk/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { DiscardGuard } from '../../components/DiscardGuard';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/routeParams';
import { useStores } from '../../store/hooks';
import { DelayField } from './DelayField';
import { LineField } from './LineField';
import { LocationField } from './LocationField';
import { ReportFormFooter } from './ReportFormFooter';
import { ReportTypePicker } from './ReportTypePicker';
import { useReportForm } from './useReportForm';

/** Ends on a screen that lists the report: the one that opened the form, or else its station. */
export function NewReportScreen({ navigation, route }: ScreenProps<'NewReport'>): ReactElement {
  const { t } = useTranslation();
  const { usage } = useStores();
  const form = useReportForm(route.params);
  const [isFinished, setIsFinished] = useState(false);
  const { values } = form;
  const { source } = route.params;
  const isFocused = useIsFocused();
  const stationId = form.location?.resolvedStationId ?? null;
  const [initialStationId] = useState(stationId);
  const isListedAtSource = {
    map: false,
    station: stationId === initialStationId,
    line: values.lineId === route.params.lineId,
    trip: true,
  }[source];
  const nextStationId = isListedAtSource ? null : stationId;

  useEffect(() => usage.getState().track({ name: 'reportStarted', source }), [usage, source]);

  // Closing in an effect lets the discard guard see `isFinished` first. Without the focus, it
  // would close the screen above the form instead.
  useEffect(() => {
    if (!isFinished || !isFocused) {
      return;
    }
    if (nextStationId === null) {
      navigation.goBack();
    } else {
      navigation.replace('Station', { stationId: nextStationId });
    }
  }, [isFinished, isFocused, navigation, nextStationId]);

  return (
    <Screen
      isModal
      title={t('report.form.title')}
      footer={<ReportFormFooter form={form} onFinished={() => setIsFinished(true)} />}
    >
      <ReportTypePicker value={values.type} onChange={(type) => form.setValues({ type })} />
      <LocationField location={form.location} />
      <LineField form={form} />
      {values.type === 'delay' && <DelayField form={form} />}
      <TextField
        label={t('report.form.comment')}
        isLabelHidden
        placeholder={t('report.form.comment')}
        multiline
        maxCount={MAX_COMMENT_LENGTH}
        value={values.commentText}
        onChangeText={(commentText) => form.setValues({ commentText })}
        error={form.errors.comment}
      />
      <DiscardGuard
        hasUnsavedInput={!isFinished && values.commentText.trim() !== ''}
        title={t('report.form.discardTitle')}
        message={t('report.form.discardMessage')}
      />
    </Screen>
  );
}
