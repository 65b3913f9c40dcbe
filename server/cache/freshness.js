// Decides whether a cache entry may answer. No SQL statement compares an entry's age with a maximum age.

import { isFresh } from '@sleevecase/common/cache-ages.js'

function isWithinMaxAge ({ entry, maxAgeMs, nowMs }) {
  return isFresh({ fetchedAt: entry.fetchedAt?.toISOString(), maxAgeMs, nowMs })
}

/** A converted body lacks what its Release did not hold, so it is fetched again at any age. */
export function isEntryFresh ({ entry, maxAgeMs, nowMs }) {
  return !entry.convertedRecordVersion && isWithinMaxAge({ entry, maxAgeMs, nowMs })
}

/** Returns whether `entry` answers after a failed fetch: it would be fresh, had it not been converted. */
export function isFallbackEntry ({ entry, maxAgeMs, nowMs }) {
  return Boolean(entry.convertedRecordVersion) && isWithinMaxAge({ entry, maxAgeMs, nowMs })
}
