// Builds the stored versions of a master from the backend's pages. The mirror and the API each have their own list.

import { createVersionSearchText } from './codes.js'

/**
 * @typedef {{ id: number, title: string, year: ?number, country: ?string, formats: ReleaseSummary['formats'],
 *   labels: ReleaseSummary['labels'], thumbUrl?: string, barcodes: ?string[], runouts: ?string[],
 *   searchText: string }} Version `barcodes` and `runouts` are null from the API, which does not list them.
 * @typedef {{ date: string, itemCount: number, pageCount: number, loadedPageCount: number,
 *   versions: Version[] }} VersionList `date` is the dump's date, or the time of the API's first page.
 * @typedef {{ masterId: number, master: { title: string, artistCredit: string, originalYear: ?number },
 *   lists: { mirror?: VersionList, api?: VersionList } }} MasterVersions
 */

export const isListComplete = list => list.loadedPageCount >= list.pageCount

export const hasCompleteMirrorList = ({ lists }) => lists.mirror !== undefined && isListComplete(lists.mirror)

/** The list that the screen is based on. An API list beside a mirror list only adds newer versions. */
export function getBaseList (record) {
  const { mirror, api = mirror } = record.lists
  return hasCompleteMirrorList(record) ? mirror : api
}

export const addSearchText = version => ({ ...version, searchText: createVersionSearchText(version) })

/** Takes a release in any shape. */
export function convertToVersion ({ id, title, year, country, formats, labels }) {
  return addSearchText({ id, title, year, country, formats, labels, barcodes: null, runouts: null })
}

// The API pages by offset, so a page can repeat a version.
export function appendPage (list, versions) {
  const versionsById = new Map(list.versions.concat(versions).map(version => [version.id, version]))
  return { ...list, loadedPageCount: list.loadedPageCount + 1, versions: [...versionsById.values()] }
}

/** Returns the list of `record` if `firstPage` shows that it is still current, and otherwise an empty list. */
export function startList (record, firstPage) {
  const { source, mirrorDate, fetchedAt, itemCount, pageCount } = firstPage
  const date = source === 'mirror' ? mirrorDate : fetchedAt
  const storedList = record?.lists[source]
  return storedList?.date === date ? storedList : { date, itemCount, pageCount, loadedPageCount: 0, versions: [] }
}

/** Returns `record` itself if it has `list`, or if `list` is unfinished and shorter than the one that it replaces. */
export function applyList ({ record, list, firstPage: { source, master } }) {
  const previousList = record?.lists[source]
  const wouldLoseVersions = !isListComplete(list) && list.versions.length < (previousList?.versions.length ?? 0)
  if (list === previousList || wouldLoseVersions) return record

  const lists = { ...record?.lists, [source]: list }
  // What an older API list has beyond the dump has been deleted since.
  const supersedesApiList = source === 'mirror' && isListComplete(list) && lists.api?.date < list.date
  return { masterId: master.id, master, lists: supersedesApiList ? { mirror: list } : lists }
}

/** Returns the versions of the API list that the mirror list lacks. */
export function findApiOnlyVersions ({ lists: { mirror, api } }) {
  if (!api) return []
  const mirrorIds = new Set(mirror?.versions.map(version => version.id))
  return api.versions.filter(version => !mirrorIds.has(version.id))
}
