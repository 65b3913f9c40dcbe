const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// Release transforms inline the build settings, which Metro's cache key does not include.
config.cacheVersion += JSON.stringify([process.env.EXPO_PUBLIC_BACKEND_URL, process.env.EXPO_PUBLIC_SENTRY_DSN])

module.exports = config
