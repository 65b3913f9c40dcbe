// `npm test [suite...]`: runs the named suites, by default all but `recorded` and `live`, and fails if any fails.

import pLimit from 'p-limit'
import { printError, SetupError } from '#dev/setup-error.js'
import { CONCURRENCY, createJobs } from './runner/jobs.js'
import { runJob } from './runner/run-job.js'
import { SUITES } from './runner/suites.js'

// Short files come last, so that the jobs finish together.
const DEFAULT_SUITE_NAMES = ['components', 'e2e', 'integration', 'unit']

async function runSuites (suiteNames) {
  const unknownName = suiteNames.find(name => !Object.hasOwn(SUITES, name))
  if (unknownName !== undefined) {
    throw new SetupError(`Unknown suite "${unknownName}". The suites are ${Object.keys(SUITES).join(', ')}.`)
  }
  for (const check of new Set(suiteNames.flatMap(name => SUITES[name].checks))) await check()

  console.log(`Running ${suiteNames.join(', ')}. Failures print last.\n`)
  const failureOutputs = []
  await pLimit(CONCURRENCY).map(createJobs(suiteNames), async job => {
    const { hasPassed, output } = await runJob(job)
    if (hasPassed) console.log(output)
    else failureOutputs.push(output)
  })
  for (const output of failureOutputs) console.log(output)
  const hasPassed = failureOutputs.length === 0
  if (!hasPassed) process.exitCode = 1
  console.log(`${hasPassed ? 'Passed' : 'FAILED'} in ${Math.round(process.uptime())} s`)
}

try {
  await runSuites(process.argv.length > 2 ? process.argv.slice(2) : DEFAULT_SUITE_NAMES)
} catch (error) {
  printError(error)
  process.exitCode = 1
}
