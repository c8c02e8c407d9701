import { NavigationContainer } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { AlertBannerHost } from '../components/alerts/AlertBannerHost';
import { ToastHost } from '../components/ToastHost';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { UsageConsentPrompt } from '../screens/usage/UsageConsentPrompt';
import { useScreenViewTracking } from '../screens/usage/useScreenViewTracking';
import { useAppStore } from '../store/hooks';
import { useNavigationTheme } from '../theme/useNavigationTheme';
import { navigationRef } from './navigationRef';
import { accountRoutes } from './routes/accountRoutes';
import { adminRoutes } from './routes/adminRoutes';
import { mapRoutes } from './routes/mapRoutes';
import { reportRoutes } from './routes/reportRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { tripRoutes } from './routes/tripRoutes';
import { dashboardRoutes, usageRoutes } from './routes/usageRoutes';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

export function StackNavigator(): ReactElement {
  const hasCompletedOnboarding = useAppStore('settings', (state) => state.hasCompletedOnboarding);
  const isModerator = useAppStore('session', (state) => state.isModerator);
  const navigationTheme = useNavigationTheme();
  const trackScreenView = useScreenViewTracking();
  const [isReady, setIsReady] = useState(false);

  function handleReady(): void {
    setIsReady(true);
    trackScreenView();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={handleReady}
      onStateChange={trackScreenView}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasCompletedOnboarding ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {mapRoutes}
            {reportRoutes}
            {tripRoutes}
            {accountRoutes}
            {settingsRoutes}
            {isModerator && adminRoutes}
            {isModerator && dashboardRoutes}
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Group navigationKey={hasCompletedOnboarding ? 'main' : 'onboarding'}>
          {usageRoutes}
        </Stack.Group>
      </Stack.Navigator>
      {isReady && hasCompletedOnboarding && (
        <>
          <AlertBannerHost />
          <UsageConsentPrompt />
        </>
      )}
      <ToastHost />
    </NavigationContainer>
  );
}
