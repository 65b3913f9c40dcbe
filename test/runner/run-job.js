// Runs one job of a suite in a Node process.

import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { NODE_HEAP_OPTION, PROJECT_DIRECTORY } from '#dev/expo-cli.js'
import { buildPreview } from '#test/e2e/support/build.js'

const JOB_TIMEOUT_MS = 20 * 60_000
// The jobs occupy every core, so V8's work on helper threads costs more time than it saves.
const V8_OPTIONS = [NODE_HEAP_OPTION, '--no-turbo-inlining', '--single-threaded-gc']

let previewPromise

async function runProcess ({ nodeArguments, spawnOptions }) {
  const options = { cwd: PROJECT_DIRECTORY, timeout: JOB_TIMEOUT_MS, killSignal: 'SIGKILL', ...spawnOptions }
  const childProcess = spawn(process.execPath, [...V8_OPTIONS, ...nodeArguments], options)
  let output = ''
  for (const stream of [childProcess.stdout, childProcess.stderr]) {
    stream?.setEncoding('utf8').on('data', text => { output += text })
  }
  const [exitCode, signal] = await once(childProcess, 'close')
  if (exitCode !== 0) output += `\nThe job failed: exitCode=${exitCode}, signal=${signal}\n`
  return { hasPassed: exitCode === 0, output }
}

/** Resolves to `{ hasPassed, output }`. A failed preview build fails each job that needs it. */
export async function runJob (job) {
  try {
    if (job.needsPreview) await (previewPromise ??= buildPreview())
    return await runProcess(job)
  } catch (error) {
    return { hasPassed: false, output: error.stack }
  }
}
