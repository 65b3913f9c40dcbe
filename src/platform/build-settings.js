// Validates the values that the bundler inlines. The app and the native release builds apply the same rules.

function parseUrlSetting ({ name, value, protocols }) {
  const url = URL.canParse(value) ? new URL(value) : null
  if (!url || !protocols.includes(url.protocol) || /[?#]/.test(url.href)) {
    const expectedFormat = `a URL with protocol ${protocols.join(' or ')} and no query or fragment`
    throw new Error(`${name} must be ${expectedFormat}, received ${JSON.stringify(value)}`)
  }
  return url.href.replace(/\/+$/, '')
}

export function parseBuildSettings ({ backendUrl = '', sentryDsn, isRelease }) {
  const protocols = isRelease ? ['https:'] : ['https:', 'http:']
  return {
    backendUrl: parseUrlSetting({ name: 'EXPO_PUBLIC_BACKEND_URL', value: backendUrl, protocols }),
    sentryDsn: sentryDsn ? parseUrlSetting({ name: 'EXPO_PUBLIC_SENTRY_DSN', value: sentryDsn, protocols }) : null
  }
}
