const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const NETWORK_GLOBAL_NAMES = [
  'fetch',
  'Headers',
  'Request',
  'Response',
  'ReadableStream',
  'TextDecoder',
  'AbortController',
  'AbortSignal',
  'URL',
  'URLSearchParams',
];

/** React Native's environment, with the Node builds of the Firebase SDKs to reach the emulators. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  customExportConditions = ['node', 'require', 'react-native'];

  async setup() {
    await super.setup();
    // jest-expo replaces these globals with native stubs; nativeModules.ts restores them.
    this.global.nodeNetworkGlobals = Object.fromEntries(
      NETWORK_GLOBAL_NAMES.map((name) => [name, globalThis[name]]),
    );
  }
};
