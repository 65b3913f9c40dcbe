// Jest accepts one resolver, and both React Native's preset and react-native-worklets need theirs.

const resolveReactNative = require('@react-native/jest-preset/jest/resolver.js')
const resolveWorklets = require('react-native-worklets/jest/resolver.js')

// The react-native condition selects ES module builds of these. Their CommonJS builds need no Babel pass.
const COMMONJS_REQUEST_PATTERN = /^(@sentry\/|@reduxjs\/|immer$|react-redux$)/

module.exports = (request, options) => resolveWorklets(request, {
  ...options,
  conditions: COMMONJS_REQUEST_PATTERN.test(request) ? ['require', 'default'] : options.conditions,
  // Metro prefers this field to `main`. Worklets are detected only in the sources that it names.
  packageFilter: manifest => COMMONJS_REQUEST_PATTERN.test(request) || typeof manifest['react-native'] !== 'string'
    ? manifest
    : { ...manifest, main: manifest['react-native'] },
  defaultResolver: (_, workletOptions) => resolveReactNative(request, {
    ...workletOptions,
    defaultResolver: options.defaultResolver
  })
})
