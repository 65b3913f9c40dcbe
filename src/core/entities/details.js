// Builds the stored records of a release detail, and decides when they are stale.

import { DETAIL_MAX_AGE_MS, isFresh } from '@sleevecase/common/cache-ages.js'

import { addDetailKeys } from './stored-keys.js'
import { getTextLines } from './text-lines.js'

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
