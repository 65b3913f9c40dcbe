// Runs one job of a suite in a Node process.

import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'
import { NODE_HEAP_OPTION, PROJECT_DIRECTORY } from '#dev/expo-cli.js'
import { buildPreview } from '#test/e2e/support/build.js'

const JOB_TIMEOUT_MS = 30 * 60_000
// The jobs occupy every core, so V8's work on helper threads costs more time than it saves.
const V8_OPTIONS = [NODE_HEAP_OPTION, '--no-turbo-inlining', '--single-threaded-gc']
// The spec reporter indents the lines of tests, but not those of files.
const PASSED_FILE_PREFIX = '✔ '

let previewPromise

async function runProcess ({ nodeArguments, spawnOptions }) {
  const options = { cwd: PROJECT_DIRECTORY, timeout: JOB_TIMEOUT_MS, killSignal: 'SIGKILL', ...spawnOptions }
  const childProcess = spawn(process.execPath, [...V8_OPTIONS, ...nodeArguments], options)
  const pendingLines = []

  function handleLine (line) {
    pendingLines.push(line)
    if (line.startsWith(PASSED_FILE_PREFIX)) console.log(pendingLines.splice(0).join('\n'))
  }

  for (const input of [childProcess.stdout, childProcess.stderr]) {
    if (input) createInterface({ input }).on('line', handleLine)
  }
  const [exitCode, signal] = await once(childProcess, 'close')
  if (exitCode !== 0) pendingLines.push(`The job failed: exitCode=${exitCode}, signal=${signal}`)
  return { hasPassed: exitCode === 0, output: pendingLines.join('\n') }
}

/**
 * Prints the output after each passed file, and resolves to `{ hasPassed, output }` with the rest, which lists the
 * failures. A failed preview build fails each job that needs it.
 */
export async function runJob (job) {
  try {
    if (job.needsPreview) await (previewPromise ??= buildPreview())
    return await runProcess(job)
  } catch (error) {
    return { hasPassed: false, output: error.stack }
  }
}
