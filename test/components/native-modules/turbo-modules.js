// Mocks of the Turbo Modules, with the argument orders, results and failures of each library's native source.

import { BlobModule, FileReaderModule } from './blobs.js'
import { device } from './device.js'
import { networking } from './networking.js'

const EVENT_EMITTER_METHODS = { addListener () {}, removeListeners () {} }

const listPaths = rootPath => [...device.files.keys()].filter(path => `${path}/`.startsWith(`${rootPath}/`))

function assertExists (path) {
  if (listPaths(path).length === 0) throw new Error(`ENOENT: ${path}`)
}

function writeBytes (path, bytes) {
  assertExists(path.slice(0, path.lastIndexOf('/')))
  device.files.set(path, bytes)
}

const ReactNativeFs = {
  getConstants: () => ({
    CachesDirectoryPath: '/app/Caches',
    DocumentDirectoryPath: '/app/Documents',
    LibraryDirectoryPath: '/app/Library'
  }),
  exists: async path => listPaths(path).length > 0,
  mkdir: async path => { device.files.set(path, null) },
  async readDir (directory) {
    const childPaths = listPaths(directory).filter(path => path !== directory)
    return childPaths.map(path => ({ path, name: path.slice(directory.length + 1) }))
  },
  readFile: async path => device.files.get(path).toString('base64'),
  read: async (path, length, position) => device.files.get(path).toString('base64', position, position + length),
  writeFile: async (path, base64) => writeBytes(path, Buffer.from(base64, 'base64')),
  async appendFile (path, base64) {
    const existingBytes = device.files.get(path) ?? Buffer.alloc(0)
    writeBytes(path, Buffer.concat([existingBytes, Buffer.from(base64, 'base64')]))
  },
  async moveFile (sourcePath, targetPath) {
    assertExists(sourcePath)
    writeBytes(targetPath, device.files.get(sourcePath))
    device.files.delete(sourcePath)
  },
  async unlink (rootPath) {
    assertExists(rootPath)
    for (const path of listPaths(rootPath)) device.files.delete(path)
  }
}

const RNAsyncStorage = {
  getKeys: async () => [...device.preferences.keys()],
  getValues: async (databaseName, keys) => keys.map(key => ({ key, value: device.preferences.get(key) ?? null })),
  setValues: async (databaseName, entries) => entries.forEach(({ key, value }) => device.preferences.set(key, value)),
  removeValues: async (databaseName, keys) => keys.forEach(key => device.preferences.delete(key))
}

const RNKeychainManager = {
  getGenericPasswordForOptions: async ({ service }) => device.keychain.get(service) ?? false,
  resetGenericPasswordForOptions: async ({ service }) => device.keychain.delete(service),
  async setGenericPasswordForOptions (options, username, password) {
    device.keychain.set(options.service, { ...options, username, password })
  }
}

const RNSentry = {
  ...EVENT_EMITTER_METHODS,
  initNativeSdk: jest.fn(async () => true),
  closeNativeSdk: jest.fn(async () => {}),
  fetchNativeRelease: async () => ({ id: 'app.sleevecase', version: '1.2.3', build: '45' }),
  fetchNativeSdkInfo: async () => null,
  captureEnvelope: async base64 => { device.sentryEnvelopes.push(Buffer.from(base64, 'base64').toString()) }
}

const ActionSheetManager = {
  showShareActionSheetWithOptions ({ message }, onError, onClose) {
    device.sharedTexts.push(message)
    onClose(true, 'com.apple.UIKit.activity.Mail')
  }
}

const ShareModule = {
  async share ({ message }) {
    device.sharedTexts.push(message)
    return { action: 'sharedAction' }
  }
}

export const turboModules = {
  ActionSheetManager,
  BlobModule,
  FileReaderModule,
  ShareModule,
  ReactNativeFs,
  RNAsyncStorage,
  RNKeychainManager,
  RNSentry,
  RNCNetInfo: { ...EVENT_EMITTER_METHODS, configure () {}, getCurrentState: async () => device.networkState },
  RNCWebViewModule: { shouldStartLoadWithLockIdentifier: jest.fn() },
  RNDeviceInfo: { ...EVENT_EMITTER_METHODS, appVersion: '1.2.3', getFreeDiskStorage: async () => 64e9 },
  Networking: { ...EVENT_EMITTER_METHODS, ...networking }
}
