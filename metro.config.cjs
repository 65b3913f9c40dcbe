const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// Release transforms inline the build settings, which Metro's cache key does not include.
config.cacheVersion += JSON.stringify([process.env.EXPO_PUBLIC_BACKEND_URL, process.env.EXPO_PUBLIC_SENTRY_DSN])

// Only the preview is minified, since Hermes builds are not. Compression slows its build and saves few bytes.
config.transformer.minifierConfig.compress = false

module.exports = config
