// React Native's test environment plus `globalThis.sqlite3`.
// sqlite-wasm is an ES module that Jest's sandbox cannot load.

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env.js')

let sqlitePromise

module.exports = class extends ReactNativeEnvironment {
  async setup () {
    await super.setup()
    sqlitePromise ??= import('@sqlite.org/sqlite-wasm').then(({ default: initializeSqlite }) => initializeSqlite())
    this.global.sqlite3 = await sqlitePromise
  }
}
