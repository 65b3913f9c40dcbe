import assert from 'node:assert/strict'
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { test } from 'node:test'
import { DEV_URL } from '#dev/addresses.js'
import { PROJECT_DIRECTORY } from '#dev/expo-cli.js'
import { findFreePort } from '#dev/ports.js'
import { openApp } from '#test/e2e/support/app.js'
import { createTestDatabase } from '#test/support/database.js'
import { waitUntil } from '#test/support/wait-until.js'

const BUILD_TIMEOUT_MS = 5 * 60_000

function spawnDevCommand (t, environment) {
  const childProcess = spawn(process.execPath, ['dev/main.js'], {
    cwd: PROJECT_DIRECTORY,
    // The phone's backend URL is part of Metro's cache key, so it must not follow the ephemeral port.
    env: { ...process.env, EXPO_PUBLIC_BACKEND_URL: DEV_URL, RECORDED_RESPONSES_DIRECTORY: '', ...environment }
  })
  const command = {
    output: '',
    exitCode: once(childProcess, 'close').then(([exitCode]) => exitCode),

    async waitForUrls () {
      const hasStartedOrExited = () => command.output.includes('Ctrl+C') || childProcess.exitCode !== null
      await waitUntil(hasStartedOrExited, { timeoutMs: BUILD_TIMEOUT_MS })
      assert.equal(childProcess.exitCode, null, command.output)
      return command.output.match(/http:\S+/g)
    },

    stop () {
      childProcess.kill('SIGINT')
      return command.exitCode
    }
  }
  const appendOutput = chunk => { command.output += chunk }
  for (const stream of [childProcess.stdout, childProcess.stderr]) stream.on('data', appendOutput)
  t.after(command.stop)
  return command
}

test('npm run dev creates its database, prints one URL, stops cleanly and keeps a sign-in on restart', async t => {
  const { databaseUrl, drop: dropDatabase } = await createTestDatabase()
  await dropDatabase()
  const environment = { DATABASE_URL: databaseUrl, PORT: await findFreePort(), RCT_METRO_PORT: await findFreePort() }
  const url = `http://127.0.0.1:${environment.PORT}`
  const command = spawnDevCommand(t, environment)
  t.after(dropDatabase)
  assert.deepEqual(await command.waitForUrls(), [url])

  const app = await openApp({ url, settings: { isMetered: true } })
  t.after(app.close)
  const profileRequest = app.page.waitForRequest(`${url}/me`)
  await app.signIn()
  const { authorization } = (await profileRequest).headers()
  await app.page.getByRole('button', { name: 'Browse collection' }).click()
  assert.deepEqual(app.errors, [])

  assert.equal(await command.stop(), 0, command.output)
  await app.close()
  for (const port of [environment.PORT, environment.RCT_METRO_PORT]) assert.equal(await findFreePort(port), port)

  const restartedCommand = spawnDevCommand(t, environment)
  const fetchProfile = () => fetch(`${url}/me`, { headers: { authorization } }).catch(() => null)
  const response = await waitUntil(fetchProfile, { timeoutMs: BUILD_TIMEOUT_MS })
  assert.equal(response.status, 200)
  assert.equal(await restartedCommand.stop(), 0, restartedCommand.output)
})

test('npm run dev says in two lines what to do when PostgreSQL does not answer', async t => {
  const port = await findFreePort()
  const command = spawnDevCommand(t, { DATABASE_URL: `postgresql://developer:secret@127.0.0.1:${port}/sleevecase_dev` })
  assert.equal(await command.exitCode, 1)
  assert.match(command.output, /^PostgreSQL does not answer at 127\.0\.0\.1:\d+\.\nStart it .* DATABASE_URL .*\n$/)
  assert.doesNotMatch(command.output, /secret/)
})
