// Builds the stored records of releases. A summary is stored exactly as long as a list refers to it.

import { DETAIL_MAX_AGE_MS, isFresh } from '@sleevecase/common/cache-ages.js'

import { addDetailKeys, addReleaseKeys } from '#core/lists/release-keys.js'
import { getTextLines } from '#core/search/text-lines.js'

/** Accepts a summary, a search row or a detail. */
export function createSummaryRecord ({ id, masterId, title, artists, artistCredit, year, labels, formats, genres, styles, coverUrl }) {
  return addReleaseKeys({ id, masterId, title, artists, artistCredit, year, labels, formats, genres, styles, coverUrl })
}

/** Returns the `remove` part of a change set: the given list items, and the summaries that only they refer to. */
export function createListRemovals ({ tables, instanceIds = [], wantedReleaseIds = [] }) {
  const removedInstanceIds = new Set(instanceIds)
  const unlistedReleaseIds = new Set(wantedReleaseIds)
  for (const instanceId of instanceIds) {
    const item = tables.collectionItems.get(instanceId)
    if (item && !tables.wantItems.has(item.releaseId)) unlistedReleaseIds.add(item.releaseId)
  }
  tables.collectionItems.forEach(({ instanceId, releaseId }) => {
    if (unlistedReleaseIds.has(releaseId) && !removedInstanceIds.has(instanceId)) unlistedReleaseIds.delete(releaseId)
  })
  return { collectionItems: instanceIds, wantItems: wantedReleaseIds, summaries: [...unlistedReleaseIds] }
}

export function isDetailFresh ({ stats, nowMs }) {
  return stats !== undefined && isFresh({ fetchedAt: stats.detailCachedAt, maxAgeMs: DETAIL_MAX_AGE_MS, nowMs })
}

/** `detail` is null for a release that the catalogue reported as not found at `timestamp`. */
export function createDetailResult ({ releaseId, detail, timestamp }) {
  if (!detail) return { stats: { releaseId, detailCachedAt: timestamp, isNotFound: true } }
  const { have, want, country, barcodes, detailCachedAt } = detail
  return {
    detail,
    stats: addDetailKeys({ releaseId, have, want, country, barcodes, detailCachedAt, isNotFound: false }),
    textLines: { releaseId, lines: getTextLines(detail) }
  }
}

/** Returns the `upsert` part of a change set. A release that is no longer found keeps what is stored about it. */
export function createDetailUpserts ({ detailStats, results }) {
  const upsert = { details: [], detailStats: [], textLines: [] }
  for (const { detail, stats, textLines } of results) {
    const storedStats = detailStats.get(stats.releaseId)
    if (!detail) {
      upsert.detailStats.push(addDetailKeys({ have: null, want: null, country: null, barcodes: [], ...storedStats, ...stats }))
    } else if (!storedStats || storedStats.isNotFound || Date.parse(stats.detailCachedAt) > Date.parse(storedStats.detailCachedAt)) {
      upsert.details.push(detail)
      upsert.detailStats.push(stats)
      upsert.textLines.push(textLines)
    }
  }
  return upsert
}
