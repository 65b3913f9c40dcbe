// Maximum ages of cached catalogue data, measured from the time of the catalogue's response.

export const HOUR_MS = 60 * 60 * 1000
export const DAY_MS = 24 * HOUR_MS

export const DETAIL_MAX_AGE_MS = 30 * DAY_MS
export const PRICE_MAX_AGE_MS = 24 * HOUR_MS
/** Background refresh interval for prices of owned releases. An opened release uses PRICE_MAX_AGE_MS. */
export const OWNED_PRICE_MAX_AGE_MS = 7 * DAY_MS

/** `fetchedAt` is an ISO 8601 string, or nullish when the data was never fetched. */
export function isFresh ({ fetchedAt, maxAgeMs, nowMs }) {
  return nowMs - Date.parse(fetchedAt) < maxAgeMs
}
