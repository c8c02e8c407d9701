import { App } from '@gleisfunk/mobile-app/src/App';
import { navigationRef } from '@gleisfunk/mobile-app/src/navigation/navigationRef';
import type { MapSurface } from '@gleisfunk/mobile-app/src/ports';
import { cleanupAsync, render, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { addCleanup } from './cleanup';
import type { TestProject } from './projects';
import { createRider, type Rider, type RiderOptions } from './rider';
import { TestMapSurface } from './TestMapSurface';

/** Renders the real app for `rider` in place of any earlier one, and waits for its first screen. */
export async function renderApp(rider: Rider, surface: MapSurface = TestMapSurface): Promise<void> {
  // Server responses update the stores at any time, so `act` cannot enclose every update.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await cleanupAsync();
  render(<App stores={Promise.resolve(rider.stores)} MapSurface={surface} />);
  addCleanup(cleanupAsync);
  await waitFor(() => {
    if (!navigationRef.isReady()) {
      throw new Error('The navigation container is not ready');
    }
  });
}

/** Creates a rider on the platform of the Jest preset, and renders the app. */
export async function launchApp(project: TestProject, options?: RiderOptions): Promise<Rider> {
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  const rider = await createRider(project, { platform, ...options });
  await renderApp(rider);
  return rider;
}
