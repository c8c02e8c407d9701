/** Includes the wait for the shared project, which every other worker can hold first. */
const EMULATOR_TEST_TIMEOUT_MS = 360_000;

/** Dependencies that ship only as ES modules, which Jest's CommonJS runtime cannot load. */
const ES_MODULE_PACKAGES = ['@noble/hashes', 'kdbush', 'uuid'];

const NATIVE_SPECS = [
  '<rootDir>/**/*.spec.tsx',
  '<rootDir>/tests/acceptance/**/*.spec.ts',
  '<rootDir>/mobile-app/src/{components,navigation,screens,theme,services/device}/**/*.spec.ts',
];
const EMULATOR_SPECS = [
  '<rootDir>/{firebase,functions}/**/*.spec.ts',
  '<rootDir>/**/*.emulator.spec.ts',
];
const BROWSER_SPECS = ['<rootDir>/tests/browser/**/*.spec.ts'];

const CLEANUP_SETUP_FILE = '<rootDir>/tests/support/jest/registerCleanup.js';

const modulePathIgnorePatterns = ['<rootDir>/(?!node_modules/).*/(dist|build)/'];

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    modulePathIgnorePatterns,
    testEnvironment: 'node',
    setupFilesAfterEnv: [CLEANUP_SETUP_FILE],
    transform: {
      '\\.[jt]s$': [
        'babel-jest',
        {
          presets: ['@babel/preset-typescript'],
          plugins: [
            '@babel/plugin-transform-export-namespace-from',
            '@babel/plugin-transform-modules-commonjs',
          ],
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  };
}

function createNativeProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  const extraPackages = [...ES_MODULE_PACKAGES, '@gorhom'].join('|');
  return {
    ...preset,
    displayName: platform,
    testMatch: NATIVE_SPECS,
    modulePathIgnorePatterns,
    testEnvironment: '<rootDir>/tests/support/jest/NativeEnvironment.js',
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          // Worklets are mocked, so their plugin would only slow down the transform.
          presets: [['expo/internal/babel-preset', { worklets: false, reanimated: false }]],
          // As on a phone. Without `engine`, Babel also compiles classes and async functions.
          caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes' },
        },
      ],
    },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${extraPackages}|`),
      ...otherPatterns,
    ],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [CLEANUP_SETUP_FILE, '<rootDir>/tests/support/jest/setUpNativeTests.js'],
  };
}

/** Jest replaces `<rootDir>` only at the start of a pattern, so not after a negation. */
const UNIT_SPECS = [
  '<rootDir>/**/*.spec.ts',
  ...[...NATIVE_SPECS, ...EMULATOR_SPECS, ...BROWSER_SPECS].map((pattern) =>
    pattern.replace('<rootDir>', `!${__dirname}`),
  ),
];

module.exports = {
  globalSetup: '<rootDir>/tests/support/jest/setEnvironmentVariables.js',
  testTimeout: EMULATOR_TEST_TIMEOUT_MS,
  // Most tests wait for the emulators, so even two cores keep this many workers busy.
  maxWorkers: 4,
  workerIdleMemoryLimit: '1500MB',
  // The Auth SDK leaves a 30-second timer running after each failed request.
  forceExit: true,
  projects: [
    createNodeProject('unit', UNIT_SPECS),
    createNodeProject('emulator', EMULATOR_SPECS),
    createNativeProject('ios'),
    createNativeProject('android'),
    createNodeProject('browser', BROWSER_SPECS),
  ],
};
