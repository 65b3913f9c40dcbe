import assert from 'node:assert/strict'
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { beforeEach, test } from 'node:test'
import { fileURLToPath } from 'node:url'
import { gzipSync } from 'node:zlib'
import { MAX_RECORD_BYTE_COUNT } from '#server/mirror/record-splitter.js'
import { waitUntil } from '#test/support/wait-until.js'
import { computeChecksum, createDumpBytes, createRecords, createRecordXml, writeDump } from './support/dumps.js'
import { startMirrorFixture } from './support/mirror-fixture.js'

const fixture = await startMirrorFixture()
const { database, mirror, runImport, readTitles, hasStagingTables, assertPreviousMirrorServes } = fixture
beforeEach(fixture.restorePreviousMirror)

const DUMP_NAME = 'discogs_20260801_releases.xml.gz'
const records = createRecords(20)
const bytes = createDumpBytes(records)
// About 3 MB, which is several batches.
const largeRecords = createRecords(30, { childXml: `<notes>${'é'.repeat(50_000)}</notes>` })

async function assertImportFails (importOptions, expectedError) {
  await assert.rejects(runImport(importOptions), expectedError)
  await assertPreviousMirrorServes()
  assert.equal(await hasStagingTables(), false)
}

/** Returns an `onProgress` that calls `runTask` at the first event of `expectedPhase`. */
function createPhaseHook (expectedPhase, runTask) {
  let task
  return ({ phase }) => phase === expectedPhase && (task ??= runTask())
}

function addCopyTrigger (statement) {
  return database.query(`
    CREATE FUNCTION mirror_import.intercept_row() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN ${statement}; END $$;
    CREATE TRIGGER intercept_row BEFORE INSERT ON mirror_import.releases
    FOR EACH ROW EXECUTE FUNCTION mirror_import.intercept_row()`)
}

test('an import replaces the mirror only at its swap, and reports each phase', async () => {
  const largeBytes = createDumpBytes(largeRecords)
  const checksumText = `${'0'.repeat(64)} discogs_20260801_labels.xml.gz\r\n` +
    `${computeChecksum(largeBytes).toUpperCase()} *${DUMP_NAME}\r\n`
  const events = []
  async function onProgress (progress) {
    events.push(progress)
    await assertPreviousMirrorServes()
  }
  const { byteCount, durationMs, ...summary } = await runImport({ bytes: largeBytes, checksumText, onProgress })
  assert.deepEqual(summary, {
    dumpDate: '2026-08-01',
    previousDumpDate: '2026-07-01',
    releaseCount: 30,
    skippedCount: 0,
    firstSkippedRecords: [],
    isChecksumVerified: true
  })
  assert.deepEqual([...new Set(events.map(event => event.phase))], ['checksum', 'load', 'index', 'swap'])
  const lastLoadEvent = events.findLast(event => event.phase === 'load')
  assert.deepEqual(lastLoadEvent, { phase: 'load', completedFraction: 1, releaseCount: 30, skippedCount: 0 })
  assert.deepEqual(await readTitles([1, 30, 31]), ['Title 1', 'Title 30', null])
  assert.equal(await hasStagingTables(), false)
})

const truncatedBytes = bytes.subarray(0, -20)
const REFUSED_DUMPS = {
  'a masters dump': [{ bytes: gzipSync('<masters><master id="1"/></masters>') }, /root element is <masters>/],
  'a saved error page': [{ bytes: '<html>Too many requests</html>' }, /not gzip data/],
  'gzip data that is not XML': [{ bytes: gzipSync('id,title\n1,Title') }, /starts with no XML element/],
  'an empty file': [{ bytes: '' }, /truncated/],
  'a dump without records': [{ records: [] }, /holds no release/],
  'a truncated download': [{ bytes: createDumpBytes(largeRecords).subarray(0, -100) }, /truncated \(gzip/],
  'XML that ends after a whole record': [{ bytes: gzipSync(`<releases>${records.join('')}`) }, /<\/releases>/],
  'a wrong gzip CRC': [{ bytes: Buffer.concat([bytes.subarray(0, -8), Buffer.alloc(8, 1)]) }, /corrupt/],
  'a wrong checksum': [{ bytes, checksumText: `${computeChecksum(truncatedBytes)} ${DUMP_NAME}` }, /Wrong checksum/],
  'a renamed file with a wrong checksum': [
    { bytes, fileName: '20260801.gz', checksumText: `${computeChecksum(truncatedBytes)} ${DUMP_NAME}` },
    /Wrong checksum/
  ],
  'a wrong checksum in a renamed file': [
    { bytes, checksumFileName: 'CHECKSUM.txt', checksumText: `${computeChecksum(truncatedBytes)} ${DUMP_NAME}` },
    /Wrong checksum/
  ],
  'a checksum file that does not list the dump': [{ bytes, checksumText: '' }, /lists no checksum/],
  'a name without a date': [{ bytes, fileName: 'releases.xml.gz' }, /holds no date/],
  'a name with an impossible date': [{ bytes, dumpDate: '2026-02-30' }, /holds no date/],
  'a name with a future date': [{ bytes, dumpDate: '2962-08-01' }, /is in the future/],
  'over 0.1% malformed records': [
    { records: [...createRecords(998), '<release id="999"></release>'] },
    /Over 0.1% of the records are malformed: 1 of 999.\n {2}id=999: no title$/
  ]
}

for (const [description, [dumpOptions, message]] of Object.entries(REFUSED_DUMPS)) {
  test(`even a forced import refuses ${description}`, async () => {
    await assertImportFails({ ...dumpOptions, isForced: true }, { name: 'ImportError', message })
  })
}

test('an older dump needs isForced, and one of the same date does not', async () => {
  const olderDump = { records, dumpDate: '2026-06-30' }
  await assertImportFails(olderDump, /2026-06-30 is older than the mirror of 2026-07-01\. Pass --force/)
  await runImport({ ...olderDump, isForced: true })
  assert.equal((await runImport(olderDump)).previousDumpDate, '2026-06-30')
})

test('a dump over 10% smaller needs isForced, and one exactly 10% smaller does not', async () => {
  await assertImportFails({ records: createRecords(8) }, /8 against 10 releases\. Pass --force/)
  await runImport({ records: createRecords(9) })
  await runImport({ records: createRecords(1), isForced: true })
  assert.deepEqual(await readTitles([1, 2]), ['Title 1', null])
})

test('up to 0.1% malformed, oversized and duplicate records are skipped and counted', async () => {
  const validRecords = createRecords(3996)
  const summary = await runImport({
    records: [
      '<release id="5001"><title>No end tag</title>',
      validRecords[0],
      createRecordXml({ id: 5002, childXml: `<notes>${'x'.repeat(MAX_RECORD_BYTE_COUNT + 2_000_000)}</notes>` }),
      validRecords[1],
      '<title>No start tag</title></release>',
      ...validRecords.slice(2),
      createRecordXml({ id: 1, title: 'Duplicate', masterId: 4, barcodes: ['012345678905'] })
    ]
  })
  assert.deepEqual([summary.releaseCount, summary.skippedCount], [3996, 4])
  assert.deepEqual(summary.firstSkippedRecords, [
    { id: 5001, reason: 'invalid XML: unexpected end of file' },
    { id: 5002, reason: 'larger than 16 MB' },
    { id: null, reason: 'invalid XML: missing open tag' },
    { id: 1, reason: 'duplicate id' }
  ])
  assert.deepEqual(await readTitles([1, 2, 3, 5001, 5002]), ['Title 1', 'Title 2', 'Title 3', null, null])
  assert.deepEqual(await mirror.findReleasesByBarcodeKeys(['012345678905']), [])
  assert.equal((await mirror.findMasters({ masterIds: [4], maxByteCount: 1 })).decodersById.size, 0)
})

test('a full disk fails the import and frees its space', async () => {
  const onProgress = createPhaseHook('load', () => addCopyTrigger("RAISE disk_full USING MESSAGE = 'No space left'"))
  await assertImportFails({ records: largeRecords, onProgress }, /disk is full \(No space left\)/)
})

test('a connection that is lost during a COPY fails the import and frees its space', async () => {
  const onProgress = createPhaseHook('load', () => addCopyTrigger('PERFORM pg_terminate_backend(pg_backend_pid())'))
  await assertImportFails({ records: largeRecords, onProgress }, /ImportError: The connection to PostgreSQL was lost/)
})

test('an abort ends a running statement and frees the space', async () => {
  const controller = new AbortController()
  const onProgress = createPhaseHook('load', () => addCopyTrigger('PERFORM pg_sleep(600)'))
  const sql = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'PgSleep'"
  await Promise.all([
    assertImportFails({ records: largeRecords, onProgress, signal: controller.signal }, /was interrupted/),
    waitUntil(async () => (await database.query(sql)).length > 0).then(() => controller.abort())
  ])
})

test('a second import is refused while one runs, and leaves it running', async () => {
  const runSecondImport = () => assert.rejects(runImport({ records, dumpDate: '2026-09-01' }), /Another import/)
  await runImport({ records: largeRecords, onProgress: createPhaseHook('load', runSecondImport) })
  assert.equal(await mirror.readDate(), '2026-08-01')
  assert.deepEqual(await readTitles([1, 30]), ['Title 1', 'Title 30'])
})

test('after a kill halfway the previous mirror serves, and the next import drops the leftovers', async () => {
  const scriptPath = fileURLToPath(import.meta.resolve('./support/killed-import.js'))
  const child = spawn(process.execPath, [scriptPath, fixture.databaseUrl, writeDump({ records: largeRecords })])
  assert.deepEqual(await once(child, 'exit'), [null, 'SIGKILL'])
  await assertPreviousMirrorServes()
  assert.equal(await hasStagingTables(), true)

  await runImport({ records: createRecords(10, { title: 'Next' }) })
  assert.deepEqual(await readTitles([1, 11]), ['Next', null])
  assert.equal(await hasStagingTables(), false)
})

test('the swap retries until a backup ends, and reads continue meanwhile', async () => {
  let failedAttemptCount = 0
  const { importTask } = await fixture.runDuringBackup(async () => {
    const importTask = runImport({ records, onProgress: progress => ({ failedAttemptCount } = progress) })
    await waitUntil(() => assertPreviousMirrorServes().then(() => failedAttemptCount > 0))
    return { importTask }
  })
  await importTask
  assert.equal(await mirror.readDate(), '2026-08-01')
})
