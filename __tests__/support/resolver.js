const resolveWorklets = require('react-native-worklets/jest/resolver');

// Tests reach the emulators from Node, so Firebase must resolve to its Node build.
const FIREBASE_PACKAGE_PATTERN = /^(firebase|@firebase|@grpc)(\/|$)/;
const ADMIN_SDK_DIRECTORY_PATTERN =
  /node_modules\/(firebase-admin|@google-cloud|google-|gaxios|jwks-rsa)/;

/** Selects the entry points that Metro and React Native's own Jest resolver select. */
function filterPackage(manifest) {
  if (manifest.name === 'react-native') {
    return { ...manifest, exports: undefined };
  }
  if (manifest.name === '@gorhom/bottom-sheet') {
    return { ...manifest, main: manifest['react-native'] };
  }
  return manifest;
}

module.exports = (request, options) =>
  FIREBASE_PACKAGE_PATTERN.test(request) ||
  ADMIN_SDK_DIRECTORY_PATTERN.test(options.basedir)
    ? options.defaultResolver(request, {
        ...options,
        conditions: ['node', 'require', 'default'],
      })
    : resolveWorklets(request, { ...options, packageFilter: filterPackage });
