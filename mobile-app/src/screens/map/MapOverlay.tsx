import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { InlineNotice } from '../../components/InlineNotice';
import { LocationFailureNotice } from '../../components/search/LocationFailureNotice';
import type { LocationRequest } from '../../components/search/useLocationRequest';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore, useStores } from '../../store/hooks';
import { createStyles, SCREEN_MARGIN } from '../../theme';
import { ActiveNoticeBanner } from '../notices/ActiveNoticeBanner';
import { LocateButton } from './LocateButton';

const CONTROL_HEIGHT = 52;
const CONTROL_MARGIN = 8;
/** The height of the search field's row, and of the buttons' row. */
export const OVERLAY_ROW_HEIGHT = CONTROL_HEIGHT + 2 * CONTROL_MARGIN;

interface MapOverlayProps {
  locationRequest: LocationRequest;
  bottomInset: number;
}

/** The controls and messages that float above the map. */
export function MapOverlay({ locationRequest, bottomInset }: MapOverlayProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { retrySignIn } = useStores().session.getState();
  const isSignInRefused = useAppStore('session', (state) => state.signInFailure === 'refused');
  const hasLocationFailure = locationRequest.failure !== null;

  return (
    <View style={[styles.overlay, { top: insets.top, bottom: bottomInset }]}>
      <View style={styles.messages}>
        <AppPressable
          aria-label={t('search.label')}
          onPress={() => navigation.navigate('Search')}
          style={styles.searchButton}
        >
          <Icon name="search" color="textMuted" />
          <AppText color="textMuted" maxFontSizeMultiplier={1.5} style={styles.searchText}>
            {t('search.label')}
          </AppText>
        </AppPressable>
        {/* One kind of message at a time, so that a small screen still shows some of the map. */}
        <LocationFailureNotice request={locationRequest} style={styles.floating} />
        {!hasLocationFailure && isSignInRefused && (
          <InlineNotice
            variant="error"
            title={t('map.signInRefused.title')}
            message={t('map.signInRefused.message')}
            action={{ label: t('common.retry'), onPress: retrySignIn }}
            style={styles.floating}
          />
        )}
        {!hasLocationFailure && !isSignInRefused && <ActiveNoticeBanner />}
      </View>
      <View style={styles.buttons}>
        <LocateButton request={locationRequest} style={styles.locateButton} />
        <Button
          icon="add"
          label={t('map.report')}
          isFloating
          onPress={() => navigation.navigate('PickReportLocation', { mode: 'start' })}
          style={styles.reportButton}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  overlay: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    paddingTop: CONTROL_MARGIN,
    pointerEvents: 'box-none',
  },
  messages: { gap: CONTROL_MARGIN, pointerEvents: 'box-none' },
  searchButton: {
    height: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 18,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  searchText: { fontSize: 16 },
  floating: { boxShadow: shadows.floating },
  buttons: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 12,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  locateButton: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT },
  reportButton: { minHeight: CONTROL_HEIGHT },
}));
