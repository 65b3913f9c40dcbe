// Streams a dump through worker threads into the staging tables. A fixed number of batches is in memory at a time.

import { availableParallelism } from 'node:os'
import { Readable } from 'node:stream'
import { Piscina } from 'piscina'
import { readXmlChunks } from './dump-file.js'
import { splitBatches } from './record-splitter.js'
import { MAX_ID } from './release-record.js'
import { LOADED_TABLES } from './tables.js'

const MAX_THREAD_COUNT = 4
const MAX_REPORTED_SKIP_COUNT = 10

/**
 * @typedef {object} LoadCounts
 * @property {number} releaseCount
 * @property {number} skippedCount Malformed records, and records whose id an earlier one has.
 * @property {{id: ?number, reason: string}[]} firstSkippedRecords
 */

/** Returns `addId(id)`, which is false for a repeated id. Only the pages of the bitmap that are written use memory. */
function createIdRegistry () {
  const bitmap = new Uint8Array((MAX_ID + 1) / 8)
  return function addId (id) {
    const mask = 1 << (id & 7)
    const isNew = (bitmap[id >> 3] & mask) === 0
    bitmap[id >> 3] |= mask
    return isNew
  }
}

/** Resolves to the LoadCounts. Each COPY commits, so that no long transaction delays the vacuuming of other tables. */
export async function loadRecords ({ session, dumpFile, onProgress }) {
  const threadCount = Math.min(availableParallelism(), MAX_THREAD_COUNT)
  const workerPool = new Piscina({
    filename: import.meta.resolve('./worker-entry.cjs'),
    minThreads: 1,
    maxThreads: threadCount,
    idleTimeout: Infinity,
    // Records are short-lived, so a small young generation saves memory and costs no time.
    resourceLimits: { maxYoungGenerationSizeMb: 12 }
  })
  const addId = createIdRegistry()
  const counts = { releaseCount: 0, skippedCount: 0 }
  const firstSkippedRecords = []

  async function convertBatch ({ bytes, completedFraction }) {
    return { records: await workerPool.run(bytes), completedFraction }
  }

  function acceptRecord ({ id, skipReason }) {
    const isAccepted = !skipReason && addId(id)
    counts[isAccepted ? 'releaseCount' : 'skippedCount']++
    const isReported = !isAccepted && firstSkippedRecords.length < MAX_REPORTED_SKIP_COUNT
    if (isReported) firstSkippedRecords.push({ id, reason: skipReason ?? 'duplicate id' })
    return isAccepted
  }

  try {
    const batches = Readable.from(splitBatches(readXmlChunks(dumpFile)), { highWaterMark: 1 })
    for await (const { records, completedFraction } of batches.map(convertBatch, { concurrency: 2 * threadCount })) {
      const acceptedRecords = records.filter(acceptRecord)
      for (const table of LOADED_TABLES) {
        const rowText = acceptedRecords.map(record => record.rowsByTable[table]).join('')
        if (rowText) await session.copyRows({ table, rowText })
      }
      await onProgress({ completedFraction, ...counts })
    }
  } finally {
    await workerPool.destroy()
  }
  return { ...counts, firstSkippedRecords }
}
