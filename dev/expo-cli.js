// Starts the Expo CLI in the project directory, without its network requests and telemetry.

import { spawn } from 'node:child_process'
import { createRequire } from 'node:module'
import { dirname } from 'node:path'

export const PROJECT_DIRECTORY = dirname(import.meta.dirname)
export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli')
// Bundling and tests create many short-lived objects, which a larger young generation collects less often.
export const NODE_HEAP_OPTION = '--max-semi-space-size=64'

/** Returns the child process, a promise of its exit code, and a function that returns its output so far. */
export function spawnExpo (commandArguments, defaultEnvironment) {
  const childProcess = spawn(process.execPath, [NODE_HEAP_OPTION, EXPO_CLI_PATH, ...commandArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...defaultEnvironment, ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'pipe', 'pipe']
  })
  process.on('exit', () => childProcess.kill())
  let output = ''
  for (const stream of [childProcess.stdout, childProcess.stderr]) stream.on('data', chunk => { output += chunk })
  return { childProcess, exitCode: new Promise(resolve => childProcess.on('close', resolve)), getOutput: () => output }
}
