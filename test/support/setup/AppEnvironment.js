const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { JSDOM } = require('jsdom');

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

/** React Native's environment, with the network access that the Firebase SDKs need. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  customExportConditions = ['node', 'require', 'react-native'];

  // Node has no XMLHttpRequest. With the emulator's origin, jsdom's needs no CORS preflight.
  jsdom = new JSDOM('', { url: `http://${process.env.FIRESTORE_EMULATOR_HOST}` });
  timeouts = [];

  async setup() {
    await super.setup();
    // jest-expo replaces these globals with native stubs; nativeModules.ts restores them.
    this.global.networkGlobals = {
      ...Object.fromEntries(NETWORK_GLOBAL_NAMES.map((name) => [name, globalThis[name]])),
      XMLHttpRequest: this.jsdom.window.XMLHttpRequest,
    };
    this.global.setTimeout = (...args) => {
      const timeout = globalThis.setTimeout(...args);
      this.timeouts.push(timeout);
      return timeout;
    };
  }

  async teardown() {
    // Closing a Firestore channel starts a 45 s timeout, which would keep the process alive.
    for (const timeout of this.timeouts) globalThis.clearTimeout(timeout);
    this.jsdom.window.close();
    await super.teardown();
  }
};
