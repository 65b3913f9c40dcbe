// Fakes of the device services that the sagas use, except the repository.

import { createHash, randomUUID } from 'node:crypto'

import { renderReport } from '#views/documents/report.js'
import { renderWantlistText } from '#views/documents/wantlist-text.js'
import { createFakeFileSystem } from './file-system.js'
import { createFakeKeyValueStore } from './key-value-store.js'

export const FAKE_PALETTE = Object.freeze({ bg: '#203040', accent: '#f0a030' })

function createFakeEventSource (initialEvent) {
  const listeners = new Set()
  let latestEvent = initialEvent
  return {
    subscribe (listener) {
      listeners.add(listener)
      listener(latestEvent)
      return () => listeners.delete(listener)
    },
    emit (changes) {
      latestEvent = { ...latestEvent, ...changes }
      listeners.forEach(listener => listener(latestEvent))
    }
  }
}

function createFakeDiagnostics () {
  return {
    isEnabled: false,
    errors: [],
    async setEnabled (isEnabled) {
      this.isEnabled = isEnabled
    },
    captureError (error) {
      if (this.isEnabled) this.errors.push(error)
    }
  }
}

function createFakeFileSharing () {
  const sharedFiles = []
  const sharedTexts = []
  const shareFile = async file => { sharedFiles.push(file) }
  return {
    sharedFiles,
    sharedTexts,
    shareFile,
    shareTextFile: shareFile,
    shareText: async ({ text }) => { sharedTexts.push(text) },
    async deleteSharedFiles () {
      sharedFiles.length = 0
      sharedTexts.length = 0
    }
  }
}

export function createFakeServices () {
  return {
    secureStore: createFakeKeyValueStore(),
    preferences: createFakeKeyValueStore(),
    connectivity: createFakeEventSource({ isConnected: true, isMetered: false }),
    appState: createFakeEventSource({ isForeground: true }),
    diagnostics: createFakeDiagnostics(),
    fileSystem: createFakeFileSystem(),
    fileSharing: createFakeFileSharing(),
    authBrowser: { requestCallback: async () => null, getLaunchUrl: async () => null },
    filePicker: { pickTextFile: async () => null },
    printer: { printToFile: async () => '/printed.pdf', deletePrintedFiles: async () => {} },
    renderReport,
    renderWantlistText,
    purchases: { isUnlocked: async () => true, buy: async () => true, restore: async () => true },
    deviceInfo: { getAppVersion: () => '1.0.0', getFreeByteCount: async () => 64 * 1024 ** 3 },
    createRandomId: () => randomUUID(),
    computeSha256: async text => createHash('sha256').update(text).digest('hex'),
    extractPalette: async () => FAKE_PALETTE,
    clearRendererCaches: async () => {},
    clearAuthStorage: async () => {}
  }
}
