import assert from 'node:assert/strict'
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { basename, dirname } from 'node:path'
import { text } from 'node:stream/consumers'
import { beforeEach, test } from 'node:test'
import { fileURLToPath } from 'node:url'
import { waitUntil } from '#test/support/wait-until.js'
import { createRecords, writeDump } from './support/dumps.js'
import { startMirrorFixture } from './support/mirror-fixture.js'

const SCRIPT_PATH = fileURLToPath(import.meta.resolve('#server/import-dump.js'))
const fixture = await startMirrorFixture()
const filePath = writeDump({ records: createRecords(10) })
beforeEach(fixture.restorePreviousMirror)

function startCommand (commandArguments, environment) {
  const env = { ...process.env, DATABASE_URL: fixture.databaseUrl, ...environment }
  return spawn(process.execPath, [SCRIPT_PATH, ...commandArguments], { env })
}

async function readResult (child) {
  const [stdout, stderr, [exitCode]] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'exit')])
  return { stdout, stderr, exitCode }
}

test("the command imports a path relative to npm's caller, and prints progress and a summary", async () => {
  const olderPath = writeDump({ records: [...createRecords(1200), '<release id="x"/>'], dumpDate: '2026-06-01' })
  const child = startCommand(['--force', basename(olderPath)], { INIT_CWD: dirname(olderPath) })
  const { stdout, stderr, exitCode } = await readResult(child)
  assert.deepEqual([exitCode, stderr], [0, ''])
  assert.match(stdout, /^Loading releases: .*\nBuilding the indexes\nSwapping the tables\n/s)
  assert.match(stdout, /Imported the dump of 2026-06-01, replacing the mirror of 2026-07-01\.\nReleases: 1,200\n/)
  assert.match(stdout, /Skipped: {2}1\n {2}id=unknown: id is not an integer.*\nChecksum: not verified/)
})

test('the command explains wrong usage in one message and exits with 1', async () => {
  const missingDatabaseUrl = fixture.databaseUrl.replace('sleevecase_test_', 'sleevecase_missing_')
  const cases = [
    [[], {}, /Expected 1 file, received 0\.\nUsage: /],
    [['--fast', filePath], {}, /Unknown option '--fast'.*\nUsage: /],
    [[`${filePath}.part`], {}, /Cannot read .*\.part \(ENOENT\)/],
    [[dirname(filePath)], {}, /is not a file/],
    [[filePath], { DATABASE_URL: '' }, /Set DATABASE_URL/],
    [[filePath], { DATABASE_URL: missingDatabaseUrl }, /Cannot connect to PostgreSQL: .*sleevecase_missing_/]
  ]
  await Promise.all(cases.map(async ([commandArguments, environment, expectedMessage]) => {
    const { stderr, exitCode } = await readResult(startCommand(commandArguments, environment))
    assert.match(stderr, expectedMessage)
    assert.doesNotMatch(stderr, /\n\s+at /)
    assert.equal(exitCode, 1)
  }))
  await fixture.assertPreviousMirrorServes()
})

test('SIGINT ends the import and frees its space', async () => {
  const { stderr, exitCode } = await fixture.runDuringBackup(async () => {
    const child = startCommand([filePath])
    await waitUntil(fixture.hasStagingTables)
    child.kill('SIGINT')
    return readResult(child)
  })
  assert.deepEqual([exitCode, stderr], [1, 'Error: The import was interrupted.\n'])
  await fixture.assertPreviousMirrorServes()
  assert.equal(await fixture.hasStagingTables(), false)
})
