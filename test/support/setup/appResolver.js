const resolveModule = require('@react-native/jest-preset/jest/resolver');

/**
 * Resolves Firestore to the build that phones run, which uses WebChannel. The Node build uses gRPC,
 * whose streams the emulator corrupts: https://github.com/firebase/firebase-tools/issues/8654
 */
module.exports = function resolveAppModule(moduleName, options) {
  const conditions = moduleName === '@firebase/firestore' ? ['react-native'] : options.conditions;
  return resolveModule(moduleName, { ...options, conditions });
};
