// Builds the stored records of a release detail, and decides when they are stale.

import { DETAIL_MAX_AGE_MS, NOT_FOUND_MAX_AGE_MS, isFresh } from '@sleevecase/common/cache-ages.js'

import { splitIntoChunks } from '#core/runtime/arrays.js'
import { createCreditedIds } from './credited-ids.js'
import { mergeRelease } from './release-shapes.js'
import { selectDetailStats } from './selectors.js'
import { createDetailKeys } from './stored-keys.js'
import { isRecordCurrent } from './tables.js'
import { getTextLines } from './text-lines.js'

// Each chunk waits for the database, which returns to the event loop between two chunks.
const MERGE_CHUNK_SIZE = 100
const EMPTY_STATS = { have: null, want: null, country: null, barcodes: [] }

export const getDetailMaxAgeMs = stats => stats.isNotFound ? NOT_FOUND_MAX_AGE_MS : DETAIL_MAX_AGE_MS

/** False without a detail, and for one from the mirror, which lacks the images and the have and want counts. */
export const hasCatalogueAnswer = stats => stats !== undefined && !stats.isFromMirror

export const isDetailCurrent = stats => stats.isNotFound || isRecordCurrent('detailStats', stats)

export function isDetailFresh ({ stats, nowMs }) {
  if (!hasCatalogueAnswer(stats) || !isDetailCurrent(stats)) return false
  return isFresh({ fetchedAt: stats.detailCachedAt, maxAgeMs: getDetailMaxAgeMs(stats), nowMs })
}

/** False for a release that the catalogue never found, whose barcodes are therefore unknown. */
export function hasDetailContent (stats) {
  return !stats.isNotFound || stats.have !== null || stats.recordVersion !== undefined
}

/** Returns the record of `detail` for each table whose source is a detail. */
export function createDetailRecords (detail) {
  const { id: releaseId, have, want, country, barcodes, detailCachedAt, recordVersion, isFromMirror } = detail
  const stats = { releaseId, have, want, country, barcodes, detailCachedAt, recordVersion, isFromMirror }
  return {
    details: detail,
    detailStats: { isNotFound: false, ...stats, ...createDetailKeys(detail) },
    textLines: { releaseId, lines: getTextLines(detail) },
    creditedIds: createCreditedIds(detail)
  }
}

// A release that is no longer found keeps what is stored about it.
function createNotFoundRecords ({ releaseId, timeMs, storedStats }) {
  const stats = storedStats ?? { releaseId, ...EMPTY_STATS, ...createDetailKeys(EMPTY_STATS) }
  const detailCachedAt = new Date(timeMs).toISOString()
  return { detailStats: { ...stats, detailCachedAt, isNotFound: true, isFromMirror: false } }
}

/**
 * Returns a change set. Each of `results` is `{ releaseId, detail, timeMs }`, where `detail` is null for a
 * release that the catalogue reported as not found at `timeMs`.
 */
export async function createDetailChanges ({ state, loadRecords, results }) {
  const upsert = { details: [], detailStats: [], textLines: [], creditedIds: [] }
  for (const chunk of splitIntoChunks(results, MERGE_CHUNK_SIZE)) {
    const storedDetails = await loadRecords('details', chunk.map(result => result.releaseId))
    const storedDetailsById = new Map(storedDetails.map(detail => [detail.id, detail]))
    for (const { releaseId, detail, timeMs } of chunk) {
      const records = detail
        ? createDetailRecords(mergeRelease({ details: [storedDetailsById.get(releaseId), detail] }))
        : createNotFoundRecords({ releaseId, timeMs, storedStats: selectDetailStats(state).get(releaseId) })
      for (const [tableName, record] of Object.entries(records)) upsert[tableName].push(record)
    }
  }
  return { upsert }
}
