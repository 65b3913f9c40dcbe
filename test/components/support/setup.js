// Registers the mocked native modules. The libraries' JavaScript, the adapters and the app run unmodified.

import { NativeModules } from 'react-native'
import { resetDevice } from '../native-modules/device.js'
import { turboModules } from '../native-modules/turbo-modules.js'

Object.defineProperties(NativeModules, Object.getOwnPropertyDescriptors(turboModules))

jest.mock('expo-crypto', () => jest.requireActual('../native-modules/crypto.js').expoCrypto)
jest.mock('react-native-nitro-modules', () => jest.requireActual('../native-modules/nitro-modules.js').nitroModules)
jest.mock('react-native-safe-area-context', () => {
  return jest.requireActual('react-native-safe-area-context/jest/mock').default
})

Object.assign(globalThis.expo.modules, jest.requireActual('../native-modules/expo-modules.js').expoModules)

// Required here, because they look up their native modules when they load.
globalThis.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default
globalThis.FileReader = jest.requireActual('react-native/Libraries/Blob/FileReader').default

resetDevice()
beforeEach(() => {
  resetDevice()
  jest.clearAllMocks()
})
