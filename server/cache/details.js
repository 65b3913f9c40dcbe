// Release details, cached for all accounts.

import { DETAIL_MAX_AGE_MS } from '@sleevecase/common/cache-ages.js'

function getDetailKey (releaseId) {
  return { releaseId, entryType: 'detail', scope: '' }
}

/** Returns the Release of a cache entry, or null when the catalogue has no such release. */
export function buildRelease ({ data, fetchedAt }) {
  return data && { ...data, detailCachedAt: fetchedAt.toISOString() }
}

export function createDetails ({ cache, cacheEntries, releaseApi }) {
  async function getRelease ({ context, releaseId }) {
    async function loadEntry () {
      const data = await releaseApi.fetchRelease({ context, releaseId })
      const userCount = data ? data.have + data.want : 0
      return { data, rarityScore: userCount > 0 ? data.have / userCount : null }
    }
    return buildRelease(await cache.getEntry({ context, key: getDetailKey(releaseId), maxAgeMs: DETAIL_MAX_AGE_MS, loadEntry }))
  }

  /** Returns the cached Release of any age, or null. Never calls the catalogue. */
  async function findCachedRelease ({ releaseId }) {
    return buildRelease(await cacheEntries.readEntry(getDetailKey(releaseId)))
  }

  return { getRelease, findCachedRelease }
}
