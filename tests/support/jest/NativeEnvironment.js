const { TestEnvironment } = require('jest-environment-node');

/** React Native's test environment, plus the `node` builds of the Firebase SDK, which use sockets. */
module.exports = class NativeEnvironment extends TestEnvironment {
  customExportConditions = ['node', 'require', 'react-native'];
};
