// Rebuilds a Sentry event from an allowlist. No free text is copied: an error message can hold record data, and the
// stack parser reads the lines of a multi-line message as function and file names. Source maps restore function names.

const BUNDLE_FILE_NAMES = ['app:///main.jsbundle', 'app:///index.android.bundle']
const ERROR_TYPE_PATTERN = /^[A-Za-z]*(Error|Exception)$/

function sanitizeException ({ type, mechanism, stacktrace }) {
  const frames = (stacktrace?.frames ?? [])
    .filter(({ filename }) => BUNDLE_FILE_NAMES.includes(filename))
    .map(({ filename, lineno, colno }) => ({ filename, lineno, colno, in_app: true }))
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: frames.length > 0 ? { frames } : undefined
  }
}

/** Returns null, which discards the event, when it has no exception. `operatingSystem` is `{ name, version }`. */
export function sanitizeCrashEvent ({ event, operatingSystem }) {
  if (!event.exception?.values) return null
  return {
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    contexts: { os: operatingSystem },
    exception: { values: event.exception.values.map(sanitizeException) }
  }
}
