// Release details: the catalogue's bodies are cached for all accounts, and mapped on every read.

import { DETAIL_MAX_AGE_MS } from '@sleevecase/common/cache-ages.js'
import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { RELEASE_RECORD_VERSION } from '@sleevecase/common/record-versions.js'
import { mapRelease } from '../catalogue/map-release.js'
import { ApiError } from '../shared/errors.js'
import { isEntryFresh, isFallbackEntry } from './freshness.js'

function getDetailKey (releaseId) {
  return { resourceId: releaseId, entryType: 'detail', scope: '' }
}

/** Returns the Release of a cache entry, or null when it has no body. */
export function buildRelease ({ body, fetchedAt, convertedRecordVersion }) {
  if (!body) return null
  // The catalogue's own body satisfies whichever version the mapper has now. A converted one never gains a field.
  const recordVersion = convertedRecordVersion ?? RELEASE_RECORD_VERSION
  return Object.assign(mapRelease(body), { recordVersion, detailCachedAt: fetchedAt.toISOString() })
}

export function createDetails ({ clock, cache, cacheEntries, releaseApi }) {
  /** Returns the Release, or null when the catalogue has none. Calls the catalogue unless the entry is fresh. */
  async function getFreshRecord ({ context, releaseId, maxAgeMs }) {
    async function loadEntry () {
      const body = await releaseApi.fetchRelease({ context, releaseId })
      // Mapping before the write keeps a body that does not map out of the cache.
      if (body) mapRelease(body)
      return { body }
    }
    return buildRelease(await cache.getEntry({ context, key: getDetailKey(releaseId), maxAgeMs, loadEntry }))
  }

  const readEntry = releaseId => cacheEntries.readEntry(getDetailKey(releaseId))

  async function readCachedRecord ({ releaseId }) {
    const entry = await readEntry(releaseId)
    return { entry, isCached: entry.fetchedAt !== null, record: buildRelease(entry) }
  }

  async function hasFreshRecord ({ releaseId, maxAgeMs }) {
    const entry = await cacheEntries.readMetadata(getDetailKey(releaseId))
    return isEntryFresh({ entry, maxAgeMs, nowMs: clock.now() })
  }

  /** As getFreshRecord, but a converted detail answers when its replacement cannot be fetched. */
  async function getRelease ({ context, releaseId }) {
    const maxAgeMs = DETAIL_MAX_AGE_MS
    try {
      return await getFreshRecord({ context, releaseId, maxAgeMs })
    } catch (error) {
      const isFetchFailure = error instanceof ApiError && error.code !== ERROR_CODES.unauthorized
      if (!isFetchFailure) throw error
      const { entry, record } = await readCachedRecord({ releaseId })
      if (!isFallbackEntry({ entry, maxAgeMs, nowMs: clock.now() })) throw error
      return record
    }
  }

  return { getFreshRecord, readCachedRecord, hasFreshRecord, getRelease, readEntry }
}
