// The accounts and releases of one running server.
// Lists are replaced, never mutated, so account definitions can be shared.

import { createApiError } from './errors.js'
import { isGeneratedReleaseId, listFirstBlockIds, listPressingIds } from './releases/generated-ids.js'
import { createRelease } from './releases/release-factory.js'

function getListedReleaseIds (account) {
  return [...account.collection, ...account.wantlist].map(item => item.releaseId)
}

function addGeneratedPressingIds (releaseIds) {
  const pressingIds = releaseIds.filter(isGeneratedReleaseId).flatMap(listPressingIds)
  return [...new Set([...releaseIds, ...pressingIds])]
}

export function createStore ({ accounts, releases = [] }) {
  const accountsByUsername = new Map()
  // A null value marks a release that is generated when it is first read.
  const releasesById = new Map()
  const searchableIds = new Set()

  function declareRelease (releaseId) {
    if (!releasesById.has(releaseId)) releasesById.set(releaseId, null)
    if (!isGeneratedReleaseId(releaseId)) searchableIds.add(releaseId)
  }

  function saveRelease (idOrOptions) {
    const release = createRelease(typeof idOrOptions === 'number' ? { id: idOrOptions } : idOrOptions)
    releasesById.set(release.id, release)
    searchableIds.add(release.id)
  }

  /** The other pressings of a generated album exist without a declaration, which would slow a large account. */
  function isOtherPressing (releaseId) {
    if (!isGeneratedReleaseId(releaseId) || releasesById.has(releaseId)) return false
    const isAlbumDeclared = listFirstBlockIds(releaseId).some(pressingId => releasesById.has(pressingId))
    return isAlbumDeclared && listPressingIds(releaseId).includes(releaseId)
  }

  /** Also returns a removed release, because lists keep its rows. */
  function getListedRelease (releaseId) {
    const needsGeneration = releasesById.get(releaseId) === null || isOtherPressing(releaseId)
    if (needsGeneration) releasesById.set(releaseId, createRelease({ id: releaseId }))
    return releasesById.get(releaseId)
  }

  function getRelease (releaseId, errorName = 'unknownRelease') {
    const release = getListedRelease(releaseId)
    if (!release || release.isRemoved) throw createApiError(errorName)
    return release
  }

  /** A generated account's releases are searchable only by that account, so other searches generate none of them. */
  function getSearchableReleases (account) {
    const releaseIds = addGeneratedPressingIds([...searchableIds, ...getListedReleaseIds(account)])
    return releaseIds.map(getListedRelease).filter(release => !release.isRemoved)
  }

  /**
   * Returns the releases that satisfy `matchesAlbum`, which must be equal for the pressings of a generated album.
   * Of those albums, it finds the ones that `account` lists or that have been read.
   */
  function findReleases ({ account, matchesAlbum }) {
    const builtIds = [...releasesById.values()].filter(Boolean).map(release => release.id)
    const candidateIds = [...builtIds, ...getListedReleaseIds(account)]
    const matchingIds = candidateIds.filter(releaseId => matchesAlbum(getListedRelease(releaseId)))
    const releases = addGeneratedPressingIds(matchingIds).map(getListedRelease)
    return releases.filter(release => !release.isRemoved && matchesAlbum(release))
  }

  function addAccount (definition) {
    accountsByUsername.set(definition.username.toLowerCase(), { ...definition })
    definition.releases.forEach(saveRelease)
    getListedReleaseIds(definition).forEach(declareRelease)
  }

  function getAccount (username) {
    const account = accountsByUsername.get(String(username).toLowerCase())
    if (!account) throw createApiError('unknownUser')
    return account
  }

  accounts.forEach(addAccount)
  releases.forEach(saveRelease)

  return {
    addAccount,
    getAccount,
    getAccounts: () => [...accountsByUsername.values()],
    declareRelease,
    saveRelease,
    getReleaseIds: () => addGeneratedPressingIds([...releasesById.keys()]),
    getRelease,
    getListedRelease,
    getSearchableReleases,
    findReleases
  }
}
