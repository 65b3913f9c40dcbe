// Runs a server script, by default the backend's entry point, as a child process on an ephemeral port.

import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'
import { waitUntil } from '#test/support/wait-until.js'

/** `url` is undefined when the process exits before it listens. `exited` and `stop` resolve to the exit code. */
export async function startServerProcess ({ environment, scriptUrl = import.meta.resolve('#server/main.js') }) {
  const env = { ...process.env, ...environment, HOST: '127.0.0.1', PORT: 0, LOG_LEVEL: 'info' }
  const child = spawn(process.execPath, [fileURLToPath(scriptUrl)], { env })
  const chunks = []
  for (const stream of [child.stdout, child.stderr]) stream.on('data', chunk => chunks.push(chunk))
  const getOutput = () => Buffer.concat(chunks).toString()
  const findUrl = () => /listening at (http:[\d./:]+)/.exec(getOutput())?.[1]
  const exited = once(child, 'close').then(([exitCode]) => exitCode)
  await waitUntil(() => findUrl() || child.exitCode !== null, { timeoutMs: 60_000 })

  function stop (signal = 'SIGTERM') {
    child.kill(signal)
    return exited
  }

  return { url: findUrl(), getOutput, exited, stop }
}
