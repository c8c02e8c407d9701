const { emulators } = require('../../../firebase.dev.json');

/** Runs once before Jest starts its workers, which inherit the variables. */
module.exports = function setEnvironmentVariables() {
  Object.assign(process.env, {
    FIREBASE_AUTH_EMULATOR_HOST: `${emulators.auth.host}:${emulators.auth.port}`,
    FIRESTORE_EMULATOR_HOST: `${emulators.firestore.host}:${emulators.firestore.port}`,
    GCLOUD_PROJECT: 'demo-gleisfunk',
    // Without it the Admin SDK probes Google's metadata server for credentials.
    METADATA_SERVER_DETECTION: 'none',
    // Keeps Node's fetch, since the native module behind Expo's fetch is a mock under Jest.
    EXPO_PUBLIC_USE_RN_FETCH: '1',
  });
};
