import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { AppPressable } from '../components/AppPressable';
import { AppText } from '../components/AppText';
import { useBottomBarRegistration } from '../components/bottomBarHeights';
import { Icon } from '../components/Icon';
import { useTranslation } from '../i18n/useTranslation';
import { useSavedAlertCount } from '../screens/saved/useSavedAlertCount';
import { TripBar } from '../screens/trip/TripBar';
import { MIN_TARGET_SIZE, createStyles, type IconName } from '../theme';
import type { TabParamList } from './routeParams';
import { useIsInTransition } from './useIsInTransition';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, { selected: IconName; unselected: IconName }> = {
  Map: { selected: 'map', unselected: 'map-outline' },
  Trip: { selected: 'navigate', unselected: 'navigate-outline' },
  Saved: { selected: 'bookmark', unselected: 'bookmark-outline' },
  Badges: { selected: 'ribbon', unselected: 'ribbon-outline' },
  Settings: { selected: 'settings', unselected: 'settings-outline' },
};

// React Native maps the role `tab` to no VoiceOver trait, so iOS would not announce a control.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const savedAlertCount = useSavedAlertCount();
  const selectedName = state.routeNames[state.index];
  const [height, setHeight] = useState(0);
  useBottomBarRegistration(height);
  // Android delivers touches during a transition, so the second tap of a double tap on the footer
  // button of a closing screen would select the tab beneath it.
  const isInTransition = useIsInTransition();

  function selectTab(routeKey: string, name: string): void {
    const event = navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (name !== selectedName && !event.defaultPrevented) {
      navigation.navigate(name);
    }
  }

  return (
    // The area behind the trip bar continues the map's sheet or the screen's background.
    <View
      pointerEvents={isInTransition ? 'none' : 'auto'}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={selectedName === 'Map' ? styles.belowSheet : styles.belowScreen}
    >
      {selectedName !== 'Trip' && <TripBar />}
      <View role="tablist" style={[styles.tabs, { paddingBottom: Math.max(insets.bottom, 8) }]}>
        {state.routes.map(({ key, name }) => (
          <Tab
            key={key}
            name={name as TabName}
            isSelected={name === selectedName}
            alertCount={name === 'Saved' ? savedAlertCount : 0}
            onPress={() => selectTab(key, name)}
          />
        ))}
      </View>
    </View>
  );
}

interface TabProps {
  name: TabName;
  isSelected: boolean;
  alertCount: number;
  onPress: () => void;
}

function Tab({ name, isSelected, alertCount, onPress }: TabProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? 'accent' : 'textSubtle';

  return (
    <AppPressable
      role={TAB_ROLE}
      testID={`tab-${name}`}
      aria-selected={isSelected}
      aria-label={
        alertCount > 0 ? `${label}, ${t('common.reportCount', { count: alertCount })}` : label
      }
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.pill}>
        {isSelected && <View style={styles.selectedPill} />}
        <Icon
          name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']}
          size={22}
          color={color}
        />
        {alertCount > 0 && (
          <View style={styles.count}>
            <AppText variant="micro" color="onStatus" allowFontScaling={false}>
              {alertCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant="micro"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  belowSheet: { backgroundColor: colors.surface },
  belowScreen: { backgroundColor: colors.background },
  tabs: {
    flexDirection: 'row',
    paddingTop: 8,
    paddingHorizontal: 4,
    backgroundColor: colors.surface,
  },
  // A label that is wider than its share, such as "Einstellungen" at 320 pt, widens its tab.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '17%',
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    gap: 3,
  },
  label: { paddingHorizontal: 3 },
  pill: { width: 54, height: 30, alignItems: 'center', justifyContent: 'center' },
  selectedPill: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.full,
    backgroundColor: colors.accentContainer,
  },
  count: {
    position: 'absolute',
    top: -4,
    left: 30,
    minWidth: 20,
    paddingHorizontal: 4,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.statusError,
  },
}));
