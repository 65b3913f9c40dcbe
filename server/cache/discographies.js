// A master's versions and an artist's releases from the catalogue: cached for all accounts, and mapped on every read.

import { DISCOGRAPHY_MAX_AGE_MS } from '@sleevecase/common/cache-ages.js'
import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { mapArtistReleasePage, mapMaster, mapVersionRow } from '../catalogue/map-discography.js'
import { mapPage } from '../catalogue/map-lists.js'
import { ApiError, assertPageExists } from '../shared/errors.js'
import { createCacheEntries } from './cache-entries.js'
import { createReadThroughCache } from './read-through-cache.js'

export function createDiscographies ({ config, database, clock, client, discographyApi }) {
  const cache = createReadThroughCache({ config, clock, client, store: createCacheEntries({ database, clock }) })

  /** Returns a fresh CacheEntry that has a body, or throws `not_found`. */
  async function getEntry ({ context, entryType, resourceId, page = '', fetchBody }) {
    const key = { resourceId, entryType, scope: String(page) }
    const loadEntry = async () => ({ body: await fetchBody() })
    const entry = await cache.getEntry({ context, key, maxAgeMs: DISCOGRAPHY_MAX_AGE_MS, loadEntry })
    if (entry.hasBody) return entry
    throw new ApiError(ERROR_CODES.notFound, `The catalogue has no such ${entryType} for id=${resourceId}`)
  }

  async function getMaster ({ context, masterId }) {
    const fetchBody = () => discographyApi.fetchMaster({ context, masterId })
    const { body } = await getEntry({ context, entryType: 'master', resourceId: masterId, fetchBody })
    return { id: masterId, ...mapMaster(body) }
  }

  async function getVersions ({ context, masterId, page }) {
    const fetchBody = () => discographyApi.fetchVersionPage({ context, masterId, page })
    const entry = await getEntry({ context, entryType: 'versionPage', resourceId: masterId, page, fetchBody })
    const { pagination, versions } = entry.body
    return { ...mapPage({ pagination, items: versions.map(mapVersionRow) }), fetchedAt: entry.fetchedAt.toISOString() }
  }

  /** Page 1 gives the page count, so no page past the end is requested. */
  async function getVersionPage ({ context, masterId, page }) {
    const master = await getMaster({ context, masterId })
    const firstPage = await getVersions({ context, masterId, page: 1 })
    assertPageExists({ page, pageCount: firstPage.pageCount })
    const versionPage = page === 1 ? firstPage : await getVersions({ context, masterId, page })
    return { ...versionPage, master }
  }

  async function getArtistReleasePage ({ context, artistId, page }) {
    const fetchBody = () => discographyApi.fetchArtistReleasePage({ context, artistId, page })
    const { body } = await getEntry({ context, entryType: 'artistReleasePage', resourceId: artistId, page, fetchBody })
    return mapArtistReleasePage(body)
  }

  return { getVersionPage, getArtistReleasePage }
}
