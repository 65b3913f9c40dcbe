// Runs Metro in a child process. It serves the live preview, and debug builds for iOS and Android.

import { setTimeout as sleep } from 'node:timers/promises'
import { DEV_HOST, DEV_URL } from './addresses.js'
import { spawnExpo } from './expo-cli.js'
import { BUNDLE_PATH } from './routes/bundle.js'
import { SetupError } from './setup-error.js'

const POLL_INTERVAL_MS = 200

export function startMetro ({ port }) {
  const url = `http://${DEV_HOST}:${port}`
  const commandArguments = ['start', '--localhost', '--port', String(port)]
  const { childProcess, exitCode, getOutput } = spawnExpo(commandArguments, { EXPO_PUBLIC_BACKEND_URL: DEV_URL })

  return {
    url,
    exitCode,

    /** Waits for the first build, then forwards Metro's output. A build error is printed, and Metro keeps running. */
    async buildPreview () {
      let response
      while (!(response = await fetch(`${url}${BUNDLE_PATH}?platform=web`).catch(() => null))) {
        const hasExited = childProcess.exitCode !== null
        if (hasExited) throw new SetupError(`Metro exited with code ${childProcess.exitCode}:\n${getOutput()}`)
        await sleep(POLL_INTERVAL_MS)
      }
      await response.body.cancel()
      if (!response.ok) console.error(getOutput())
      childProcess.stdout.pipe(process.stdout)
      childProcess.stderr.pipe(process.stderr)
    },

    async stop () {
      childProcess.kill()
      await exitCode
    }
  }
}
