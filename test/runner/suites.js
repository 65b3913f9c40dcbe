// Defines each suite: the checks of its prerequisites, and its jobs. A job is one Node process.

import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs'
import { createRequire } from 'node:module'
import { availableParallelism, tmpdir } from 'node:os'
import { join } from 'node:path'
import { runMaintenanceStatement } from '#dev/database.js'
import { PROJECT_DIRECTORY } from '#dev/expo-cli.js'
import { SetupError } from '#dev/setup-error.js'
import { findChromium } from '#test/e2e/support/chromium.js'
import { readLiveSettings } from '#test/live/settings.js'

// A job opens several database connections, and PostgreSQL allows 100 by default.
const MAX_CONCURRENCY = 6
// Two jobs for each core, because jobs also wait for timers, frames and the disk.
export const CONCURRENCY = Math.min(2 * availableParallelism(), MAX_CONCURRENCY)

const JEST_PATH = createRequire(import.meta.url).resolve('jest/bin/jest')
const DEV_COMMAND_PATH = 'test/e2e/preview/dev-command.test.js'
// These get a process of their own.
const ISOLATED_PATHS = [
  // Runs Metro itself, so it can start while the production preview is being built.
  DEV_COMMAND_PATH,
  // Sets the time zone.
  'test/integration/core/format-1.test.js',
  // Takes heap snapshots.
  'test/integration/core/sign-out-memory.test.js'
]

const checkPostgres = () => runMaintenanceStatement('SELECT 1')

function checkRecordedResponses () {
  if (!existsSync(process.env.RECORDED_RESPONSES_DIRECTORY ?? '')) {
    const message = 'The recorded suite needs RECORDED_RESPONSES_DIRECTORY ' +
      'to name a directory of recorded Discogs responses.'
    throw new SetupError(message)
  }
}

function listTestPaths (suiteName) {
  const directory = join('test', suiteName)
  const fileNames = readdirSync(join(PROJECT_DIRECTORY, directory), { recursive: true })
  const paths = fileNames.filter(name => name.endsWith('.test.js')).map(name => join(directory, name))
  if (paths.length === 0) throw new SetupError(`No *.test.js file in ${directory}.`)
  return paths.sort()
}

function createClaimDirectory () {
  const directory = mkdtempSync(join(tmpdir(), 'sleevecase-claims-'))
  process.once('exit', () => rmSync(directory, { recursive: true }))
  return directory
}

/** Several jobs get the same files, and each runs the next unclaimed one. A job loads and compiles the modules once. */
function createFileJobs ({ suiteName, jobCount = CONCURRENCY, needsPreview = false }) {
  const claimDirectory = createClaimDirectory()
  const paths = listTestPaths(suiteName)
  const isolatedPaths = paths.filter(path => ISOLATED_PATHS.includes(path))
  const sharedPaths = paths.filter(path => !ISOLATED_PATHS.includes(path))
  const pathLists = [...isolatedPaths.map(path => [path]), ...Array(jobCount).fill(sharedPaths)]
  return pathLists.map(jobPaths => ({
    nodeArguments: ['--test-reporter=spec', 'test/runner/run-files.js', claimDirectory, ...jobPaths],
    needsPreview: needsPreview && !jobPaths.includes(DEV_COMMAND_PATH)
  }))
}

// Without a timeout or a pipe, which could end the process before it has removed what it added.
const LIVE_JOB = {
  nodeArguments: ['--test-reporter=spec', 'test/live/contract.test.js'],
  spawnOptions: { stdio: 'inherit', timeout: 0 }
}

export const SUITES = {
  unit: {
    checks: [],
    createJobs: () => createFileJobs({ suiteName: 'unit', jobCount: 1 })
  },
  integration: {
    checks: [checkPostgres],
    createJobs: () => createFileJobs({ suiteName: 'integration' })
  },
  components: {
    checks: [],
    createJobs: () => [{ nodeArguments: [JEST_PATH] }]
  },
  e2e: {
    checks: [checkPostgres, findChromium],
    createJobs: () => createFileJobs({ suiteName: 'e2e', needsPreview: true })
  },
  recorded: {
    checks: [checkRecordedResponses, checkPostgres, findChromium],
    createJobs: () => createFileJobs({ suiteName: 'recorded', jobCount: 3, needsPreview: true })
  },
  live: {
    checks: [() => readLiveSettings(process.env)],
    createJobs: () => [LIVE_JOB]
  }
}
