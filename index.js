// Phone entry point: passes the native adapters to Root as its services.

import { registerRootComponent } from 'expo'
import * as SplashScreen from 'expo-splash-screen'
import { createElement } from 'react'
import { createRepository } from '#core/entities/database.js'
import { appState } from '#platform/app-state.js'
import { authBrowser } from '#platform/auth-browser.js'
import { clearAuthStorage } from '#platform/auth-storage.js'
import { AuthView } from '#platform/auth-view.jsx'
import { parseBuildSettings } from '#platform/build-settings.js'
import { createCameraPermission } from '#platform/camera-permission.js'
import { connectivity } from '#platform/connectivity.js'
import { createCrashReporter } from '#platform/crash-reporter.js'
import { deviceInfo } from '#platform/device-info.js'
import { filePicker } from '#platform/file-picker.js'
import { fileSharing } from '#platform/file-sharing.js'
import { fileSystem } from '#platform/file-system.js'
import { KeepAwake } from '#platform/keep-awake.js'
import { extractPalette } from '#platform/palette.js'
import { preferences } from '#platform/preferences.js'
import { printer } from '#platform/printer.js'
import { purchases } from '#platform/purchases.js'
import { createRandomId } from '#platform/random-id.js'
import { clearRendererCaches } from '#platform/renderer-caches.js'
import { secureStore } from '#platform/secure-store.js'
import { computeSha256 } from '#platform/sha256.js'
import { createSqlDriver } from '#platform/sql-driver.js'
import { renderReport } from '#views/documents/report.js'
import { renderWantlistText } from '#views/documents/wantlist-text.js'
import { Root } from '#views/root.jsx'
// Metro selects the .ios or .android file only for a relative specifier without an extension.
import { BarcodeCamera } from './src/platform/barcode-camera'

const { backendUrl, sentryDsn } = parseBuildSettings({
  backendUrl: process.env.EXPO_PUBLIC_BACKEND_URL,
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  isRelease: !__DEV__
})

const services = {
  backendUrl,
  repository: createRepository({ createSqlDriver }),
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
  KeepAwake,
  cameraPermission: createCameraPermission(),
  purchases,
  diagnostics: createCrashReporter({ dsn: sentryDsn }),
  fileSharing,
  filePicker,
  printer,
  renderReport,
  renderWantlistText,
  deviceInfo
}

function App () {
  return createElement(Root, { services, onReady: SplashScreen.hide })
}

SplashScreen.preventAutoHideAsync()
registerRootComponent(App)
