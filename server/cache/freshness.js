// Decides whether a cache entry may answer. No SQL statement compares an entry's age with a maximum age.

import { isFresh, NOT_FOUND_MAX_AGE_MS } from '@sleevecase/common/cache-ages.js'

function isWithinMaxAge ({ entry, maxAgeMs, nowMs }) {
  const entryMaxAgeMs = entry.hasBody === false ? Math.min(maxAgeMs, NOT_FOUND_MAX_AGE_MS) : maxAgeMs
  return isFresh({ fetchedAt: entry.fetchedAt?.toISOString(), maxAgeMs: entryMaxAgeMs, nowMs })
}

/** A converted body lacks what its Release did not hold, so it is fetched again at any age. */
export function isEntryFresh ({ entry, maxAgeMs, nowMs }) {
  return !entry.convertedRecordVersion && isWithinMaxAge({ entry, maxAgeMs, nowMs })
}

/** Returns whether `entry` answers after a failed fetch: it would be fresh, had it not been converted. */
export function isFallbackEntry ({ entry, maxAgeMs, nowMs }) {
  return Boolean(entry.convertedRecordVersion) && isWithinMaxAge({ entry, maxAgeMs, nowMs })
}
