// Masters, their versions and artists' releases. The lists take no filter or `sort`, and have no facets.

import { createApiError } from '../errors.js'
import { requireAccount } from '../oauth/authentication.js'
import { getCredits } from '../releases/credits.js'
import { getTracklist } from '../releases/tracklist.js'
import { serializeArtistReleaseRow, serializeMaster, serializeVersionRow } from '../serializers/discographies.js'
import { paginateItems } from '../serializers/pagination.js'
import { getEntityId, VARIOUS_ARTIST_ID } from '../serializers/releases.js'

const UNKNOWN_MASTER_ITEM_COUNT = 8_102_010

function listTrackArtists (tracks = []) {
  return tracks.flatMap(({ artists = [], extraartists = [], sub_tracks: subTracks }) => (
    [...artists, ...extraartists, ...listTrackArtists(subTracks)]
  ))
}

/** In the order of an artist's rows. */
const ARTIST_READERS_BY_ROLE = {
  Main: release => release.artists,
  Appearance: release => release.recordedDetail?.extraartists ?? getCredits(release),
  TrackAppearance: release => listTrackArtists(getTracklist(release))
}

// Inventing the credits and tracks of a large account takes seconds.
const artistIdsByRelease = new WeakMap()

function getArtistIdsByRole (release) {
  if (!artistIdsByRelease.has(release)) {
    const readEntry = ([role, listArtists]) => [role, listArtists(release).map(getEntityId)]
    artistIdsByRelease.set(release, Object.fromEntries(Object.entries(ARTIST_READERS_BY_ROLE).map(readEntry)))
  }
  return artistIdsByRelease.get(release)
}

/** Oldest first, and those without a year last. */
function sortByYear (releases) {
  const getSortYear = release => release.year || Number.MAX_SAFE_INTEGER
  return releases.toSorted((left, right) => getSortYear(left) - getSortYear(right) || left.id - right.id)
}

/** Keeps the first release of each master, and every release without one. */
function selectMainReleases (releases) {
  const isFirstOfMaster = release => release === releases.find(({ masterId }) => masterId === release.masterId)
  return releases.filter(release => !release.masterId || isFirstOfMaster(release))
}

export async function registerDiscographyRoutes (app, { settings, store }) {
  function findReleases (request, matchesAlbum) {
    return sortByYear(store.findReleases({ account: requireAccount(request), matchesAlbum }))
  }

  function findVersions (request) {
    const masterId = Number(request.params.masterId)
    return findReleases(request, release => masterId !== 0 && release.masterId === masterId)
  }

  // As on Discogs, an unknown master has millions of unrelated versions, and a page past the end is a 500.
  function getVersionPage (request) {
    const versions = findVersions(request)
    const createPageError = () => createApiError('internalError')
    if (versions.length > 0) return paginateItems({ request, items: versions, createPageError })
    const listedItems = findReleases(request, () => true)
    return paginateItems({ request, items: { length: UNKNOWN_MASTER_ITEM_COUNT }, listedItems, createPageError })
  }

  /** A release on which the artist has several roles is listed under each. */
  function listArtistEntries (request) {
    const artistId = Number(request.params.artistId)
    const entries = Object.keys(ARTIST_READERS_BY_ROLE).flatMap(role => {
      const releases = findReleases(request, release => getArtistIdsByRole(release)[role].includes(artistId))
      return selectMainReleases(releases).map(release => ({ release, role }))
    })
    if (entries.length === 0 || artistId === VARIOUS_ARTIST_ID) throw createApiError('unknownArtist')
    return entries
  }

  const getViewer = request => ({ account: requireAccount(request), publicUrl: settings.publicUrl })

  app.get('/masters/:masterId', async request => {
    const versions = findVersions(request)
    if (versions.length === 0) throw createApiError('unknownMaster')
    return serializeMaster({ versions, ...getViewer(request) })
  })

  app.get('/masters/:masterId/versions', async request => {
    const { pagination, items } = getVersionPage(request)
    return { pagination, versions: items.map(release => serializeVersionRow({ release, ...getViewer(request) })) }
  })

  app.get('/artists/:artistId/releases', async request => {
    const { pagination, items } = paginateItems({ request, items: listArtistEntries(request) })
    return { pagination, releases: items.map(entry => serializeArtistReleaseRow({ ...entry, ...getViewer(request) })) }
  })
}
