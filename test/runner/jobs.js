// Distributes suites over jobs. A job is one Node process.

import { mkdtempSync, readdirSync, rmSync } from 'node:fs'
import { availableParallelism, tmpdir } from 'node:os'
import { join } from 'node:path'
import { PROJECT_DIRECTORY } from '#dev/expo-cli.js'
import { SetupError } from '#dev/setup-error.js'
import { SUITES } from './suites.js'

// A job opens several database connections, and PostgreSQL allows 100 by default.
const MAX_CONCURRENCY = 6
// Two jobs for each core, because jobs also wait for timers, frames and the disk.
export const CONCURRENCY = Math.min(2 * availableParallelism(), MAX_CONCURRENCY)

// These get a process of their own, which starts while the production preview is being built.
const ISOLATED_PATHS = [
  // Runs Metro itself.
  'test/e2e/preview/dev-command.test.js',
  // Sets the time zone.
  'test/integration/core/format-1.test.js',
  // Takes heap snapshots.
  'test/integration/core/sign-out-memory.test.js'
]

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

/** The shared jobs get the files of all the suites, so that each process loads and optimizes the modules once. */
export function createJobs (suiteNames) {
  const suites = suiteNames.map(name => SUITES[name])
  const paths = suiteNames.filter(name => !SUITES[name].job).flatMap(listTestPaths)
  const isolatedPaths = paths.filter(path => ISOLATED_PATHS.includes(path))
  const sharedPaths = paths.filter(path => !ISOLATED_PATHS.includes(path))
  const runnerArguments = ['--test-reporter=spec', 'test/runner/run-files.js', createClaimDirectory()]
  const sharedJob = {
    nodeArguments: [...runnerArguments, ...sharedPaths],
    needsPreview: suites.some(suite => suite.needsPreview)
  }
  return [
    ...suites.flatMap(suite => suite.job ?? []),
    ...isolatedPaths.map(path => ({ nodeArguments: [...runnerArguments, path] })),
    ...Array(Math.min(CONCURRENCY, sharedPaths.length)).fill(sharedJob)
  ]
}
