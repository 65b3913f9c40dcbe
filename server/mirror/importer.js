// Imports a releases dump: verifies it, loads and indexes new tables, and swaps them in within one transaction.
// The served mirror is untouched until that transaction commits.

import { setTimeout } from 'node:timers/promises'
import { IMPORT_DICTIONARY } from './body-codec.js'
import { inspectDumpFile, verifyChecksum } from './dump-file.js'
import { ImportError } from './import-error.js'
import { formatCount, formatSkippedRecords } from './import-report.js'
import { dropStagingTables, isLockTimeout, runImportSession } from './import-session.js'
import { loadRecords } from './loader.js'
import {
  CREATE_STAGING_SQL, INDEXING_STATEMENTS, INSERT_METADATA_SQL, READ_STAGING_SIZE_SQL, readMirrorMetadata, SWAP_SQL
} from './tables.js'

const MAX_SKIPPED_FRACTION = 0.001
const MIN_SIZE_FRACTION = 0.9
const SWAP_RETRY_DELAY_MS = 250
const FORCE_HINT = 'Pass --force to import it anyway.'

/**
 * @typedef {object} ImportProgress
 * @property {'checksum'|'load'|'index'|'swap'} phase
 * @property {number} [completedFraction] The share of the file that the checksum or load phase has read.
 * @property {number} [releaseCount] In the load phase.
 * @property {number} [skippedCount] In the load phase.
 * @property {number} [failedAttemptCount] In the swap phase.
 */

/**
 * The LoadCounts, and:
 *
 * @typedef {object} ImportSummary
 * @property {string} dumpDate
 * @property {?string} previousDumpDate The date of the replaced mirror.
 * @property {boolean} isChecksumVerified False without a checksum file.
 * @property {number} byteCount The size of the tables and their indexes.
 * @property {number} durationMs
 */

function assertNotOlder ({ dumpDate, servedMirror }) {
  if (dumpDate >= servedMirror.dumpDate) return
  throw new ImportError(`The dump of ${dumpDate} is older than the mirror of ${servedMirror.dumpDate}. ${FORCE_HINT}`)
}

function assertNotSmaller ({ releaseCount, servedMirror }) {
  if (releaseCount / servedMirror.releaseCount >= MIN_SIZE_FRACTION) return
  const comparison = `${formatCount(releaseCount)} against ${formatCount(servedMirror.releaseCount)} releases`
  throw new ImportError(`The dump is over 10% smaller than the mirror: ${comparison}. ${FORCE_HINT}`)
}

function assertUsableRecords (counts) {
  const recordCount = counts.releaseCount + counts.skippedCount
  if (recordCount === 0) throw new ImportError('The dump holds no release.')
  if (counts.skippedCount / recordCount <= MAX_SKIPPED_FRACTION) return
  const share = `${formatCount(counts.skippedCount)} of ${formatCount(recordCount)}`
  const lines = [`Over 0.1% of the records are malformed: ${share}.`, ...formatSkippedRecords(counts)]
  throw new ImportError(lines.join('\n'))
}

/** Lookups queue behind a waiting swap, so each attempt is short. Attempts continue for as long as a backup runs. */
async function swapTables ({ session, onProgress }) {
  for (let failedAttemptCount = 0; ; failedAttemptCount++) {
    await onProgress({ failedAttemptCount })
    try {
      return await session.query(SWAP_SQL)
    } catch (error) {
      if (!isLockTimeout(error)) throw error
    }
    await setTimeout(SWAP_RETRY_DELAY_MS)
  }
}

/**
 * Resolves to the ImportSummary. `isForced` accepts a dump that is older or over 10% smaller than the served mirror.
 * `onProgress` receives an ImportProgress and is awaited. `signal` is an optional AbortSignal.
 */
export async function importDump ({ databaseUrl, filePath, isForced = false, onProgress, signal }) {
  const startMs = performance.now()
  const dumpFile = await inspectDumpFile(filePath)
  const { dumpDate } = dumpFile
  const isChecksumVerified = dumpFile.expectedChecksum !== null
  let hasStagingTables = false

  const createReporter = phase => async progress => {
    await onProgress?.({ phase, ...progress })
    signal?.throwIfAborted()
  }

  async function replaceMirror (session) {
    const servedMirror = await readMirrorMetadata(session)
    const isCompared = servedMirror !== null && !isForced
    if (isCompared) assertNotOlder({ dumpDate, servedMirror })
    if (isChecksumVerified) await verifyChecksum({ dumpFile, onProgress: createReporter('checksum') })

    hasStagingTables = true
    await session.query(CREATE_STAGING_SQL)
    const counts = await loadRecords({ session, dumpFile, onProgress: createReporter('load') })
    assertUsableRecords(counts)
    if (isCompared) assertNotSmaller({ releaseCount: counts.releaseCount, servedMirror })

    await createReporter('index')()
    for (const sql of INDEXING_STATEMENTS) await session.query(sql)
    await session.query(INSERT_METADATA_SQL, [dumpDate, counts.releaseCount, IMPORT_DICTIONARY])
    const [{ byteCount }] = await session.query(READ_STAGING_SIZE_SQL)
    await swapTables({ session, onProgress: createReporter('swap') })
    return { ...counts, byteCount, previousDumpDate: servedMirror?.dumpDate ?? null }
  }

  try {
    const result = await runImportSession({ databaseUrl, signal, runStatements: replaceMirror })
    return { ...result, dumpDate, isChecksumVerified, durationMs: performance.now() - startMs }
  } catch (error) {
    if (hasStagingTables) await dropStagingTables(databaseUrl)
    throw signal?.aborted ? new ImportError('The import was interrupted.', { cause: error }) : error
  }
}
