// Gradle and Xcode run this before they bundle a release, so that an invalid build setting fails the build.

import { parseBuildSettings } from '#platform/build-settings.js'

try {
  parseBuildSettings({
    backendUrl: process.env.EXPO_PUBLIC_BACKEND_URL,
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
    isRelease: true
  })
} catch (error) {
  // Xcode lists a line with this prefix as a build error.
  console.error(`error: ${error.message}. See docs/releasing.md.`)
  process.exitCode = 1
}
