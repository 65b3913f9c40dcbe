// Reports JavaScript crashes to Sentry. The SDK starts only after setEnabled(true), and never without a DSN.

import * as Sentry from '@sentry/react-native'
import pLimit from 'p-limit'
import { Platform } from 'react-native'
import { sanitizeCrashEvent } from './crash-event.js'

// Events from the native SDKs bypass beforeSend, and carry exception messages and an installation id. These options
// reduce those SDKs to a transport that stores an event while offline. The app stores report native crashes.
const NATIVE_TRANSPORT_OPTIONS = {
  enableNativeCrashHandling: false,
  enableNdk: false,
  enableTombstone: false,
  enableAppHangTracking: false,
  enableWatchdogTerminationTracking: false,
  enableAutoSessionTracking: false,
  enableAutoPerformanceTracing: false,
  enableSwizzling: false,
  sendClientReports: false,
  maxBreadcrumbs: 0
}

export function createCrashReporter ({ dsn }) {
  const operatingSystem = { name: Platform.OS, version: String(Platform.Version) }
  // Sentry.close() ends by closing the native SDK, so it must finish before the next Sentry.init().
  const runSerially = pLimit(1)
  let isEnabled = false

  function startSentry () {
    Sentry.init({
      dsn,
      ...NATIVE_TRANSPORT_OPTIONS,
      defaultIntegrations: false,
      integrations: [
        Sentry.reactNativeErrorHandlersIntegration({ onunhandledrejection: false }),
        Sentry.dedupeIntegration(),
        Sentry.nativeReleaseIntegration(),
        Sentry.sdkInfoIntegration(),
        Sentry.createReactNativeRewriteFrames()
      ],
      beforeSend: event => isEnabled ? sanitizeCrashEvent({ event, operatingSystem }) : null
    })
  }

  return {
    async setEnabled (shouldEnable) {
      if (!dsn || shouldEnable === isEnabled) return
      isEnabled = shouldEnable
      await runSerially(shouldEnable ? startSentry : Sentry.close)
    },

    captureError (error) {
      if (isEnabled) Sentry.captureException(error)
    }
  }
}
