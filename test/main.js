// `npm test [suite...]`: runs the named suites, by default all but `recorded` and `live`, and fails if any fails.

import pLimit from 'p-limit'
import { printError, SetupError } from '#dev/setup-error.js'
import { runJob } from './runner/run-job.js'
import { CONCURRENCY, SUITES } from './runner/suites.js'

// The suites share one queue. Short jobs come last, so that the cores finish together.
const DEFAULT_SUITE_NAMES = ['components', 'e2e', 'integration', 'unit']

const limitConcurrency = pLimit(CONCURRENCY)

/** Prints the output of each job that passes, and resolves to the outputs of those that fail. */
async function runSuite (name) {
  const failureOutputs = []
  await limitConcurrency.map(SUITES[name].createJobs(), async job => {
    const { hasPassed, output } = await runJob(job)
    if (hasPassed) console.log(output)
    else failureOutputs.push(output)
  })
  return { name, failureOutputs }
}

async function runSuites (suiteNames) {
  const unknownName = suiteNames.find(name => !Object.hasOwn(SUITES, name))
  if (unknownName !== undefined) {
    throw new SetupError(`Unknown suite "${unknownName}". The suites are ${Object.keys(SUITES).join(', ')}.`)
  }
  for (const check of new Set(suiteNames.flatMap(name => SUITES[name].checks))) await check()

  console.log(`Running ${suiteNames.join(', ')}. Each job prints when it ends, and failed jobs print last.\n`)
  const results = await Promise.all(suiteNames.map(runSuite))
  for (const output of results.flatMap(result => result.failureOutputs)) console.log(output)
  for (const { name, failureOutputs } of results) {
    const hasPassed = failureOutputs.length === 0
    if (!hasPassed) process.exitCode = 1
    console.log(`${name.padEnd(12)} ${hasPassed ? 'passed' : 'FAILED'}`)
  }
  console.log(`Finished in ${Math.round(process.uptime())} s`)
}

try {
  await runSuites(process.argv.length > 2 ? process.argv.slice(2) : DEFAULT_SUITE_NAMES)
} catch (error) {
  printError(error)
  process.exitCode = 1
}
