import { navigationRef } from './navigationRef';

/** Closes the screens above the tabs and selects the Trip tab. */
export function openTripTab(): void {
  navigationRef.navigate('Tabs', { screen: 'Trip' }, { pop: true });
}
