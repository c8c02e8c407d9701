import type { navigationRef } from '@gleisfunk/mobile-app/src/navigation/navigationRef';
import type { Stores } from '@gleisfunk/mobile-app/src/store/createStores';

import type { PreviewDevice } from './createPreviewDevice';

/** What the page exposes as `window.preview` to screenshot scenes, tests and the console. */
export interface PreviewHandle extends PreviewDevice {
  navigationRef: typeof navigationRef;
  stores: Stores;
  /** 2 simulates a system text size of 200%. */
  setFontScale(fontScale: number): void;
}

declare global {
  interface Window {
    preview?: PreviewHandle;
  }
}
