import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton } from '../../components/IconButton';
import type { LocationRequest } from '../../components/search/useLocationRequest';
import { useTranslation } from '../../i18n/useTranslation';

interface LocateButtonProps {
  request: LocationRequest;
  style: StyleProp<ViewStyle>;
}

export function LocateButton({ request, style }: LocateButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="locate"
      label={t('map.locateMe')}
      variant="floating"
      isLoading={request.isPending}
      onPress={request.start}
      style={style}
    />
  );
}
