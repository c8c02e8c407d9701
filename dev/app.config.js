// Expo compiles only the config file itself; tsx lets it import the app's TypeScript config.
require('tsx/cjs');

const { createAppConfig } = require('@gleisfunk/mobile-app/app.config');

/** Differs from the store app's identifier, so that both can be installed on one phone. */
const BUNDLE_IDENTIFIER = process.env.DEV_BUNDLE_IDENTIFIER ?? 'com.example.gleisfunk.dev';

const appConfig = createAppConfig('../mobile-app/assets');

module.exports = {
  ...appConfig,
  name: 'Gleisfunk Dev',
  slug: 'gleisfunk-dev',
  ios: { ...appConfig.ios, bundleIdentifier: BUNDLE_IDENTIFIER },
  android: { ...appConfig.android, package: BUNDLE_IDENTIFIER },
};
