// Loads a missing or stale cache entry with one catalogue call, however many requests and processes ask for it.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { getDate, sleep } from '../shared/clock.js'
import { ApiError } from '../shared/errors.js'
import { isEntryFresh } from './freshness.js'

/**
 * @typedef {object} EntryStore
 * @property {Function} readEntry `(key)` returns the entry of any age, with `fetchedAt` and `leasedUntil`.
 * @property {Function} acquireLease `({ key, staleEntry, leasedUntil })` returns false when another call holds the
 *   lease or has replaced `staleEntry`.
 * @property {Function} clearLease `({ key, leasedUntil })` ends that lease.
 * @property {Function} writeEntry `({ key, ...values })` stores the values as fetched now, ends the lease and returns
 *   the entry.
 */

const LEASE_POLL_INTERVAL_MS = 50
const LEASE_MARGIN_MS = 1000
// Other failures concern the first caller's account or deadline, so the remaining callers try for themselves.
const SHARED_ERROR_CODES = [ERROR_CODES.rateLimited, ERROR_CODES.catalogueUnavailable, ERROR_CODES.catalogueTimeout]

/** `store` is an EntryStore. */
export function createReadThroughCache ({ config, clock, client, store }) {
  const activeLoads = new Map()

  // The token comes before the lease, so that a prefetch job waiting for a token never blocks a user's request.
  async function loadUnderLease ({ request: { context, key, loadEntry }, staleEntry }) {
    await client.reserveTokens(context)
    const leasedUntil = getDate(clock, config.catalogue.timeoutMs + LEASE_MARGIN_MS)
    let isLeased = false
    try {
      isLeased = await store.acquireLease({ key, staleEntry, leasedUntil })
      if (!isLeased) return null
      const values = { key, ...await loadEntry() }
      const entry = await store.writeEntry(values)
      isLeased = values.key !== key
      return entry
    } finally {
      client.refundReservedTokens(context)
      if (isLeased) await store.clearLease({ key, leasedUntil })
    }
  }

  async function loadOrAwaitEntry ({ request, staleEntry }) {
    const { context, key, maxAgeMs } = request
    let entry = staleEntry
    while (!isEntryFresh({ entry, maxAgeMs, nowMs: clock.now() })) {
      if (clock.now() >= context.deadlineMs || context.signal.aborted) {
        const message = 'A concurrent call for the same cache entry did not finish in time'
        throw new ApiError(ERROR_CODES.catalogueBusy, message, { retryAfterMs: 0 })
      }
      if (entry.leasedUntil > clock.now()) {
        await sleep({ clock, durationMs: LEASE_POLL_INTERVAL_MS })
        entry = await store.readEntry(key)
      } else {
        entry = await loadUnderLease({ request, staleEntry: entry }) ?? await store.readEntry(key)
      }
    }
    return entry
  }

  /**
   * `request` is `{ context, key, maxAgeMs, loadEntry }`. `loadEntry()` resolves to the values to store, which include
   * a `key` when the response belongs to another entry.
   */
  async function getEntry (request) {
    const { context, key, maxAgeMs } = request
    const entry = await store.readEntry(key)
    if (isEntryFresh({ entry, maxAgeMs, nowMs: clock.now() })) return entry

    const loadKey = JSON.stringify([key, context.priority])
    if (activeLoads.has(loadKey)) {
      await activeLoads.get(loadKey).catch(error => {
        if (SHARED_ERROR_CODES.includes(error.code)) throw error
      })
      return getEntry(request)
    }
    const activeLoad = loadOrAwaitEntry({ request, staleEntry: entry }).finally(() => activeLoads.delete(loadKey))
    activeLoads.set(loadKey, activeLoad)
    return activeLoad
  }

  return { getEntry }
}
