// Defines each suite: the checks of its prerequisites, and its jobs. A job is one Node process.

import { existsSync, readdirSync } from 'node:fs'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import { runMaintenanceStatement } from '#dev/database.js'
import { PROJECT_DIRECTORY } from '#dev/expo-cli.js'
import { SetupError } from '#dev/setup-error.js'
import { findChromium } from '#test/e2e/support/chromium.js'
import { readLiveSettings } from '#test/live/settings.js'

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

/** Distributes the suite's files over `batchCount` processes, each of which loads and compiles the modules once. */
function createFileJobs ({ suiteName, batchCount, needsPreview = false }) {
  const paths = listTestPaths(suiteName)
  const isolatedPaths = paths.filter(path => ISOLATED_PATHS.includes(path))
  const sharedPaths = paths.filter(path => !ISOLATED_PATHS.includes(path))
  const getBatch = (_, batchIndex) => sharedPaths.filter((_, index) => index % batchCount === batchIndex)
  const batches = [...isolatedPaths.map(path => [path]), ...Array.from({ length: batchCount }, getBatch)]
  return batches.map(batch => ({
    nodeArguments: ['--test-reporter=spec', 'test/runner/run-files.js', ...batch],
    needsPreview: needsPreview && !batch.includes(DEV_COMMAND_PATH)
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
    createJobs: () => createFileJobs({ suiteName: 'unit', batchCount: 1 })
  },
  integration: {
    checks: [checkPostgres],
    createJobs: () => createFileJobs({ suiteName: 'integration', batchCount: 5 })
  },
  components: {
    checks: [],
    createJobs: () => [{ nodeArguments: [JEST_PATH] }]
  },
  e2e: {
    checks: [checkPostgres, findChromium],
    createJobs: () => createFileJobs({ suiteName: 'e2e', batchCount: 4, needsPreview: true })
  },
  recorded: {
    checks: [checkRecordedResponses, checkPostgres, findChromium],
    createJobs: () => createFileJobs({ suiteName: 'recorded', batchCount: 3, needsPreview: true })
  },
  live: {
    checks: [() => readLiveSettings(process.env)],
    createJobs: () => [LIVE_JOB]
  }
}
