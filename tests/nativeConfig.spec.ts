import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.join(__dirname, '../mobile-app');

function runExpoTool(scriptPath, commandArguments, variables = {}) {
  const output = execFileSync(
    process.execPath,
    [require.resolve(scriptPath), ...commandArguments],
    {
      cwd: APP_DIRECTORY,
      encoding: 'utf8',
      stdio: 'pipe',
      maxBuffer: 16 * 1024 * 1024,
      env: {
        ...process.env,
        APP_BUILD_NUMBER: '42',
        APP_BUNDLE_IDENTIFIER: 'org.example.gleisfunk',
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        GOOGLE_MAPS_API_KEY: 'test-maps-key',
        ...variables,
      },
    },
  );
  return JSON.parse(output);
}

function readPackageFile(packageName, filePath) {
  const packageDirectory = path.dirname(require.resolve(`${packageName}/package.json`));
  return readFileSync(path.join(packageDirectory, filePath), 'utf8');
}

let config;

beforeAll(() => {
  config = runExpoTool('expo/bin/cli', ['config', '--type', 'introspect', '--json']);
});

describe('APP_BUILD_NUMBER', () => {
  it('sets the iOS build number and the Android version code', () => {
    expect(config._internal.modResults.ios.infoPlist.CFBundleVersion).toBe('42');
    expect(config.android.versionCode).toBe(42);
  });

  it('is refused unless it is a positive integer', () => {
    expect(() => runExpoTool('expo/bin/cli', ['config'], { APP_BUILD_NUMBER: '1.2' })).toThrow(
      'APP_BUILD_NUMBER "1.2" is not an integer',
    );
  });
});

describe('Info.plist', () => {
  function getInfoPlist() {
    return config._internal.modResults.ios.infoPlist;
  }

  it('has the location background mode and no other', () => {
    expect(getInfoPlist().UIBackgroundModes).toEqual(['location']);
  });

  it('asks for location when in use, never always', () => {
    const keys = Object.keys(getInfoPlist()).filter((key) => key.startsWith('NSLocation'));
    expect(keys).toEqual(['NSLocationWhenInUseUsageDescription']);
  });

  it('has the motion usage description that App Store Connect requires of expo-location', () => {
    expect(getInfoPlist().NSMotionUsageDescription).toMatch(/does not read your motion/);
  });

  it('adopts the scene life cycle that the iOS 27 SDK requires', () => {
    const { UISceneConfigurations } = getInfoPlist().UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
  });

  it('explains the location permission in four languages', () => {
    const texts = ['de', 'en', 'es', 'tr'].map(
      (locale) => config.locales[locale].ios.NSLocationWhenInUseUsageDescription,
    );
    expect(new Set(texts).size).toBe(4);
  });

  it('allows no unencrypted connection to the internet', () => {
    expect(getInfoPlist().NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});

describe('the iOS entitlements', () => {
  it('are empty, because all notifications are local', () => {
    expect(config._internal.modResults.ios.entitlements).toEqual({});
  });
});

describe('the Android manifest', () => {
  function getManifest() {
    return config._internal.modResults.android.manifest.manifest;
  }

  function getPermissions({ isRemoved }) {
    return getManifest()
      ['uses-permission'].filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  it('declares only the permissions that the app uses', () => {
    expect(getPermissions({ isRemoved: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  it('blocks background location', () => {
    expect(getPermissions({ isRemoved: true })).toContain('ACCESS_BACKGROUND_LOCATION');
  });

  it('blocks push messages', () => {
    expect(getPermissions({ isRemoved: true })).toContain(
      'com.google.android.c2dm.permission.RECEIVE',
    );
  });

  it('disables backups', () => {
    expect(getManifest().application[0].$['android:allowBackup']).toBe('false');
  });

  it('takes the Google Maps key from the environment', () => {
    expect(getManifest().application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'test-maps-key' },
    });
  });
});

// Version 1.27.2, which Expo SDK 57 recommends, fails both tests.
describe('react-native-maps on Android', () => {
  const source = readPackageFile(
    'react-native-maps',
    'android/src/main/java/com/rnmaps/maps/MapView.java',
  );

  it('inserts a marker before others instead of overwriting one', () => {
    expect(source.match(/features\.(add|set)\(index/g)).toEqual(['features.add(index']);
  });

  it('accepts mapPadding before the map is ready', () => {
    expect(source).toMatch(/void applyBaseMapPadding\(.*\) \{\s*if \(map == null/);
  });
});

describe('expo-task-manager on Android', () => {
  it('is patched not to persist the jobs that carry coordinates', () => {
    const source = readPackageFile(
      'expo-task-manager',
      'android/src/main/java/expo/modules/taskManager/TaskManagerUtils.java',
    );
    expect(source.match(/setPersisted\(\w+\)/g)).toEqual(['setPersisted(false)']);
  });

  it('is built from the patched source instead of the prebuilt library', () => {
    const { configuration } = runExpoTool('expo/bin/autolinking', [
      'resolve',
      '--platform',
      'android',
      '--json',
    ]);
    expect(configuration.buildFromSource).toEqual(['expo-task-manager']);
  });
});
