const DEVICE_CONDITIONS = ['react-native', 'default'];

/**
 * Resolves Firestore's client to the build that phones run, which speaks WebChannel. Its Node build
 * speaks gRPC, and the emulator corrupts a gRPC listen stream under concurrent writes:
 * https://github.com/firebase/firebase-tools/issues/8654
 */
module.exports = function resolveModule(request, options) {
  const conditions = request === '@firebase/firestore' ? DEVICE_CONDITIONS : options.conditions;
  return options.defaultResolver(request, { ...options, conditions });
};
