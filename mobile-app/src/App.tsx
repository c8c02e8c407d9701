// Hermes has no `crypto.getRandomValues`, which `uuid` requires.
import 'react-native-get-random-values';

import { reloadAppAsync } from 'expo';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { RecoveryScreen } from './components/RecoveryScreen';
import { MapSurfaceContext } from './MapSurfaceContext';
import { StackNavigator } from './navigation/StackNavigator';
import type { MapSurface } from './ports';
import { runInBackground } from './services/logError';
import type { Stores } from './store/createStores';
import { StoresContext, useAppStore } from './store/hooks';
import { APP_FONTS } from './theme/fonts';
import { AppThemeProvider } from './theme/AppThemeProvider';

interface AppProps {
  stores: Promise<Stores>;
  MapSurface: MapSurface;
}

export function App({ stores: pendingStores, MapSurface }: AppProps): ReactElement {
  // Held above the error boundary, so that the recovery screen can read the rider's settings.
  const [stores, setStores] = useState<Stores | null>(null);

  /** A rejected `pendingStores` stays rejected, so only a reload can repeat the start-up. */
  function retryRendering(resetErrorBoundary: () => void): void {
    const retry = pendingStores.then(
      () => resetErrorBoundary(),
      () => reloadAppAsync(),
    );
    runInBackground('Retrying after an error', retry);
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ErrorBoundary
            onError={hideSplashScreen}
            fallbackRender={({ resetErrorBoundary }) => (
              <RecoveryScreen
                settings={stores?.settings}
                onRetry={() => retryRendering(resetErrorBoundary)}
              />
            )}
          >
            <MapSurfaceContext value={MapSurface}>
              <AppLoader pendingStores={pendingStores} stores={stores} onLoad={setStores} />
            </MapSurfaceContext>
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

interface AppLoaderProps {
  pendingStores: Promise<Stores>;
  stores: Stores | null;
  onLoad(stores: Stores): void;
}

/** Keeps the splash screen until the stores and fonts are loaded. */
function AppLoader({ pendingStores, stores, onLoad }: AppLoaderProps): ReactElement | null {
  const { showBoundary } = useErrorBoundary();
  const [areFontsLoaded, fontError] = useFonts(APP_FONTS);
  const isLoaded = stores !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    pendingStores.then(onLoad, showBoundary);
  }, [onLoad, pendingStores, showBoundary]);

  useEffect(() => {
    if (isLoaded) {
      hideSplashScreen();
    }
  }, [isLoaded]);

  return isLoaded ? (
    <StoresContext value={stores}>
      <ThemedNavigator />
    </StoresContext>
  ) : null;
}

function ThemedNavigator(): ReactElement {
  const appearance = useAppStore('settings', (state) => state.appearance);
  return (
    <AppThemeProvider appearance={appearance}>
      <StackNavigator />
    </AppThemeProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
