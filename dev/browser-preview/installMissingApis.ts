import { Appearance, BackHandler } from 'react-native';

/** Supplies the React Native APIs that the app uses and react-native-web lacks. */
export function installMissingApis(): void {
  // A browser has no native views to restyle, and no hardware back button.
  Appearance.setColorScheme = () => undefined;
  BackHandler.addEventListener = () => ({ remove: () => undefined });
}
