import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import { MIN_TARGET_SIZE } from '../../theme';
import { createOpenSettingsAction } from '../createOpenSettingsAction';
import { IconButton } from '../IconButton';
import { InlineNotice } from '../InlineNotice';
import { useAnnouncement } from '../useAnnouncement';
import type { LocationRequest } from './useLocationRequest';

interface LocationFailureNoticeProps {
  request: LocationRequest;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing unless `request` has failed. */
export function LocationFailureNotice({
  request: { failure, dismissFailure },
  style,
}: LocationFailureNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const cause = failure === 'blocked' ? 'denied' : failure;
  useAnnouncement(cause && t(`search.location.${cause}.message`));
  if (cause === null) {
    return null;
  }

  return (
    <View>
      <InlineNotice
        icon="location"
        title={t(`search.location.${cause}.title`)}
        message={t(`search.location.${cause}.message`)}
        action={failure === 'blocked' ? createOpenSettingsAction(t) : undefined}
        style={[styles.notice, style]}
      />
      <IconButton
        icon="close"
        label={t('common.dismiss')}
        variant="plain"
        color="textMuted"
        onPress={dismissFailure}
        style={styles.closeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingRight: MIN_TARGET_SIZE - 4 },
  closeButton: { position: 'absolute', top: 0, right: 0 },
});
