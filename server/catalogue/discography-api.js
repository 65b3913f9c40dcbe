// The catalogue's calls for masters, their versions and artists' releases. Each returns a checked body that holds
// nothing about the caller, for the shared cache. Null means that the resource does not exist.

import { PAGE_SIZE } from '@sleevecase/common/limits.js'
import { ignoreNotFound } from '../shared/errors.js'
import { checkArtistReleasePage, checkMaster, checkVersionPage } from './body-checks.js'
import { assertPageNumber } from './map-lists.js'
import { trimReleaseBody } from './release-body.js'
import { ignoreUnknownEntity } from './responses.js'

// For a master that does not exist, the catalogue lists millions of unrelated releases as its versions.
const MAX_VERSION_COUNT = 100_000

/** `pagination.urls` can echo credentials, and a row's `stats` include the caller's lists. */
function trimPage ({ body, listKey, expectedPage }) {
  const { urls, ...pagination } = body.pagination
  assertPageNumber({ pagination, expectedPage })
  return { pagination, [listKey]: body[listKey].map(({ stats, resource_url: resourceUrl, ...row }) => row) }
}

export function createDiscographyApi ({ client }) {
  function fetchPage ({ context, path, page }) {
    return client.fetchJson({ context, path, query: { page, per_page: PAGE_SIZE } })
  }

  async function fetchMaster ({ context, masterId }) {
    const path = `/masters/${masterId}`
    const body = await client.fetchJson({ context, path }).then(checkMaster, ignoreUnknownEntity)
    return body && trimReleaseBody(body)
  }

  /** The caller confirms the master first, and stops at `pages`: the catalogue answers 500 to a later page. */
  async function fetchVersionPage ({ context, masterId, page }) {
    const request = fetchPage({ context, path: `/masters/${masterId}/versions`, page })
    const body = await request.then(checkVersionPage, ignoreUnknownEntity)
    if (!body || body.pagination.items > MAX_VERSION_COUNT) return null
    return trimPage({ body, listKey: 'versions', expectedPage: page })
  }

  /** A page past the end is a 404 that does not name the artist. */
  async function fetchArtistReleasePage ({ context, artistId, page }) {
    const request = fetchPage({ context, path: `/artists/${artistId}/releases`, page })
    const body = await request.then(checkArtistReleasePage, page === 1 ? ignoreUnknownEntity : ignoreNotFound)
    return body && trimPage({ body, listKey: 'releases', expectedPage: page })
  }

  return { fetchMaster, fetchVersionPage, fetchArtistReleasePage }
}
