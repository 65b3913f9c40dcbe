// Maximum ages of cached catalogue data, measured from the time of the catalogue's response.

export const HOUR_MS = 60 * 60 * 1000
export const DAY_MS = 24 * HOUR_MS

export const DETAIL_MAX_AGE_MS = 30 * DAY_MS
export const PRICE_MAX_AGE_MS = 24 * HOUR_MS
/** Background refresh interval for prices of owned releases. An opened release uses PRICE_MAX_AGE_MS. */
export const OWNED_PRICE_MAX_AGE_MS = 7 * DAY_MS
/** Applies to a master, its versions and an artist's releases. */
export const DISCOGRAPHY_MAX_AGE_MS = 24 * HOUR_MS
/** Limits each of the ages above when the catalogue answered that the release does not exist. */
export const NOT_FOUND_MAX_AGE_MS = 24 * HOUR_MS
/** A time further in the future than this was taken from a wrong clock. */
export const MAX_CLOCK_SKEW_MS = 5 * 60 * 1000

/** `fetchedAt` is an ISO 8601 string, or nullish when the data was never fetched. */
export function isFresh ({ fetchedAt, maxAgeMs, nowMs }) {
  const ageMs = nowMs - Date.parse(fetchedAt)
  return ageMs >= -MAX_CLOCK_SKEW_MS && ageMs < maxAgeMs
}
