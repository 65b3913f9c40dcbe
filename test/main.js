// `npm test [suite...]`: runs the named suites, by default all but `recorded` and `live`, and fails if any fails.

import { spawnSync } from 'node:child_process'
import { existsSync, readdirSync } from 'node:fs'
import { createRequire } from 'node:module'
import { availableParallelism } from 'node:os'
import { join } from 'node:path'
import { runMaintenanceStatement } from '#dev/database.js'
import { printError, SetupError } from '#dev/setup-error.js'
import { buildPreview } from './e2e/support/build.js'
import { findChromium } from './e2e/support/chromium.js'
import { readLiveSettings } from './live/settings.js'

const DEFAULT_SUITE_NAMES = ['unit', 'integration', 'components', 'e2e']
// A test file opens several database connections, and PostgreSQL allows 100 by default.
const MAX_CONCURRENCY = 4
const FILE_TIMEOUT_MS = 10 * 60_000

const checkPostgres = () => runMaintenanceStatement('SELECT 1')

function checkRecordedResponses () {
  if (!existsSync(process.env.RECORDED_RESPONSES_DIRECTORY ?? '')) {
    const message = 'The recorded suite needs RECORDED_RESPONSES_DIRECTORY ' +
      'to name a directory of recorded Discogs responses.'
    throw new SetupError(message)
  }
}

function runNode (nodeArguments) {
  return spawnSync(process.execPath, nodeArguments, { stdio: 'inherit' }).status === 0
}

// Node 20 expands no globs after --test, so the files are listed here.
function runNodeTests (suiteName) {
  const directory = join(import.meta.dirname, suiteName)
  const relativePaths = readdirSync(directory, { recursive: true }).filter(name => name.endsWith('.test.js'))
  const paths = relativePaths.map(relativePath => join(directory, relativePath))
  if (paths.length === 0) throw new SetupError(`No *.test.js file in ${directory}.`)
  const concurrency = Math.min(availableParallelism(), MAX_CONCURRENCY)
  const options = ['--test-reporter=spec', `--test-concurrency=${concurrency}`, `--test-timeout=${FILE_TIMEOUT_MS}`]
  return runNode(['--test', ...options, ...paths])
}

const runBrowserTests = suiteName => buildPreview().then(() => runNodeTests(suiteName))

// Without --test, which would end the process on SIGINT or a timeout before it has removed what it added.
const runLiveTests = () => runNode(['--test-reporter=spec', join(import.meta.dirname, 'live/contract.test.js')])

const SUITES = {
  unit: { checks: [], runTests: runNodeTests },
  integration: { checks: [checkPostgres], runTests: runNodeTests },
  components: { checks: [], runTests: () => runNode([createRequire(import.meta.url).resolve('jest/bin/jest')]) },
  e2e: { checks: [checkPostgres, findChromium], runTests: runBrowserTests },
  recorded: { checks: [checkRecordedResponses, checkPostgres, findChromium], runTests: runBrowserTests },
  live: { checks: [() => readLiveSettings(process.env)], runTests: runLiveTests }
}

async function runSuites (suiteNames) {
  const unknownName = suiteNames.find(name => !Object.hasOwn(SUITES, name))
  if (unknownName !== undefined) {
    throw new SetupError(`Unknown suite "${unknownName}". The suites are ${Object.keys(SUITES).join(', ')}.`)
  }
  for (const check of new Set(suiteNames.flatMap(name => SUITES[name].checks))) await check()

  const summaryLines = []
  for (const name of suiteNames) {
    console.log(`\nRunning the ${name} suite\n`)
    const startMs = Date.now()
    const hasPassed = await SUITES[name].runTests(name)
    if (!hasPassed) process.exitCode = 1
    const durationSeconds = Math.round((Date.now() - startMs) / 1000)
    summaryLines.push(`${name.padEnd(12)} ${hasPassed ? 'passed' : 'FAILED'} in ${durationSeconds} s`)
  }
  console.log(`\n${summaryLines.join('\n')}`)
}

try {
  await runSuites(process.argv.length > 2 ? process.argv.slice(2) : DEFAULT_SUITE_NAMES)
} catch (error) {
  printError(error)
  process.exitCode = 1
}
