// The three shapes of a release, and the one function that merges a release's sources.

import { getRecordVersion } from './tables.js'

/**
 * @typedef {object} ReleaseSummary What a collection or wantlist page holds.
 * @property {number} id
 * @property {number} masterId 0 without a master.
 * @property {string} title
 * @property {string[]} artists Canonical names.
 * @property {number[]} [artistIds] Parallel to `artists`. An unknown id is 0, and version 1 has no ids.
 * @property {string} artistCredit The names as printed, with their joins.
 * @property {?number} year
 * @property {{ id?: number, name: string, catno: string }[]} labels
 * @property {{ name: string, qty: number, descriptions: string[], text: ?string }[]} formats
 * @property {string[]} genres
 * @property {string[]} styles
 * @property {string} coverUrl '' without art.
 *
 * @typedef {ReleaseSummary & { country: ?string, have: ?number, want: ?number, barcodes: string[],
 *   thumbnailUrl: string }} SearchRow A catalogue search result. It has one artist entry and the first label only.
 *
 * @typedef {{ position: string, title: string, duration: string, type: string, artistCredit: string,
 *   artists?: string[], artistIds?: number[] }} Track Only a track with artists of its own has the last two.
 * @typedef {{ artistId: number, name: string, creditedName: ?string, role: string, trackPositions: string[] }} Credit
 *   `creditedName` is null unless it differs from `name`. `trackPositions` is empty for the whole release.
 * @typedef {{ id: number, name: string, role: string, catno: string }} Company
 * @typedef {{ type: string, value: string, description: ?string }} Identifier
 * @typedef {ReleaseSummary & { country: ?string, have: ?number, want: ?number, barcodes: string[], released: ?string,
 *   identifiers: Identifier[], notes: ?string, images: string[], tracklist: Track[], detailCachedAt: string,
 *   credits?: Credit[], companies?: Company[], recordVersion?: number, isFromMirror?: boolean,
 *   contentCachedAt?: string }} Release
 * A detail. `contentCachedAt` dates the tracks and identifiers of one that was merged from two.
 * Version 1 has no credits, companies, ids or track `artists`.
 */

/** Accepts any of the three shapes. */
export function pickSummaryFields (release) {
  const { id, masterId, title, artists, artistIds, artistCredit } = release
  const { year, labels, formats, genres, styles, coverUrl } = release
  return { id, masterId, title, artists, artistIds, artistCredit, year, labels, formats, genres, styles, coverUrl }
}

function pickApiFields ({ coverUrl, images, have, want, detailCachedAt }) {
  return { coverUrl, images, have, want, detailCachedAt, isFromMirror: false }
}

/** Merges genres or styles, as arrays or as facet keys. Some list pages, and the response to an add, omit them. */
export function mergeTags (summaryTags, detailTags = summaryTags) {
  return summaryTags.length > 0 ? summaryTags : detailTags
}

const getContentTime = detail => detail.contentCachedAt ?? detail.detailCachedAt
const getFetchTime = detail => detail.detailCachedAt

function sortByTime (details, getTime) {
  return [...details].sort((first, second) => Date.parse(getTime(first)) - Date.parse(getTime(second)))
}

function mergeDetails (details) {
  if (details.length < 2) return details[0] ?? null
  const sortedDetails = sortByTime(details, getContentTime)
  const apiDetail = sortByTime(details.filter(detail => !detail.isFromMirror), getFetchTime).at(-1)
  return {
    // An older detail keeps only the fields that the recordVersion of a newer one lacks.
    ...Object.assign({}, ...sortedDetails),
    ...(apiDetail && pickApiFields(apiDetail)),
    contentCachedAt: getContentTime(sortedDetails.at(-1)),
    recordVersion: Math.max(...details.map(getRecordVersion))
  }
}

/**
 * Each source owns fixed fields, empty values included: the synced `summary` its own, the newest API detail the
 * images, counts and fetch time, and the newest detail the rest. Sources may be nullish; without any, so is the result.
 */
export function mergeRelease ({ summary, details }) {
  const detail = mergeDetails(details.filter(Boolean))
  if (!summary || !detail) return summary ?? detail
  const genres = mergeTags(summary.genres, detail.genres)
  const styles = mergeTags(summary.styles, detail.styles)
  return { ...detail, ...pickSummaryFields(summary), genres, styles }
}
