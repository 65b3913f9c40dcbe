// A database on which no backend has run, with a mirror of ten releases that each test tries to replace.

import assert from 'node:assert/strict'
import { after } from 'node:test'
import { createDatabase, createPool } from '#server/database/database.js'
import { importDump } from '#server/mirror/importer.js'
import { createMirror } from '#server/mirror/mirror.js'
import { createTestDatabase } from '#test/support/database.js'
import { createRecords, writeDump } from './dumps.js'

const PREVIOUS_DUMP = { records: createRecords(10, { title: 'Previous' }), dumpDate: '2026-07-01' }

export async function startMirrorFixture () {
  const { databaseUrl, drop } = await createTestDatabase()
  const pool = createPool({ databaseUrl, databasePoolSize: 3 })
  const database = createDatabase({ pool })
  const mirror = createMirror({ database })
  after(() => pool.end().then(drop))

  /** `dumpOptions` are those of writeDump. */
  function runImport ({ isForced, onProgress, signal, ...dumpOptions }) {
    return importDump({ databaseUrl, filePath: writeDump(dumpOptions), isForced, onProgress, signal })
  }

  async function readTitles (releaseIds) {
    const { decodersById } = await mirror.findReleases({ releaseIds, maxByteCount: 1e9 })
    return releaseIds.map(id => decodersById.get(id)?.().title ?? null)
  }

  async function hasStagingTables () {
    const rows = await database.query("SELECT FROM pg_tables WHERE schemaname = 'mirror_import'")
    return rows.length > 0
  }

  async function restorePreviousMirror () {
    if (await mirror.readDate() !== PREVIOUS_DUMP.dumpDate) await runImport({ ...PREVIOUS_DUMP, isForced: true })
  }

  async function assertPreviousMirrorServes () {
    assert.equal(await mirror.readDate(), PREVIOUS_DUMP.dumpDate)
    assert.deepEqual(await readTitles([1, 10, 11]), ['Previous', 'Previous', null])
  }

  /** Holds the lock of a backup, which delays the swap, until `runTask` settles. */
  function runDuringBackup (runTask) {
    return database.runTransaction(async ({ query }) => {
      await query('LOCK mirror.releases IN ACCESS SHARE MODE')
      return runTask()
    })
  }

  return {
    databaseUrl,
    database,
    mirror,
    runImport,
    readTitles,
    hasStagingTables,
    restorePreviousMirror,
    assertPreviousMirrorServes,
    runDuringBackup
  }
}
