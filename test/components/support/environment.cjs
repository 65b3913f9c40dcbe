// React Native's test environment plus `globalThis.sqlite3`.
// sqlite-wasm is an ES module that Jest's sandbox cannot load.

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env.js')

let sqlitePromise

module.exports = class extends ReactNativeEnvironment {
  async setup () {
    await super.setup()
    // React creates an Error for each element, and Jest's limit of 100 frames makes that slow.
    this.global.Error.stackTraceLimit = 10
    sqlitePromise ??= import('@sqlite.org/sqlite-wasm').then(({ default: initializeSqlite }) => initializeSqlite())
    this.global.sqlite3 = await sqlitePromise
  }
}
