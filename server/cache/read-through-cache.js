// Loads a missing or stale cache entry with one catalogue call, however many requests and processes ask for it.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { getDate, sleep } from '../shared/clock.js'
import { ApiError } from '../shared/errors.js'

const LEASE_POLL_INTERVAL_MS = 50
const LEASE_MARGIN_MS = 1000
// Other failures concern the first caller's account or deadline, so the remaining callers try for themselves.
const SHARED_ERROR_CODES = [ERROR_CODES.rateLimited, ERROR_CODES.catalogueUnavailable, ERROR_CODES.catalogueTimeout]

export function createReadThroughCache ({ config, clock, client, cacheEntries }) {
  const activeLoads = new Map()

  function isEntryFresh ({ entry, maxAgeMs }) {
    return entry.fetchedAt !== null && clock.now() - entry.fetchedAt < maxAgeMs
  }

  // The token comes before the lease, so that a prefetch job waiting for a token never blocks a user's request.
  async function loadUnderLease ({ context, key, maxAgeMs, loadEntry }) {
    await client.reserveToken(context)
    const leasedUntil = getDate(clock, config.catalogue.timeoutMs + LEASE_MARGIN_MS)
    let isLeased = false
    try {
      isLeased = await cacheEntries.acquireLease({ key, maxAgeMs, leasedUntil })
      return isLeased ? await cacheEntries.writeEntry({ key, ...await loadEntry() }) : null
    } catch (error) {
      if (isLeased) await cacheEntries.clearLease({ key, leasedUntil })
      throw error
    } finally {
      client.refundReservedToken(context)
    }
  }

  async function loadOrAwaitEntry ({ request, staleEntry }) {
    const { context, key, maxAgeMs } = request
    let entry = staleEntry
    while (!isEntryFresh({ entry, maxAgeMs })) {
      if (clock.now() >= context.deadlineMs || context.signal.aborted) {
        throw new ApiError(ERROR_CODES.catalogueBusy, 'A concurrent call for the same release did not finish in time', { retryAfterMs: 0 })
      }
      if (entry.leasedUntil > clock.now()) {
        await sleep({ clock, durationMs: LEASE_POLL_INTERVAL_MS })
        entry = await cacheEntries.readEntry(key)
      } else {
        entry = await loadUnderLease(request) ?? await cacheEntries.readEntry(key)
      }
    }
    return entry
  }

  /** `request` is `{ context, key, maxAgeMs, loadEntry }`, where `loadEntry()` resolves to `{ data, rarityScore? }`. */
  async function getEntry (request) {
    const { context, key, maxAgeMs } = request
    const entry = await cacheEntries.readEntry(key)
    if (isEntryFresh({ entry, maxAgeMs })) return entry

    const loadKey = [key.releaseId, key.entryType, key.scope, context.priority].join()
    if (activeLoads.has(loadKey)) {
      return activeLoads.get(loadKey).catch(error => {
        if (SHARED_ERROR_CODES.includes(error.code)) throw error
        return getEntry(request)
      })
    }
    const activeLoad = loadOrAwaitEntry({ request, staleEntry: entry }).finally(() => activeLoads.delete(loadKey))
    activeLoads.set(loadKey, activeLoad)
    return activeLoad
  }

  return { getEntry }
}
