// Entry point of the browser preview: hands Root the stand-ins, and the real adapters that also run in a browser.

// First, because NetInfo reads navigator.connection when it is imported.
import './services/network-information.js'
import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { createRepository } from '#core/entities/database.js'
import { appState } from '#platform/app-state.js'
import { connectivity } from '#platform/connectivity.js'
import { extractPalette } from '#platform/palette.js'
import { preferences } from '#platform/preferences.js'
import { createRandomId } from '#platform/random-id.js'
import { clearRendererCaches } from '#platform/renderer-caches.js'
import { computeSha256 } from '#platform/sha256.js'
import { renderReport } from '#views/documents/report.js'
import { renderWantlistText } from '#views/documents/wantlist-text.js'
import { Root } from '#views/root.jsx'
import { authBrowser } from './services/auth-browser.js'
import { AuthView, clearAuthStorage } from './services/auth-view.jsx'
import { BarcodeCamera } from './services/barcode-camera.jsx'
import { cameraPermission } from './services/camera-permission.js'
import { deviceInfo } from './services/device-info.js'
import { diagnostics } from './services/diagnostics.js'
import { filePicker } from './services/file-picker.js'
import { fileSharing } from './services/file-sharing.js'
import { fileSystem, startFileWorker } from './services/file-system.js'
import { printer } from './services/printer.js'
import { purchases } from './services/purchases.js'
import { secureStore } from './services/secure-store.js'
import { connectSqlWorker } from './services/sql-driver.js'
import { acquireTabLock } from './services/tab-lock.js'

const services = {
  backendUrl: window.location.origin,
  repository: createRepository(connectSqlWorker(window.sqliteWorker)),
  secureStore,
  preferences,
  connectivity,
  appState,
  createRandomId,
  computeSha256,
  fileSystem,
  clearRendererCaches,
  extractPalette,
  AuthView,
  authBrowser,
  clearAuthStorage,
  BarcodeCamera,
  KeepAwake: () => null,
  cameraPermission,
  purchases,
  diagnostics,
  fileSharing,
  filePicker,
  printer,
  renderReport,
  renderWantlistText,
  deviceInfo
}

function showSecondTabMessage () {
  document.getElementById('second-tab').hidden = false
}

Promise.all([acquireTabLock({ onBlocked: showSecondTabMessage }), startFileWorker()])
  .then(() => registerRootComponent(() => createElement(Root, { services })))
